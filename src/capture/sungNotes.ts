import type { PitchReading } from '../pitch/pitchTracker';
import { mean, median } from './statistics';
import { fitSteps } from './steps';

const MIN_NOTE_SECONDS = 0.08;
const CHANGE_PRICE = 3;

/** A note before quantising, timed from the take's first sample. */
export interface SungNote {
  onsetSeconds: number;
  offsetSeconds: number;
  /** As measured, so fractional. */
  midi: number;
  rms: number;
  confidence: number;
}

type Voiced = PitchReading & { midi: number };

export function findSungNotes(readings: PitchReading[]): SungNote[] {
  const phrases: Voiced[][] = [[]];
  for (const { midi, ...reading } of readings) {
    if (midi === null) phrases.push([]);
    else phrases[phrases.length - 1].push({ ...reading, midi });
  }
  return phrases
    .filter(phrase => phrase.length > 0)
    .flatMap(phrase =>
      fitSteps(
        phrase.map(({ midi }) => midi),
        phrase.map(() => CHANGE_PRICE),
      ).map((start, index, starts) => phrase.slice(start, starts[index + 1])),
    )
    .map(step => ({
      onsetSeconds: step[0].seconds,
      offsetSeconds: step[step.length - 1].seconds,
      midi: median(step.map(({ midi }) => midi)),
      rms: median(step.map(({ rms }) => rms)),
      confidence: mean(step.map(({ confidence }) => confidence)),
    }))
    .filter(note => note.offsetSeconds - note.onsetSeconds >= MIN_NOTE_SECONDS);
}
