import { median } from '../../../capture/statistics';
import { endBeat, type Idea } from '../../../ideas/idea';
import { freeCellAfter } from '../../../ideas/noteEdits';
import type { Size } from '../../useLayoutSize';
import { keptInBounds, scrolledBy, startingAt } from './framing';
import {
  GUTTER_WIDTH,
  pitchToY,
  RULER_HEIGHT,
  within,
  type Viewport,
} from './viewport';

/** The roll opens no smaller than a finger can edit, and no larger than looks calm. */
const OPENING_BEAT_WIDTH = { least: 56, most: 96 };
const OPENING_ROW_HEIGHT = { least: 20, most: 32 };
const USUAL_NOTE_WIDTH = 21;
const END_MARGIN = 28;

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

/** Fits the whole melody in, unless that would leave its notes too thin to touch. */
function openingBeatWidth({ notes }: Idea, width: number): number {
  const { least, most } = OPENING_BEAT_WIDTH;
  if (notes.length === 0) return least;
  const toFitAll = width / Math.max(...notes.map(endBeat));
  const toTouch =
    USUAL_NOTE_WIDTH / median(notes.map(note => note.lengthBeats));
  return within(Math.max(toFitAll, toTouch), least, most);
}

/** The view that the roll opens with. */
export function framedOn(
  idea: Idea,
  size: Size,
  coveredHeight: number,
): Viewport {
  const width = size.width - GUTTER_WIDTH - END_MARGIN;
  const height = size.height - RULER_HEIGHT - coveredHeight;
  const { lowest, highest } = openingRange(
    idea,
    height / OPENING_ROW_HEIGHT.least,
  );
  const rowsWithMargin = highest - lowest + 3;

  const view = {
    ...size,
    beatWidth: openingBeatWidth(idea, width),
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
