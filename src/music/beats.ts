/** A stored beat is a quarter note in every metre, as in a DAW. */
export const SIXTEENTH_BEATS = 0.25;

export const MIN_BPM = 30;
export const MAX_BPM = 300;

export const TIME_SIGS = ['2/4', '3/4', '4/4', '6/8'] as const;

export type TimeSig = (typeof TIME_SIGS)[number];

export type Accent = 'strong' | 'medium' | 'weak';

export interface Metre {
  barBeats: number;
  /** What the Metronome's BPM counts: a quarter, or in 6/8 a dotted quarter. */
  pulseBeats: number;
  /** The distance from one click to the next. */
  clickBeats: number;
  /** One for each click of a bar. */
  accents: readonly Accent[];
}

// prettier-ignore
export const METRES: Record<TimeSig, Metre> = {
  '2/4': { barBeats: 2, pulseBeats: 1,   clickBeats: 1,   accents: ['strong', 'weak'] },
  '3/4': { barBeats: 3, pulseBeats: 1,   clickBeats: 1,   accents: ['strong', 'weak', 'weak'] },
  '4/4': { barBeats: 4, pulseBeats: 1,   clickBeats: 1,   accents: ['strong', 'weak', 'weak', 'weak'] },
  '6/8': { barBeats: 3, pulseBeats: 1.5, clickBeats: 0.5, accents: ['strong', 'weak', 'weak', 'medium', 'weak', 'weak'] },
};

/** beatsToSeconds(2, 120) is 1. */
export function beatsToSeconds(beats: number, bpm: number): number {
  return (beats * 60) / bpm;
}

export function secondsToBeats(seconds: number, bpm: number): number {
  return (seconds * bpm) / 60;
}

/** The bar line at or after a beat, and at least one bar in. */
export function barLineAfter(beat: number, timeSig: TimeSig): number {
  const { barBeats } = METRES[timeSig];
  return Math.max(1, Math.ceil(beat / barBeats)) * barBeats;
}
