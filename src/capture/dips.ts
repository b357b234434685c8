import type { VoicedReading } from './voice';

/** A new syllable comes in 8 dB over the dip; a held note's tremor stays under that. */
const RISE_RATIO = 2.5;
/** The old one has been fading, so it need only fall 5 dB. */
const FALL_RATIO = 1.8;
/** The voice falls into a dip, and climbs out, within about 190 ms each. */
const DIP_READINGS = 16;

/** A notch is so quick that a frame blurs it, and it may read as only 3.5 dB deep. */
const NOTCH_RATIO = 1.5;
const NOTCH_READINGS = 4;
/** It stands out only in a hum that holds within 1.6 dB for 80 ms on each side. */
const STEADY_RATIO = 1.2;
const STEADY_READINGS = 7;

/** How much clear voice a reading holds. A consonant is loud, but has little. */
export function levelOf({ rms, confidence }: VoicedReading): number {
  return rms * confidence * confidence;
}

/**
 * Whether the level climbs by `ratio` within `reach` readings of `bottom`, never
 * sinking under it. A negative reach looks back.
 */
function climbs(
  levels: number[],
  bottom: number,
  reach: number,
  ratio: number,
) {
  const side = reach > 0 ? 1 : -1;
  const lowest = levels[bottom];
  for (let distance = 1; distance <= side * reach; distance++) {
    const near = levels[bottom + side * distance] ?? 0;
    if (near < lowest) return false;
    if (near >= ratio * lowest) return true;
  }
  return false;
}

function isDip(levels: number[], bottom: number): boolean {
  return (
    climbs(levels, bottom, DIP_READINGS, RISE_RATIO) &&
    climbs(levels, bottom, -DIP_READINGS, FALL_RATIO)
  );
}

function isSteadyAround(loudness: number[], bottom: number): boolean {
  const before = bottom - NOTCH_READINGS + 1;
  const after = bottom + NOTCH_READINGS;
  const sides = [
    ...loudness.slice(
      Math.max(0, before - STEADY_READINGS),
      Math.max(0, before),
    ),
    ...loudness.slice(after, after + STEADY_READINGS),
  ];
  return (
    sides.length === 2 * STEADY_READINGS &&
    Math.max(...sides) < STEADY_RATIO * Math.min(...sides)
  );
}

function isNotch(loudness: number[], bottom: number): boolean {
  return (
    climbs(loudness, bottom, NOTCH_READINGS, NOTCH_RATIO) &&
    climbs(loudness, bottom, -NOTCH_READINGS, NOTCH_RATIO) &&
    isSteadyAround(loudness, bottom)
  );
}

/** The readings at which an unbroken voice sinks and starts afresh. */
export function findDips(phrase: VoicedReading[]): number[] {
  const levels = phrase.map(levelOf);
  const loudness = phrase.map(reading => reading.rms);
  const bottoms = [];
  for (let i = 1; i < phrase.length; i++) {
    if (isDip(levels, i) || isNotch(loudness, i)) bottoms.push(i);
  }
  return bottoms;
}
