import { pitchClass } from './pitches';

export interface Scale {
  /** Semitones above the tonic. */
  intervals: readonly number[];
  /** Sharps added to the major key signature on the same tonic; negative is flats. */
  fifthsOffset: number;
  pro: boolean;
}

export const SCALE_IDS = [
  'major',
  'minor',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'locrian',
  'harmonicMinor',
  'melodicMinor',
  'majorPentatonic',
  'minorPentatonic',
  'blues',
] as const;

export type ScaleId = (typeof SCALE_IDS)[number];

// prettier-ignore
export const SCALES: Record<ScaleId, Scale> = {
  major:           { intervals: [0, 2, 4, 5, 7, 9, 11], fifthsOffset:  0, pro: false },
  minor:           { intervals: [0, 2, 3, 5, 7, 8, 10], fifthsOffset: -3, pro: false },
  dorian:          { intervals: [0, 2, 3, 5, 7, 9, 10], fifthsOffset: -2, pro: true },
  phrygian:        { intervals: [0, 1, 3, 5, 7, 8, 10], fifthsOffset: -4, pro: true },
  lydian:          { intervals: [0, 2, 4, 6, 7, 9, 11], fifthsOffset:  1, pro: true },
  mixolydian:      { intervals: [0, 2, 4, 5, 7, 9, 10], fifthsOffset: -1, pro: true },
  locrian:         { intervals: [0, 1, 3, 5, 6, 8, 10], fifthsOffset: -5, pro: true },
  harmonicMinor:   { intervals: [0, 2, 3, 5, 7, 8, 11], fifthsOffset: -3, pro: true },
  melodicMinor:    { intervals: [0, 2, 3, 5, 7, 9, 11], fifthsOffset: -3, pro: true },
  majorPentatonic: { intervals: [0, 2, 4, 7, 9],        fifthsOffset:  0, pro: true },
  minorPentatonic: { intervals: [0, 3, 5, 7, 10],       fifthsOffset: -3, pro: true },
  blues:           { intervals: [0, 3, 5, 6, 7, 10],    fifthsOffset: -3, pro: true },
};

export interface Key {
  /** The tonic's pitch class. */
  keyRoot: number;
  scaleId: ScaleId;
}

export const C_MAJOR: Key = { keyRoot: 0, scaleId: 'major' };

export function isInScale(pitch: number, key: Key): boolean {
  return SCALES[key.scaleId].intervals.includes(
    pitchClass(pitch - key.keyRoot),
  );
}

export function isTonic(pitch: number, key: Key): boolean {
  return pitchClass(pitch) === key.keyRoot;
}
