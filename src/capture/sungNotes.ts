import { HOP_SECONDS } from '../pitch/pitchTracker';
import { EDGE_NOTE_READINGS, settledSteps } from './settledSteps';
import type { VoicedReading } from './voice';

/** Listeners hear the next note start before the voice is halfway there. */
const GLIDE_SHARE = 0.3;
/** Even a glide too quick to lie between two steps starts this much before the second. */
const GLIDE_LEAD_SECONDS = HOP_SECONDS / 2;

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
  if (syllable.length < EDGE_NOTE_READINGS) return [];
  const steps = settledSteps(syllable.map(reading => reading.midi));
  const onsets = steps.map((step, index) => {
    if (index === 0) return syllable[0].seconds;
    const { end } = steps[index - 1];
    const change = Math.round(end + GLIDE_SHARE * (step.start - end));
    return syllable[change].seconds - GLIDE_LEAD_SECONDS;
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
