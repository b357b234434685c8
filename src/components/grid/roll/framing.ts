/** Where the view goes: on opening, on a pinch, and to keep something in sight. */
import { endBeat, MAX_BEATS, type Idea } from '../../../ideas/idea';
import { freeCellAfter, type Place } from '../../../ideas/noteEdits';
import { MAX_PITCH } from '../../../music/pitches';
import {
  beatToX,
  GUTTER_WIDTH,
  noteBox,
  pitchToY,
  RULER_HEIGHT,
  within,
  xToBeat,
  yToPitch,
  type Point,
  type Size,
  type Viewport,
} from './viewport';

const BEAT_WIDTH = { least: 14, most: 240 };
const ROW_HEIGHT = { least: 16, most: 52 };

/** The roll opens no smaller than a finger can edit, and no larger than looks calm. */
const OPENING_BEAT_WIDTH = { least: 44, most: 96 };
const OPENING_ROW_HEIGHT = { least: 20, most: 32 };

/** Empty beats after the idea, to add notes in. */
const SPARE_BEATS = 8;
/** Space under the lowest row, so that it can be scrolled clear of the toolbar. */
const SPARE_HEIGHT = 140;
const REVEAL_MARGIN = { x: 28, y: 8 };

export function scrollLimits(view: Viewport, durationBeats: number): Point {
  'worklet';
  const beats = Math.min(durationBeats + SPARE_BEATS, MAX_BEATS);
  const width = GUTTER_WIDTH + beats * view.beatWidth + REVEAL_MARGIN.x;
  const height = RULER_HEIGHT + (MAX_PITCH + 1) * view.rowHeight + SPARE_HEIGHT;
  return {
    x: Math.max(0, width - view.width),
    y: Math.max(0, height - view.height),
  };
}

export function keptInBounds(view: Viewport, durationBeats: number): Viewport {
  'worklet';
  const limits = scrollLimits(view, durationBeats);
  return {
    ...view,
    scrollX: within(view.scrollX, 0, limits.x),
    scrollY: within(view.scrollY, 0, limits.y),
  };
}

export function scrolledBy(view: Viewport, x: number, y: number): Viewport {
  'worklet';
  return { ...view, scrollX: view.scrollX + x, scrollY: view.scrollY + y };
}

/** What lies under `focus` stays there. Rows grow more slowly than beats. */
export function zoomedBy(
  view: Viewport,
  scale: number,
  focus: Point,
): Viewport {
  'worklet';
  const beatWidth = view.beatWidth * scale;
  const rowHeight = view.rowHeight * Math.sqrt(scale);
  const zoomed = {
    ...view,
    beatWidth: within(beatWidth, BEAT_WIDTH.least, BEAT_WIDTH.most),
    rowHeight: within(rowHeight, ROW_HEIGHT.least, ROW_HEIGHT.most),
  };
  return scrolledBy(
    zoomed,
    beatToX(zoomed, xToBeat(view, focus.x)) - focus.x,
    pitchToY(zoomed, yToPitch(view, focus.y)) - focus.y,
  );
}

/** Turns the page, so that `beat` is just inside the left edge. */
export function startingAt(view: Viewport, beat: number): Viewport {
  'worklet';
  return { ...view, scrollX: beat * view.beatWidth - REVEAL_MARGIN.x };
}

/** The least scroll that shows a stretch whole, or fills the window with it. */
function scrollToShow(start: number, length: number, from: number, to: number) {
  const startAligned = start - from;
  const endAligned = start + length - to;
  return within(
    0,
    Math.min(startAligned, endAligned),
    Math.max(startAligned, endAligned),
  );
}

/** Brings a note into sight, above whatever covers the bottom of the roll. */
export function revealing(
  view: Viewport,
  place: Place,
  coveredHeight: number,
): Viewport {
  const box = noteBox(view, place);
  const left = GUTTER_WIDTH;
  const right = view.width - REVEAL_MARGIN.x;
  const top = RULER_HEIGHT + REVEAL_MARGIN.y;
  const bottom = view.height - coveredHeight - REVEAL_MARGIN.y;
  return scrolledBy(
    view,
    scrollToShow(box.x, box.width, left, right),
    scrollToShow(box.y, box.height, top, bottom),
  );
}

/** The pitches to centre on: all of them if they fit, or else the opening ones. */
function openingRange(idea: Idea, mostRows: number) {
  let lowest = (idea.notes.at(0) ?? freeCellAfter(idea)).pitch;
  let highest = lowest;
  for (const { pitch } of idea.notes) {
    if (Math.max(highest, pitch) - Math.min(lowest, pitch) + 1 > mostRows)
      break;
    lowest = Math.min(lowest, pitch);
    highest = Math.max(highest, pitch);
  }
  return { lowest, highest };
}

export function framedOn(
  idea: Idea,
  size: Size,
  coveredHeight: number,
): Viewport {
  const width = size.width - GUTTER_WIDTH - REVEAL_MARGIN.x;
  const height = size.height - RULER_HEIGHT - coveredHeight;
  const { lowest, highest } = openingRange(
    idea,
    height / OPENING_ROW_HEIGHT.least,
  );
  const rowsWithMargin = highest - lowest + 3;
  const beats = Math.max(1, ...idea.notes.map(endBeat));

  const view = {
    ...size,
    beatWidth: within(
      width / beats,
      OPENING_BEAT_WIDTH.least,
      OPENING_BEAT_WIDTH.most,
    ),
    rowHeight: within(
      height / rowsWithMargin,
      OPENING_ROW_HEIGHT.least,
      OPENING_ROW_HEIGHT.most,
    ),
    scrollX: 0,
    scrollY: 0,
  };
  const middleY = pitchToY(view, (lowest + highest) / 2);
  const centred = scrolledBy(view, 0, middleY - RULER_HEIGHT - height / 2);
  const firstBeat = idea.notes.at(0)?.startBeat ?? 0;
  const startsLate = firstBeat * view.beatWidth > width;
  return keptInBounds(
    startsLate ? startingAt(centred, firstBeat) : centred,
    idea.durationBeats,
  );
}
