/** What a finger on the roll means. Worklets, like the mapping they build on. */
import type { NoteEvent } from '../../../ideas/idea';
import type { Cell } from '../../../ideas/noteEdits';
import {
  cellAt,
  GUTTER_WIDTH,
  noteBox,
  rowAt,
  RULER_HEIGHT,
  visibleNotes,
  within,
  xToBeat,
  yToPitch,
  type Box,
  type Point,
  type Viewport,
} from './viewport';

/** How far outside a note a touch still counts, which makes the smallest 44 dp. */
const REACH = 16;
/** The grip takes this much of a note's end, but never over a quarter of it. */
const GRIP_INSIDE = 20;
const GRIP_OUTSIDE = 28;
/** A finger that moves further than this is dragging. */
export const TAP_SLOP = 8;

export type Target =
  | { kind: 'ruler'; beat: number }
  | { kind: 'rowName'; pitch: number }
  | { kind: 'note'; noteId: string }
  | { kind: 'empty'; cell: Cell; nearbyNoteId: string | null };

/** A note under a finger, and where on the grid the finger first touched. */
export interface Grab {
  note: NoteEvent;
  part: 'body' | 'end';
  point: Point;
  beat: number;
  pitch: number;
}

function distanceTo(box: Box, { x, y }: Point): number {
  'worklet';
  return Math.hypot(
    x - within(x, box.x, box.x + box.width),
    y - within(y, box.y, box.y + box.height),
  );
}

function nearestNote(
  view: Viewport,
  notes: NoteEvent[],
  point: Point,
  reach: number,
): NoteEvent | null {
  'worklet';
  let nearest: NoteEvent | null = null;
  let least = reach;
  for (const note of visibleNotes(view, notes)) {
    const distance = distanceTo(noteBox(view, note), point);
    if (distance > least) continue;
    nearest = note;
    least = distance;
  }
  return nearest;
}

export function targetAt(
  view: Viewport,
  notes: NoteEvent[],
  point: Point,
): Target {
  'worklet';
  if (point.y < RULER_HEIGHT) {
    return {
      kind: 'ruler',
      beat: xToBeat(view, Math.max(point.x, GUTTER_WIDTH)),
    };
  }
  if (point.x < GUTTER_WIDTH)
    return { kind: 'rowName', pitch: rowAt(view, point.y) };

  const note = nearestNote(view, notes, point, REACH);
  if (note && distanceTo(noteBox(view, note), point) === 0) {
    return { kind: 'note', noteId: note.id };
  }
  return {
    kind: 'empty',
    cell: cellAt(view, point),
    nearbyNoteId: note ? note.id : null,
  };
}

function reachesSelected(box: Box, point: Point): boolean {
  'worklet';
  const withGrip = { ...box, width: box.width + GRIP_OUTSIDE - REACH };
  return distanceTo(withGrip, point) <= REACH;
}

/**
 * What a drag from `point` takes hold of; with nothing, it scrolls. Only the
 * selected note reaches past its edges, so that scrolling seldom catches a note.
 */
export function grabAt(
  view: Viewport,
  notes: NoteEvent[],
  selected: NoteEvent | null,
  point: Point,
): Grab | null {
  'worklet';
  if (point.y < RULER_HEIGHT || point.x < GUTTER_WIDTH) return null;

  const touched = nearestNote(view, notes, point, 0);
  const takesSelected =
    selected &&
    reachesSelected(noteBox(view, selected), point) &&
    (!touched ||
      (touched.pitch === selected.pitch &&
        touched.startBeat > selected.startBeat));
  const note = takesSelected ? selected : touched;
  if (!note) return null;

  const box = noteBox(view, note);
  const gripX = box.x + box.width - Math.min(GRIP_INSIDE, box.width / 4);
  return {
    note,
    part: point.x > gripX ? 'end' : 'body',
    point,
    beat: xToBeat(view, point.x),
    pitch: yToPitch(view, point.y),
  };
}
