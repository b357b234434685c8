import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkPathBuilder,
} from '@shopify/react-native-skia';
import type { Metre } from '../../../music/beats';
import { isInScale, isTonic, type Key } from '../../../music/scales';
import type { Palette } from '../../../theme/palette';
import type { Lettering } from './lettering';

type RowKind = 'tonic' | 'inScale' | 'outside';

/** All that drawing needs besides the notes, made once rather than each frame. */
export interface Paper {
  paints: ReturnType<typeof makePaints>;
  lettering: Lettering;
  pathBuilder: SkPathBuilder;
  /** One for each pitch. */
  rowKinds: RowKind[];
  metre: Metre;
}

function fill(color: string, opacity = 1) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

function stroke(color: string, width: number, opacity = 1) {
  const paint = fill(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function makePaints(palette: Palette) {
  return {
    scaleRow: fill(palette.card),
    tonicRow: fill(palette.softGreen, 0.6),
    fineLine: fill(palette.line, 0.2),
    beatLine: fill(palette.line, 0.55),
    barLine: fill(palette.line),
    text: fill(palette.text),
    quietText: fill(palette.quiet),
    note: fill(palette.green),
    onNote: fill(palette.onGreen),
    ring: stroke(palette.text, 2.5),
    voice: stroke(palette.coral, 2, 0.6),
  };
}

export function rowKind(pitch: number, key: Key): RowKind {
  if (isTonic(pitch, key)) return 'tonic';
  return isInScale(pitch, key) ? 'inScale' : 'outside';
}
