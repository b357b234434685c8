import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Lettering } from './lettering';

/** From the middle of a capital letter down to its baseline. */
const BASELINE_DROP = 4.2;

/** `y` is the middle of the label. */
export function drawLabel(
  canvas: SkCanvas,
  { font, signs, labels }: Lettering,
  at: { pitch: number; x: number; y: number },
  paint: SkPaint,
): void {
  'worklet';
  const label = labels[at.pitch];
  const baseline = at.y + BASELINE_DROP;
  canvas.drawText(label.letter, at.x, baseline, paint, font);

  const sign = signs[label.sign];
  if (!sign) return;
  canvas.drawText(label.octave, at.x + label.octaveX, baseline, paint, font);
  canvas.save();
  canvas.translate(at.x + label.signX, baseline);
  canvas.drawPath(sign, paint);
  canvas.restore();
}
