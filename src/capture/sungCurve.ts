import type { CurveStroke, Note } from '../ideas/idea';
import type { SungNote } from './sungNotes';
import type { VoicedReading } from './voice';

/** About 29 points a second still draw a vibrato. */
const READINGS_PER_POINT = 3;
/** The line carries on over a shorter gap, such as the dip between two syllables. */
const BREAK_SECONDS = 0.06;

const toHundredths = (value: number) => Math.round(value * 100) / 100;

/** The voice's pitch, with each note's stretch of it laid under that note on the grid. */
export function sungCurve(
  voice: VoicedReading[],
  sung: SungNote[],
  notes: Note[],
  offsetSemitones: number,
): CurveStroke[] {
  const strokes: CurveStroke[] = [];
  let next = 0;

  sung.forEach(({ onsetSeconds, offsetSeconds }, index) => {
    const previousEnd = sung[index - 1]?.offsetSeconds ?? -Infinity;
    if (onsetSeconds - previousEnd > BREAK_SECONDS) strokes.push([]);
    const stroke = strokes[strokes.length - 1];
    const { startBeat, lengthBeats } = notes[index];
    const beatsPerSecond = lengthBeats / (offsetSeconds - onsetSeconds);

    while (next < voice.length && voice[next].seconds < offsetSeconds) {
      const { seconds, midi } = voice[next];
      if (seconds >= onsetSeconds) {
        const beat = startBeat + (seconds - onsetSeconds) * beatsPerSecond;
        stroke.push([toHundredths(beat), toHundredths(midi - offsetSemitones)]);
      }
      next += READINGS_PER_POINT;
    }
  });
  return strokes.filter(stroke => stroke.length > 1);
}
