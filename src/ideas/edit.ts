import { isMidiPitch } from '../music/pitches';
import {
  durationOf,
  endBeat,
  MAX_BEATS,
  MAX_NOTES,
  MIN_NOTE_BEATS,
  type Idea,
  type NoteEvent,
} from './idea';

export type Refusal =
  | 'tooManyNotes'
  | 'tooManyBeats'
  | 'beforeStart'
  | 'pitchOutOfRange'
  | 'bpmOutOfRange'
  | 'noteTooShort'
  | 'noRoom'
  | 'nothingToMerge'
  | 'emptyTitle'
  | 'titleTooLong'
  | 'proScale';

/** The idea after an edit, or why it stays as it was. */
export type Edited = Idea | Refusal;

export type Edit = (idea: Idea) => Edited;

export function isRefusal(edited: Edited): edited is Refusal {
  return typeof edited === 'string';
}

function brokenLimit(notes: NoteEvent[]): Refusal | null {
  if (notes.length > MAX_NOTES) return 'tooManyNotes';
  for (const note of notes) {
    if (!isMidiPitch(note.pitch)) return 'pitchOutOfRange';
    if (note.startBeat < 0) return 'beforeStart';
    if (note.lengthBeats < MIN_NOTE_BEATS) return 'noteTooShort';
    if (endBeat(note) > MAX_BEATS) return 'tooManyBeats';
  }
  return null;
}

/**
 * A note ends where the next one of its pitch starts. Of two that start
 * together, the later in the list stays.
 */
function withoutOverlaps(inOrder: NoteEvent[]): NoteEvent[] {
  const nextStartByPitch = new Map<number, number>();
  const kept: NoteEvent[] = [];
  for (const note of [...inOrder].reverse()) {
    const nextStart = nextStartByPitch.get(note.pitch) ?? Infinity;
    const room = nextStart - note.startBeat;
    if (room < MIN_NOTE_BEATS) continue;
    kept.push(note.lengthBeats > room ? { ...note, lengthBeats: room } : note);
    nextStartByPitch.set(note.pitch, note.startBeat);
  }
  return kept.reverse();
}

/** Every change to the notes ends here, where an idea's rules are kept. */
export function withNotes(idea: Idea, wanted: NoteEvent[]): Edited {
  const refusal = brokenLimit(wanted);
  if (refusal) return refusal;

  const inOrder = [...wanted].sort((a, b) => a.startBeat - b.startBeat);
  const notes = withoutOverlaps(inOrder);
  return { ...idea, notes, durationBeats: durationOf(notes, idea.timeSig) };
}
