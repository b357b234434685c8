import { MAX_BPM, MIN_BPM } from '../music/beats';
import { clamp } from '../music/numbers';

const AVERAGED_INTERVALS = 4;
const RESET_PAUSE_MS = 2000;

/** Gives a function that takes each tap's time and answers with the tempo. */
export function createTapTempo() {
  let taps: number[] = [];

  /** The first tap of a run has no interval yet, and gives null. */
  return function tap(atMs: number): number | null {
    const pauseMs = atMs - (taps.at(-1) ?? -Infinity);
    if (pauseMs > RESET_PAUSE_MS) {
      taps = [atMs];
      return null;
    }
    taps = [...taps.slice(-AVERAGED_INTERVALS), atMs];
    const meanIntervalMs = (atMs - taps[0]) / (taps.length - 1);
    return clamp(Math.round(60_000 / meanIntervalMs), MIN_BPM, MAX_BPM);
  };
}
