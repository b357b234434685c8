import { sum } from './statistics';
import type { SungNote } from './sungNotes';

/** Singers sag more than they rise, so nearly halfway sharp is taken as flat. */
const SHARPEST_SEMITONES = 0.47;

/**
 * How far the singer is from concert pitch throughout, in semitones. The mean is
 * taken round a circle, where 0.45 sharp and 0.45 flat are neighbours.
 */
export function tuningOffset(sung: SungNote[]): number {
  const pull = (axis: (angle: number) => number) =>
    sum(
      sung.map(
        note =>
          (note.offsetSeconds - note.onsetSeconds) *
          axis(2 * Math.PI * note.midi),
      ),
    );
  const offset = Math.atan2(pull(Math.sin), pull(Math.cos)) / (2 * Math.PI);
  return offset > SHARPEST_SEMITONES ? offset - 1 : offset;
}
