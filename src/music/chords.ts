import { modulo } from './numbers';
import { SCALES, type ScaleId } from './scales';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const MINOR_THIRD = 3;

/** Semitones above the root, and the signs after a chord's name and numeral. */
// prettier-ignore
const TRIADS = [
  { quality: 'major',      third: 4, fifth: 7, nameSign: '',  numeralSign: '' },
  { quality: 'minor',      third: 3, fifth: 7, nameSign: 'm', numeralSign: '' },
  { quality: 'diminished', third: 3, fifth: 6, nameSign: '°', numeralSign: '°' },
  { quality: 'augmented',  third: 4, fifth: 8, nameSign: '+', numeralSign: '+' },
] as const;

export type Triad = (typeof TRIADS)[number];

/** Nine steps up C major from 48 is 64, the E of the next octave. */
export function climbScale(
  tonic: number,
  scaleId: ScaleId,
  steps: number,
): number {
  const { intervals } = SCALES[scaleId];
  const octaves = Math.floor(steps / intervals.length);
  return tonic + 12 * octaves + intervals[modulo(steps, intervals.length)];
}

/** The note so many steps up the scale, with those two and four steps above it. */
export function stackChord(
  tonic: number,
  scaleId: ScaleId,
  steps: number,
): number[] {
  return [0, 2, 4].map(above => climbScale(tonic, scaleId, steps + above));
}

/** Pentatonic and blues scales also give stacks that are no common triad. */
export function triadOf([root, third, fifth]: number[]): Triad | undefined {
  return TRIADS.find(
    triad => triad.third === third - root && triad.fifth === fifth - root,
  );
}

/** The diminished triad one step up a seven-note scale is "ii°". */
export function romanNumeral(steps: number, triad: Triad): string {
  const numeral = NUMERALS[steps % NUMERALS.length] + triad.numeralSign;
  return triad.third === MINOR_THIRD ? numeral.toLowerCase() : numeral;
}
