import { MAX_BPM, MIN_BPM, type TimeSig } from '../music/beats';
import { isMidiPitch } from '../music/pitches';
import { isInScale, type Key } from '../music/scales';
import { withNotes, type Edited } from './edit';
import {
  durationOf,
  endBeat,
  type CurveStroke,
  type Idea,
  type Note,
  type NoteEvent,
} from './idea';
import { checkTitle } from './title';

/** No scale has a gap wider than three semitones. */
const NEAREST_FIRST = [1, -1, 2, -2];

export function setTitle(idea: Idea, typed: string): Edited {
  const checked = checkTitle(typed);
  if ('title' in checked) return { ...idea, title: checked.title };
  return checked.problem === 'empty' ? 'emptyTitle' : 'titleTooLong';
}

/** Moves the notes and the sung curve, and leaves the key's name alone. */
export function transpose(idea: Idea, semitones: number): Edited {
  const sungCurve: CurveStroke[] = idea.sungCurve.map(stroke =>
    stroke.map(([beat, pitch]) => [beat, pitch + semitones]),
  );
  const notes = idea.notes.map(note => ({
    ...note,
    pitch: note.pitch + semitones,
  }));
  return withNotes({ ...idea, sungCurve }, notes);
}

/** Names another key, and moves no notes. */
export function setKey(idea: Idea, { keyRoot, scaleId }: Key): Idea {
  return { ...idea, keyRoot, scaleId };
}

/** Takes the shorter way: C to A is down 3, not up 9. */
export function transposeToKey(idea: Idea, key: Key): Edited {
  const direct = key.keyRoot - idea.keyRoot;
  const otherWay = direct - Math.sign(direct) * 12;
  const semitones = Math.abs(direct) <= 6 ? direct : otherWay;
  return transpose(setKey(idea, key), semitones);
}

function lastBeatOf(stroke: CurveStroke | undefined): number {
  return stroke?.at(-1)?.[0] ?? 0;
}

/** Judged in the middle of the note, where the voice has settled. */
function wasSungSharp(note: Note, sungCurve: CurveStroke[]): boolean {
  const middle = note.startBeat + note.lengthBeats / 2;
  if (middle > lastBeatOf(sungCurve.at(-1))) return false;

  const stroke = sungCurve.find(points => lastBeatOf(points) >= middle);
  const point = stroke?.find(([beat]) => beat >= middle);
  return (
    point !== undefined && point[0] < endBeat(note) && point[1] > note.pitch
  );
}

/** A stray note usually lies midway between two, and then the voice decides. */
function snapped(note: NoteEvent, idea: Idea): NoteEvent {
  if (isInScale(note.pitch, idea)) return note;
  const direction = wasSungSharp(note, idea.sungCurve) ? 1 : -1;
  const nearby = NEAREST_FIRST.map(step => note.pitch + step * direction);
  const pitch = nearby.find(near => isMidiPitch(near) && isInScale(near, idea));
  return { ...note, pitch: pitch ?? note.pitch };
}

export function countOutOfScale(idea: Idea): number {
  return idea.notes.filter(note => !isInScale(note.pitch, idea)).length;
}

export function snapToScale(idea: Idea): Edited {
  if (countOutOfScale(idea) === 0) return idea;
  const notes = idea.notes.map(note => snapped(note, idea));
  return withNotes(idea, notes);
}

function isBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Changes the speed. */
export function setBpm(idea: Idea, bpm: number): Edited {
  return isBpm(bpm) ? { ...idea, bpm: Math.round(bpm) } : 'bpmOutOfRange';
}

/**
 * Corrects a misheard tempo. The notes are rewritten so that they sound as
 * before: quarters at 160 BPM become eighths at 80.
 */
export function recountTempo(idea: Idea, factor: 0.5 | 2): Edited {
  const bpm = idea.bpm * factor;
  if (!isBpm(bpm)) return 'bpmOutOfRange';

  const sungCurve: CurveStroke[] = idea.sungCurve.map(stroke =>
    stroke.map(([beat, pitch]) => [beat * factor, pitch]),
  );
  const notes = idea.notes.map(note => ({
    ...note,
    startBeat: note.startBeat * factor,
    lengthBeats: note.lengthBeats * factor,
  }));
  return withNotes({ ...idea, bpm: Math.round(bpm), sungCurve }, notes);
}

/** Moves the bar lines, not the notes. */
export function setTimeSig(idea: Idea, timeSig: TimeSig): Idea {
  return { ...idea, timeSig, durationBeats: durationOf(idea.notes, timeSig) };
}
