/** Where a held note goes as the finger moves. These are worklets. */
import { MAX_BEATS } from '../../../ideas/idea';
import type { Place } from '../../../ideas/noteEdits';
import { SIXTEENTH_BEATS } from '../../../music/beats';
import { MAX_PITCH, MIN_PITCH } from '../../../music/pitches';
import { TAP_SLOP, type Grab } from './touches';
import {
  GUTTER_WIDTH,
  RULER_HEIGHT,
  within,
  xToBeat,
  yToPitch,
  type Point,
  type Viewport,
} from './viewport';

/** A note carried this near an edge scrolls the roll, by up to EDGE_SPEED dp a second. */
const EDGE_WIDTH = 24;
const EDGE_SPEED = 260;

/** Snaps to the grid, but leaves a value alone until it has moved half a step. */
function shifted(beats: number, byBeats: number): number {
  'worklet';
  if (Math.abs(byBeats) < SIXTEENTH_BEATS / 2) return beats;
  return Math.round((beats + byBeats) / SIXTEENTH_BEATS) * SIXTEENTH_BEATS;
}

/** Where the held note would land if the finger lifted at `point`. */
export function draggedPlace(view: Viewport, grab: Grab, point: Point): Place {
  'worklet';
  const { pitch, startBeat, lengthBeats } = grab.note;
  const beats = xToBeat(view, point.x) - grab.beat;
  if (grab.part === 'end') {
    const shortest = Math.min(lengthBeats, SIXTEENTH_BEATS);
    const longest = MAX_BEATS - startBeat;
    return {
      pitch,
      startBeat,
      lengthBeats: within(shifted(lengthBeats, beats), shortest, longest),
    };
  }
  const semitones = Math.round(yToPitch(view, point.y) - grab.pitch);
  return {
    pitch: within(pitch + semitones, MIN_PITCH, MAX_PITCH),
    startBeat: within(shifted(startBeat, beats), 0, MAX_BEATS - lengthBeats),
    lengthBeats,
  };
}

function pullAlong(
  start: number,
  now: number,
  from: number,
  to: number,
): number {
  'worklet';
  // A note picked up near an edge scrolls nothing until it is pushed further.
  const calmFrom = Math.min(start, from + EDGE_WIDTH);
  const calmTo = Math.max(start, to - EDGE_WIDTH);
  const depth = now - within(now, calmFrom - TAP_SLOP, calmTo + TAP_SLOP);
  return within(depth / EDGE_WIDTH, -1, 1) * EDGE_SPEED;
}

/** How fast to scroll, in dp a second, for a note carried to `point`. */
export function edgePull(view: Viewport, grab: Grab, point: Point): Point {
  'worklet';
  return {
    x: pullAlong(grab.point.x, point.x, GUTTER_WIDTH, view.width),
    y: pullAlong(grab.point.y, point.y, RULER_HEIGHT, view.height),
  };
}
