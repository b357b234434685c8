import type { VoicedReading } from './voice';

/** A voice can lose its pitch for two readings without having stopped. */
const LONGEST_DROPOUT_SECONDS = 0.04;
/** A new syllable dips 7 dB or more; a held note's own tremor stays under that. */
const DIP_RATIO = 2.24;
/** The voice falls into a dip, and climbs out, within about 120 ms. */
const DIP_READINGS = 10;
/** A syllable starts once it is within 9 dB of the peak of its first 140 ms. */
const ATTACK_SHARE = 0.35;
const ATTACK_READINGS = 12;

/** How much clear voice a reading holds. A consonant is loud, but has little. */
function levelOf({ rms, confidence }: VoicedReading): number {
  return rms * confidence * confidence;
}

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

/** Whether the level soon climbs well over `bottom` on one side, never sinking under it. */
function climbs(levels: number[], bottom: number, side: -1 | 1) {
  const lowest = levels[bottom];
  for (let distance = 1; distance <= DIP_READINGS; distance++) {
    const near = levels[bottom + side * distance] ?? 0;
    if (near < lowest) return false;
    if (near >= DIP_RATIO * lowest) return true;
  }
  return false;
}

function splitAtDips(phrase: VoicedReading[]): VoicedReading[][] {
  const levels = phrase.map(levelOf);
  const starts = [0];
  for (let i = 1; i < phrase.length; i++) {
    if (climbs(levels, i, 1) && climbs(levels, i, -1)) starts.push(i);
  }
  return splitAt(phrase, starts);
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
