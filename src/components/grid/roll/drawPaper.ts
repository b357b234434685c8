/** The ruled page under the notes, and the names and numbers around it. */
import type { SkCanvas } from '@shopify/react-native-skia';
import { SIXTEENTH_BEATS, type Metre } from '../../../music/beats';
import { drawLabel } from './drawLabel';
import type { Paper } from './paper';
import {
  beatToX,
  pitchToY,
  RULER_HEIGHT,
  visibleSpan,
  type Viewport,
} from './viewport';

/** Lines and numbers closer than this would be clutter. */
const LEAST_LINE_GAP = 10;
const LEAST_NUMBER_GAP = 44;
const TICK_HEIGHT = 18;

export function drawRows(canvas: SkCanvas, view: Viewport, paper: Paper) {
  'worklet';
  const { paints, rowKinds } = paper;
  const { width, rowHeight } = view;
  const { lowest, highest } = visibleSpan(view);
  for (let pitch = lowest; pitch <= highest; pitch++) {
    const kind = rowKinds[pitch];
    if (kind === 'outside') continue;
    const y = pitchToY(view, pitch + 0.5);
    const row = { x: 0, y: y + 0.5, width, height: rowHeight - 1 };
    canvas.drawRect(row, paints.scaleRow);
    if (kind === 'tonic') canvas.drawRect(row, paints.tonicRow);
  }
}

/** Names the rows of the scale, and the row of the selected note. */
export function drawRowNames(
  canvas: SkCanvas,
  view: Viewport,
  paper: Paper,
  selectedPitch?: number,
) {
  'worklet';
  const { paints, rowKinds, lettering } = paper;
  const { lowest, highest } = visibleSpan(view);
  for (let pitch = lowest; pitch <= highest; pitch++) {
    const kind = rowKinds[pitch];
    if (kind === 'outside' && pitch !== selectedPitch) continue;
    const usual = kind === 'tonic' ? paints.note : paints.quietText;
    const paint = pitch === selectedPitch ? paints.text : usual;
    drawLabel(
      canvas,
      lettering,
      { pitch, x: 8, y: pitchToY(view, pitch) },
      paint,
    );
  }
}

function lineStep(view: Viewport, metre: Metre): number {
  'worklet';
  const finestFirst = [SIXTEENTH_BEATS, 2 * SIXTEENTH_BEATS];
  const roomy = finestFirst.find(
    beats => beats * view.beatWidth >= LEAST_LINE_GAP,
  );
  return roomy ?? metre.pulseBeats;
}

export function drawLines(canvas: SkCanvas, view: Viewport, paper: Paper) {
  'worklet';
  const { paints, metre } = paper;
  const { firstBeat, lastBeat } = visibleSpan(view);
  const step = lineStep(view, metre);
  const from = Math.ceil(firstBeat / step) * step;
  for (let beat = from; beat <= lastBeat; beat += step) {
    const inBar =
      beat % metre.pulseBeats === 0 ? paints.beatLine : paints.fineLine;
    const line = {
      x: beatToX(view, beat),
      y: 0,
      width: 1,
      height: view.height,
    };
    canvas.drawRect(line, beat % metre.barBeats === 0 ? paints.barLine : inBar);
  }
}

/** Numbers the bars, 1, 2, 3, and where there is room their beats: 1.2, 1.3. */
export function drawRuler(canvas: SkCanvas, view: Viewport, paper: Paper) {
  'worklet';
  const { paints, lettering } = paper;
  const { barBeats, pulseBeats } = paper.metre;
  const { firstBeat, lastBeat } = visibleSpan(view);
  const step =
    pulseBeats * view.beatWidth >= LEAST_NUMBER_GAP ? pulseBeats : barBeats;
  const from = Math.floor(firstBeat / step) * step;
  const y = RULER_HEIGHT - TICK_HEIGHT;
  for (let beat = from; beat <= lastBeat; beat += step) {
    const x = beatToX(view, beat);
    const bar = Math.floor(beat / barBeats) + 1;
    const pulse = (beat % barBeats) / pulseBeats + 1;
    const text = pulse === 1 ? `${bar}` : `${bar}.${pulse}`;
    const paint = pulse === 1 ? paints.text : paints.quietText;
    canvas.drawRect({ x, y, width: 1, height: TICK_HEIGHT }, paints.barLine);
    canvas.drawText(text, x + 6, y + 9, paint, lettering.font);
  }
}
