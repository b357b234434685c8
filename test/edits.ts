import { isRefusal, type Edited } from '../src/ideas/edit';
import type { Idea } from '../src/ideas/idea';

/** The idea from an edit that should not have been refused. */
export function accepted(edited: Edited): Idea {
  if (isRefusal(edited)) throw new Error(`The edit was refused: ${edited}`);
  return edited;
}

/** Each note as [pitch, startBeat, lengthBeats], the way `ideaWith` takes them. */
export function rowsOf(edited: Edited): number[][] {
  return accepted(edited).notes.map(note => [
    note.pitch,
    note.startBeat,
    note.lengthBeats,
  ]);
}

/** A wandering line of eighth notes: 2,000 of them fill 1,000 beats. */
export function eighthNotes(count: number): [number, number, number][] {
  return Array.from({ length: count }, (_, index) => [
    60 + ((index * 5) % 12),
    index / 2,
    0.5,
  ]);
}
