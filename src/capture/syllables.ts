import { findDips, levelOf } from './dips';
import type { VoicedReading } from './voice';

/** A voice can lose its pitch for two readings without having stopped. */
const LONGEST_DROPOUT_SECONDS = 0.04;
/** A syllable starts once it is within 9 dB of the peak of its first 140 ms. */
const ATTACK_SHARE = 0.35;
const ATTACK_READINGS = 12;

function splitAt(
  readings: VoicedReading[],
  starts: number[],
): VoicedReading[][] {
  return starts.map((start, index) => readings.slice(start, starts[index + 1]));
}

function splitAtSilences(voice: VoicedReading[]): VoicedReading[][] {
  const starts = [];
  for (let i = 0; i < voice.length; i++) {
    if (
      i === 0 ||
      voice[i].seconds - voice[i - 1].seconds > LONGEST_DROPOUT_SECONDS
    ) {
      starts.push(i);
    }
  }
  return splitAt(voice, starts);
}

function splitAtDips(phrase: VoicedReading[]): VoicedReading[][] {
  return splitAt(phrase, [0, ...findDips(phrase)]);
}

function fromAttack(syllable: VoicedReading[]): VoicedReading[] {
  const peak = Math.max(...syllable.slice(0, ATTACK_READINGS).map(levelOf));
  return syllable.slice(
    syllable.findIndex(reading => levelOf(reading) >= ATTACK_SHARE * peak),
  );
}

/** Cuts the voice wherever it starts afresh, which tells repeated notes apart. */
export function findSyllables(voice: VoicedReading[]): VoicedReading[][] {
  return splitAtSilences(voice).flatMap(splitAtDips).map(fromAttack);
}
