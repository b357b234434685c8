/** Where the view goes: on a scroll, on a pinch, and to keep something in sight. */
import type { Place } from '../../../ideas/noteEdits';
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
  type Viewport,
} from './viewport';

const BEAT_WIDTH = { least: 14, most: 240 };
const ROW_HEIGHT = { least: 16, most: 52 };

/** Scrolled to the end, this much of the width is empty, to add notes in. */
const SPARE_SHARE = 0.5;
/** Space under the lowest row, so that it can be scrolled clear of the toolbar. */
const SPARE_HEIGHT = 140;
const REVEAL_MARGIN = { x: 28, y: 8 };

export function scrollLimits(view: Viewport, durationBeats: number): Point {
  'worklet';
  const width =
    GUTTER_WIDTH + durationBeats * view.beatWidth + view.width * SPARE_SHARE;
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

/** With `beat` just inside the left edge. */
export function startingAt(view: Viewport, beat: number): Viewport {
  'worklet';
  return { ...view, scrollX: beat * view.beatWidth - REVEAL_MARGIN.x };
}

/** The least scroll that shows a stretch whole, or fills the window with it. */
function scrollToShow(start: number, length: number, from: number, to: number) {
  'worklet';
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
  'worklet';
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

/** Turns the page to `beat`, and scrolls up or down to the notes that follow it. */
export function pageAt(
  view: Viewport,
  notes: Place[],
  beat: number,
  coveredHeight: number,
): Viewport {
  'worklet';
  const page = startingAt(view, beat);
  const lastBeat = xToBeat(page, page.width);
  const coming = notes.filter(
    note =>
      note.startBeat + note.lengthBeats > beat && note.startBeat < lastBeat,
  );
  // The soonest note is revealed last, so it wins when they do not all fit.
  const { scrollY } = coming.reduceRight(
    (shown, note) => revealing(shown, note, coveredHeight),
    page,
  );
  return { ...page, scrollY };
}
