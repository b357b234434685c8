import { mean } from './statistics';
import type { SungNote } from './sungNotes';

/** Under this, the grid suggests checking the notes. */
export const LOW_CONFIDENCE = 0.5;

export function detectedConfidence(sung: SungNote[]): number {
  return mean(sung.map(note => note.confidence));
}
