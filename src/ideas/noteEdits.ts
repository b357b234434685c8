import { SIXTEENTH_BEATS } from '../music/beats';
import { isRefusal, withNotes, type Edited } from './edit';
import {
  endBeat,
  MAX_BEATS,
  type Idea,
  type Note,
  type NoteEvent,
} from './idea';

export const ADDED_NOTE_VELOCITY = 96;
const ADDED_NOTE_BEATS = 1;
const MIDDLE_C = 60;

export type Cell = Pick<Note, 'pitch' | 'startBeat'>;
export type Place = Pick<Note, 'pitch' | 'startBeat' | 'lengthBeats'>;
export type Direction = -1 | 1;

/** The id that the next added note will get. */
export function nextNoteId(idea: Idea): string {
  const numbers = idea.notes.map(note => Number(note.id) || 0);
  return String(Math.max(0, ...numbers) + 1);
}

function startsIn(note: Note, cell: Cell): boolean {
  return note.pitch === cell.pitch && note.startBeat === cell.startBeat;
}

function isTaken(idea: Idea, cell: Cell): boolean {
  return idea.notes.some(note => startsIn(note, cell));
}

export function addNote(idea: Idea, cell: Cell): Edited {
  const room = MAX_BEATS - cell.startBeat;
  if (room < SIXTEENTH_BEATS) return 'tooManyBeats';
  if (isTaken(idea, cell)) return 'noRoom';

  const added = {
    id: nextNoteId(idea),
    ideaId: idea.id,
    pitch: cell.pitch,
    startBeat: cell.startBeat,
    lengthBeats: Math.min(ADDED_NOTE_BEATS, room),
    velocity: ADDED_NOTE_VELOCITY,
  };
  return withNotes(idea, [...idea.notes, added]);
}

/**
 * Where a note goes when no cell was pointed at: the first gap in the row of
 * the note it follows, or in an empty idea the tonic above middle C.
 */
export function freeCellAfter(idea: Idea, after = idea.notes.at(-1)): Cell {
  if (!after) return { pitch: MIDDLE_C + idea.keyRoot, startBeat: 0 };

  let startBeat = endBeat(after);
  for (const note of idea.notes) {
    const inTheWay =
      note.pitch === after.pitch &&
      note.startBeat < startBeat + SIXTEENTH_BEATS;
    if (inTheWay) startBeat = Math.max(startBeat, endBeat(note));
  }
  return { pitch: after.pitch, startBeat };
}

function allBut(notes: NoteEvent[], { id }: NoteEvent): NoteEvent[] {
  return notes.filter(note => note.id !== id);
}

export function removeNote(idea: Idea, note: NoteEvent): Edited {
  return withNotes(idea, allBut(idea.notes, note));
}

function isAt(note: Note, place: Place): boolean {
  return startsIn(note, place) && note.lengthBeats === place.lengthBeats;
}

/** Moves or resizes a note. It may shorten another, but never removes one. */
export function placeNote(
  idea: Idea,
  note: NoteEvent,
  place: Partial<Place>,
): Edited {
  const placed = { ...note, ...place };
  if (isAt(note, placed)) return idea;

  const others = allBut(idea.notes, note);
  if (others.some(other => startsIn(other, placed))) return 'noRoom';

  const edited = withNotes(idea, [...others, placed]);
  const trimmedBack =
    !isRefusal(edited) && edited.notes.some(other => isAt(other, note));
  return trimmedBack ? 'noRoom' : edited;
}

/** Hops over the other notes of a chord. */
export function stepPitch(
  idea: Idea,
  note: NoteEvent,
  direction: Direction,
): Edited {
  const cell = { pitch: note.pitch + direction, startBeat: note.startBeat };
  while (isTaken(idea, cell)) cell.pitch += direction;
  return placeNote(idea, note, cell);
}

/** The next sixteenth line: from 1 it is 1.25, and so it is from 1.125. */
function gridLineFrom(beat: number, direction: Direction): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return (round(beat / SIXTEENTH_BEATS) + direction) * SIXTEENTH_BEATS;
}

export function stepStart(
  idea: Idea,
  note: NoteEvent,
  direction: Direction,
): Edited {
  const startBeat = gridLineFrom(note.startBeat, direction);
  return placeNote(idea, note, { startBeat });
}

export function stepLength(
  idea: Idea,
  note: NoteEvent,
  direction: Direction,
): Edited {
  const lengthBeats = gridLineFrom(note.lengthBeats, direction);
  return placeNote(idea, note, { lengthBeats });
}

/** Cuts at the sixteenth nearest the middle. The first part keeps the id. */
export function splitNote(idea: Idea, note: NoteEvent): Edited {
  const sixteenths = Math.round(note.lengthBeats / 2 / SIXTEENTH_BEATS);
  const first = { ...note, lengthBeats: sixteenths * SIXTEENTH_BEATS };
  const second = {
    ...note,
    id: nextNoteId(idea),
    startBeat: endBeat(first),
    lengthBeats: note.lengthBeats - first.lengthBeats,
  };
  return withNotes(idea, [...allBut(idea.notes, note), first, second]);
}

/** The note keeps its pitch and lasts to the end of the one it takes in. */
export function mergeWithNext(idea: Idea, note: NoteEvent): Edited {
  const next = idea.notes.find(other => other.startBeat > note.startBeat);
  if (!next) return 'nothingToMerge';

  const end = Math.max(endBeat(note), endBeat(next));
  const merged = { ...note, lengthBeats: end - note.startBeat };
  return withNotes(idea, [...allBut(allBut(idea.notes, note), next), merged]);
}
