import { barLineAfter, type TimeSig } from '../music/beats';
import type { Key } from '../music/scales';
import type { SoundId } from '../music/sounds';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTES = 2000;
/** No note ends later than this. */
export const MAX_BEATS = 1024;
export const MIN_NOTE_BEATS = 0.0625;

export interface Note {
  pitch: number;
  startBeat: number;
  lengthBeats: number;
  velocity: number;
}

export interface NoteEvent extends Note {
  /** Unique within its idea. */
  id: string;
  ideaId: string;
}

/** An unbroken stretch of the voice, thinned out. Pitches are fractional. */
export type CurveStroke = [beat: number, pitch: number][];

/** What analysing a take gives. */
export interface Melody extends Key {
  bpm: number;
  timeSig: TimeSig;
  /** In order of start. Two notes of one pitch never overlap. */
  notes: Note[];
  sungCurve: CurveStroke[];
  detectedConfidence: number;
}

export interface Idea extends Melody {
  id: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  soundId: SoundId;
  /** Whole bars, up to the end of the last note. */
  durationBeats: number;
  /** True until the idea is filed in the Library. */
  isSketch: boolean;
  notes: NoteEvent[];
}

export function endBeat(note: Note): number {
  return note.startBeat + note.lengthBeats;
}

export function durationOf(notes: Note[], timeSig: TimeSig): number {
  return barLineAfter(Math.max(0, ...notes.map(endBeat)), timeSig);
}

export function sketchFromMelody(
  melody: Melody,
  details: Pick<Idea, 'id' | 'title' | 'createdAt' | 'soundId'>,
): Idea {
  return {
    ...melody,
    ...details,
    updatedAt: details.createdAt,
    durationBeats: durationOf(melody.notes, melody.timeSig),
    isSketch: true,
    notes: melody.notes.map((note, index) => ({
      ...note,
      id: String(index + 1),
      ideaId: details.id,
    })),
  };
}
