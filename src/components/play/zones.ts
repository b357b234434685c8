import { range } from '../../music/numbers';
import { C_MAJOR, isInScale } from '../../music/scales';
import { PAD_COUNT } from '../../play/pads';

/** A position on a surface, from 0 at its left or top to 1 at its far side. */
export interface Point {
  x: number;
  y: number;
}

/** Where one key or pad lies. Drawing and touch both read it, so they agree. */
export interface Zone extends Point {
  /** A key's pitch before the octave shift, or a pad's number. */
  place: number;
  width: number;
  height: number;
  /** A black key lies over its neighbours. */
  raised: boolean;
}

const C4 = 60;
const C5 = 72;
const C6 = 84;
const PADS_A_SIDE = 4;

/** As shares of a white key. */
const BLACK_WIDTH = 0.68;
const BLACK_HEIGHT = 0.57;

export function isBlackKey(pitch: number): boolean {
  return !isInScale(pitch, C_MAJOR);
}

function keyRow(pitches: number[], y: number, height: number): Zone[] {
  const whites = pitches.filter(pitch => !isBlackKey(pitch));
  const width = 1 / whites.length;
  return pitches.map(place => {
    const x = whites.filter(white => white < place).length * width;
    if (!isBlackKey(place))
      return { place, x, y, width, height, raised: false };
    return {
      place,
      x: x - (width * BLACK_WIDTH) / 2,
      y,
      width: width * BLACK_WIDTH,
      height: height * BLACK_HEIGHT,
      raised: true,
    };
  });
}

/** Upright, the octaves are stacked so that a white key is a finger wide. */
export const STACKED_KEYS = [
  ...keyRow(range(C4, C5 - 1), 0.5, 0.5),
  ...keyRow(range(C5, C6 - 1), 0, 0.5),
];

export const SIDEWAYS_KEYS = keyRow(range(C4, C6), 0, 1);

export const PADS: Zone[] = range(1, PAD_COUNT).map((place, index) => ({
  place,
  x: (index % PADS_A_SIDE) / PADS_A_SIDE,
  y: Math.floor(index / PADS_A_SIDE) / PADS_A_SIDE,
  width: 1 / PADS_A_SIDE,
  height: 1 / PADS_A_SIDE,
  raised: false,
}));

export function zoneAt(zones: Zone[], { x, y }: Point): Zone | undefined {
  const hits = zones.filter(
    zone =>
      x >= zone.x &&
      x <= zone.x + zone.width &&
      y >= zone.y &&
      y <= zone.y + zone.height,
  );
  return hits.find(zone => zone.raised) ?? hits[0];
}
