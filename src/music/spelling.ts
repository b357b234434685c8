/**
 * Note names come from the line of fifths, … B♭ F C G D A E B F♯ …, where C is
 * at 0. Places twelve apart sound the same, so spelling is choosing a place.
 */
import { clamp, modulo } from './numbers';
import { isInScale, SCALES, type Key } from './scales';

const LETTERS_BY_FIFTHS = ['F', 'C', 'G', 'D', 'A', 'E', 'B'] as const;
const G_FLAT_PLACE = -6;
const F_PLACE = -1;

export type Letter = (typeof LETTERS_BY_FIFTHS)[number];

export interface Spelling {
  letter: Letter;
  accidental: '♭' | '' | '♯';
  /** C4 is MIDI 60. */
  octave: number;
}

/** Of the twelve places from `lowestPlace` up, the one that sounds as `pitch`. */
function placeOf(pitch: number, lowestPlace: number): number {
  return lowestPlace + modulo(7 * pitch - lowestPlace, 12);
}

function sharpsAt(place: number): number {
  return Math.floor((place - F_PLACE) / 7);
}

/** Sharps, or flats if negative, from −5 to 6: F major is −1 and E minor 1. */
export function keySignature({ keyRoot, scaleId }: Key): number {
  const { fifthsOffset } = SCALES[scaleId];
  return placeOf(keyRoot, -5 - fifthsOffset) + fifthsOffset;
}

function placeByDegree(pitch: number, key: Key): number {
  const { fifthsOffset } = SCALES[key.scaleId];
  const tonicPlace = keySignature(key) - fifthsOffset;
  // The tritone is a raised fourth in Lydian and a lowered fifth elsewhere.
  return placeOf(pitch, tonicPlace - (fifthsOffset > 0 ? 5 : 6));
}

/** The everyday name nearest the key: never E♯, C♭ or a double sign. */
function plainPlace(pitch: number, key: Key): number {
  return placeOf(pitch, clamp(keySignature(key) - 3, G_FLAT_PLACE, F_PLACE));
}

function placeInKey(pitch: number, key: Key): number {
  const byDegree = placeByDegree(pitch, key);
  const readable = isInScale(pitch, key) && Math.abs(sharpsAt(byDegree)) <= 1;
  return readable ? byDegree : plainPlace(pitch, key);
}

/** 70 is B♭4 in F major. With no key, black keys are sharps, as on a tuner. */
export function spell(pitch: number, key?: Key): Spelling {
  const place = key ? placeInKey(pitch, key) : placeOf(pitch, F_PLACE);
  const sharps = sharpsAt(place);
  return {
    letter: LETTERS_BY_FIFTHS[modulo(place - F_PLACE, 7)],
    accidental: (['♭', '', '♯'] as const)[sharps + 1],
    octave: Math.floor((pitch - sharps) / 12) - 1,
  };
}
