import { HOP_SECONDS } from '../pitch/pitchTracker';
import { settledSteps } from './settledSteps';
import type { VoicedReading } from './voice';

/** A lone note of 80 ms may give only this many readings, as its edges are too blurred to read. */
const SYLLABLE_READINGS = 6;
/** Listeners hear the next note start before the voice is halfway there. */
const GLIDE_SHARE = 0.3;

/** A note before quantising, timed from the take's first sample. */
export interface SungNote {
  onsetSeconds: number;
  offsetSeconds: number;
  /** As measured, so fractional. */
  midi: number;
  rms: number;
  confidence: number;
}

/** The notes of one syllable. They share out its scoops and glides. */
export function notesOfSyllable(syllable: VoicedReading[]): SungNote[] {
  if (syllable.length < SYLLABLE_READINGS) return [];
  const steps = settledSteps(syllable.map(reading => reading.midi));
  const onsets = steps.map((step, index) => {
    if (index === 0) return syllable[0].seconds;
    const { end } = steps[index - 1];
    return syllable[Math.round(end + GLIDE_SHARE * (step.start - end))].seconds;
  });
  const ending = syllable[syllable.length - 1].seconds + HOP_SECONDS;

  return steps.map(({ start, end, midi }, index) => {
    const { rms, confidence } = syllable[Math.floor((start + end) / 2)];
    // A reading is timed at the middle of the hop that it stands for.
    return {
      onsetSeconds: onsets[index] - HOP_SECONDS / 2,
      offsetSeconds: (onsets[index + 1] ?? ending) - HOP_SECONDS / 2,
      midi,
      rms,
      confidence,
    };
  });
}
