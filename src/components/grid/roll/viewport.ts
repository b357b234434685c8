/**
 * The one mapping between notes and pixels. Gestures and drawing call it on the
 * UI thread, so each function is a worklet and comes after the ones it uses.
 */
import type { Cell, Place } from '../../../ideas/noteEdits';
import { SIXTEENTH_BEATS } from '../../../music/beats';
import { MAX_PITCH } from '../../../music/pitches';
import type { Size } from '../../useLayoutSize';

/** The column of note names on the left, and the row of bar numbers on top. */
export const GUTTER_WIDTH = 44;
export const RULER_HEIGHT = 32;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point, Size {}

/** The canvas's size, and how far its contents are zoomed and scrolled, in dp. */
export interface Viewport extends Size {
  beatWidth: number;
  rowHeight: number;
  scrollX: number;
  scrollY: number;
}

/** `clamp` for the UI thread, which cannot call the ordinary one. */
export function within(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.max(lowest, Math.min(highest, value));
}

export function beatToX(view: Viewport, beat: number): number {
  'worklet';
  return GUTTER_WIDTH + beat * view.beatWidth - view.scrollX;
}

export function xToBeat(view: Viewport, x: number): number {
  'worklet';
  return (x - GUTTER_WIDTH + view.scrollX) / view.beatWidth;
}

/** The middle of the pitch's row. */
export function pitchToY(view: Viewport, pitch: number): number {
  'worklet';
  return (
    RULER_HEIGHT + (MAX_PITCH - pitch + 0.5) * view.rowHeight - view.scrollY
  );
}

/** Fractional: round it for the row. */
export function yToPitch(view: Viewport, y: number): number {
  'worklet';
  return MAX_PITCH + 0.5 - (y - RULER_HEIGHT + view.scrollY) / view.rowHeight;
}

export function noteBox(view: Viewport, place: Place): Box {
  'worklet';
  return {
    x: beatToX(view, place.startBeat),
    y: pitchToY(view, place.pitch + 0.5),
    width: place.lengthBeats * view.beatWidth,
    height: view.rowHeight,
  };
}

export function rowAt(view: Viewport, y: number): number {
  'worklet';
  return within(Math.round(yToPitch(view, y)), 0, MAX_PITCH);
}

export function cellAt(view: Viewport, { x, y }: Point): Cell {
  'worklet';
  const sixteenths = Math.floor(xToBeat(view, x) / SIXTEENTH_BEATS);
  return { pitch: rowAt(view, y), startBeat: sixteenths * SIXTEENTH_BEATS };
}

/** The beats and rows that are at least partly in view. */
export function visibleSpan(view: Viewport) {
  'worklet';
  return {
    firstBeat: xToBeat(view, GUTTER_WIDTH),
    lastBeat: xToBeat(view, view.width),
    lowest: rowAt(view, view.height),
    highest: rowAt(view, RULER_HEIGHT),
  };
}

export function showsBeat(view: Viewport, beat: number): boolean {
  'worklet';
  const x = beatToX(view, beat);
  return x >= GUTTER_WIDTH && x <= view.width;
}

/** `notes` are in order of start. */
export function visibleNotes<N extends Place>(view: Viewport, notes: N[]): N[] {
  'worklet';
  const { firstBeat, lastBeat, lowest, highest } = visibleSpan(view);
  const visible: N[] = [];
  for (const note of notes) {
    if (note.startBeat > lastBeat) break;
    if (note.startBeat + note.lengthBeats < firstBeat) continue;
    if (note.pitch >= lowest && note.pitch <= highest) visible.push(note);
  }
  return visible;
}
