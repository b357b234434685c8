// The drawing imports only Skia's types, so that plain Node can time it.
import type { ClipOp, SkCanvas } from '@shopify/react-native-skia';
import type { CurveStroke, NoteEvent } from '../../../ideas/idea';
import { drawCurve, drawNote, drawSelectedNote } from './drawMelody';
import { drawLines, drawRowNames, drawRows, drawRuler } from './drawPaper';
import type { Paper } from './paper';
import {
  GUTTER_WIDTH,
  RULER_HEIGHT,
  visibleNotes,
  type Viewport,
} from './viewport';

const INTERSECT: ClipOp.Intersect = 1;

interface Contents {
  notes: NoteEvent[];
  sungCurve: CurveStroke[];
  /** While it is dragged, this is where it would land. */
  selected: NoteEvent | null;
}

function clipFrom(canvas: SkCanvas, view: Viewport, x: number, y: number) {
  'worklet';
  const rect = { x, y, width: view.width, height: view.height };
  canvas.clipRect(rect, INTERSECT, false);
}

/** One frame. It draws only what is in view, however long the idea is. */
export function drawRoll(
  canvas: SkCanvas,
  view: Viewport,
  paper: Paper,
  { notes, sungCurve, selected }: Contents,
): void {
  'worklet';
  canvas.save();
  clipFrom(canvas, view, 0, RULER_HEIGHT);
  drawRows(canvas, view, paper);
  drawRowNames(canvas, view, paper, selected?.pitch);

  clipFrom(canvas, view, GUTTER_WIDTH, 0);
  drawLines(canvas, view, paper);
  drawCurve(canvas, view, paper, sungCurve);
  for (const note of visibleNotes(view, notes)) {
    if (note.id !== selected?.id) drawNote(canvas, view, paper, note);
  }
  if (selected) drawSelectedNote(canvas, view, paper, selected);
  canvas.restore();

  canvas.save();
  clipFrom(canvas, view, GUTTER_WIDTH, 0);
  drawRuler(canvas, view, paper);
  canvas.restore();
}
