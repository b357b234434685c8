import { climbScale, romanNumeral, stackChord, triadOf } from '../music/chords';
import { SCALES, type Key } from '../music/scales';

/** Pads are numbered from 1 at the top left, in reading order. */
export const PAD_COUNT = 16;

/** Pad 1 is the tonic at or above C3. */
const LOWEST_TONIC = 48;
const DIATONIC_STEPS = 7;

/** What a pad plays, before the octave shift. */
export function padPitches(
  pad: number,
  key: Key,
  chordMode: boolean,
): number[] {
  const tonic = LOWEST_TONIC + key.keyRoot;
  return chordMode
    ? stackChord(tonic, key.scaleId, pad - 1)
    : [climbScale(tonic, key.scaleId, pad - 1)];
}

/** A pad's place in the scale: "2", or "ii" for a chord of a seven-note scale. */
export function padDegree(pad: number, key: Key, chordMode: boolean): string {
  const stepCount = SCALES[key.scaleId].intervals.length;
  const steps = (pad - 1) % stepCount;
  const triad = chordMode && triadOf(padPitches(pad, key, chordMode));
  return triad && stepCount === DIATONIC_STEPS
    ? romanNumeral(steps, triad)
    : String(steps + 1);
}
