import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { CurveStroke } from '../../../ideas/idea';
import type { Place } from '../../../ideas/noteEdits';
import { drawLabel } from './drawLabel';
import type { Paper } from './paper';
import {
  beatToX,
  GUTTER_WIDTH,
  noteBox,
  pitchToY,
  visibleSpan,
  type Box,
  type Viewport,
} from './viewport';

const CORNER = 8;
const LABEL_INSET = 7;
/** The room that the grip takes at the end of a selected note. */
const GRIP_ROOM = 12;
/** Wide enough for both a name and the grip. */
const ROOMY_NOTE_WIDTH = 48;

function drawRounded(canvas: SkCanvas, rect: Box, paint: SkPaint) {
  'worklet';
  const radius = Math.min(CORNER, rect.width / 2, rect.height / 3);
  canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
}

export function drawCurve(
  canvas: SkCanvas,
  view: Viewport,
  paper: Paper,
  strokes: CurveStroke[],
) {
  'worklet';
  const { firstBeat, lastBeat } = visibleSpan(view);
  const { pathBuilder, paints } = paper;
  for (const stroke of strokes) {
    if (stroke.length === 0 || stroke[stroke.length - 1][0] < firstBeat)
      continue;
    if (stroke[0][0] > lastBeat) break;
    // A beat to spare on each side carries the line out to the edges.
    const points = stroke
      .filter(point => point[0] > firstBeat - 1 && point[0] < lastBeat + 1)
      .map(point => ({
        x: beatToX(view, point[0]),
        y: pitchToY(view, point[1]),
      }));
    pathBuilder.addPoly(points, false);
  }
  const path = pathBuilder.detach();
  canvas.drawPath(path, paints.voice);
  path.dispose();
}

/** A little smaller than its cells, so that neighbours stay apart. */
function faceOf(view: Viewport, note: Place): Box {
  'worklet';
  const { x, y, width, height } = noteBox(view, note);
  return {
    x: x + 1,
    y: y + 1.5,
    width: Math.max(2, width - 2),
    height: height - 3,
  };
}

/** The name stays in sight while a long note scrolls by, and is left out if it won't fit. */
function drawName(canvas: SkCanvas, paper: Paper, pitch: number, room: Box) {
  'worklet';
  const { lettering, paints } = paper;
  const left = Math.max(room.x, GUTTER_WIDTH);
  const spare = room.x + room.width - left - lettering.labels[pitch].width;
  if (spare < 2) return;
  const x = left + Math.min(LABEL_INSET, spare / 2);
  drawLabel(
    canvas,
    lettering,
    { pitch, x, y: room.y + room.height / 2 },
    paints.onNote,
  );
}

export function drawNote(
  canvas: SkCanvas,
  view: Viewport,
  paper: Paper,
  note: Place,
) {
  'worklet';
  const face = faceOf(view, note);
  drawRounded(canvas, face, paper.paints.note);
  drawName(canvas, paper, note.pitch, face);
}

/** With a ring and a grip. On a short note the grip stands beside it. */
export function drawSelectedNote(
  canvas: SkCanvas,
  view: Viewport,
  paper: Paper,
  note: Place,
) {
  'worklet';
  const { paints } = paper;
  const face = faceOf(view, note);
  drawRounded(canvas, face, paints.note);
  drawRounded(canvas, face, paints.ring);

  const inside = face.width >= ROOMY_NOTE_WIDTH;
  const width = inside ? face.width - GRIP_ROOM : face.width;
  drawName(canvas, paper, note.pitch, { ...face, width });
  const grip = {
    x: face.x + face.width + (inside ? -10 : 6),
    y: face.y + face.height / 4,
    width: 3.5,
    height: face.height / 2,
  };
  drawRounded(canvas, grip, inside ? paints.onNote : paints.text);
}
