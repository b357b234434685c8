import { clamp } from '../music/numbers';
import { mean } from './statistics';
import type { SungNote } from './sungNotes';

/** Under this, the grid suggests checking the notes. */
export const LOW_CONFIDENCE = 0.5;

/** A take keeps readings down to this confidence, for a hoarse voice or a loud street. */
export const MURKY_READING = 0.62;

/**
 * From 0 to 1. A note is trusted when its pitch was clear and it lies near a
 * semitone; halfway between two, rounding it was a toss of a coin.
 */
export function detectedConfidence(
  sung: SungNote[],
  offsetSemitones: number,
): number {
  return mean(
    sung.map(({ midi, confidence }) => {
      const clarity = clamp(
        (confidence - MURKY_READING) / (1 - MURKY_READING),
        0,
        1,
      );
      const pitch = midi - offsetSemitones;
      const towardsHalfway = 2 * Math.abs(pitch - Math.round(pitch));
      return clarity * (1 - towardsHalfway);
    }),
  );
}
