import { beatsToSeconds, SIXTEENTH_BEATS, type TimeSig } from '../music/beats';
import { clamp, range } from '../music/numbers';
import { startPulse } from './pulse';
import { countSixteenths, startCount } from './rhythm';
import { median, slope } from './statistics';

const SLOWEST_BPM = 60;
const FASTEST_BPM = 180;
/** People tap near this tempo, which settles whether notes are eighths or quarters. */
const EASY_BPM = 100;
const EASY_OCTAVES = 0.35;
/** Under this, a tune that moves in eighths is felt in quarters at twice the tempo. */
const PLODDING_BPM = 70;
/** Tempos from slowest to fastest, 7% apart. Each can bend to meet its neighbours. */
const CANDIDATE_BPMS = range(0, 16).map(
  step => SLOWEST_BPM * (FASTEST_BPM / SLOWEST_BPM) ** (step / 16),
);
const CANDIDATE_SPREAD = 0.04;
/** A singer who has just heard the tempo starts closer to it. */
const COUNT_IN_SPREAD = 0.02;
/** So few notes fit almost any grid. */
const FEW_NOTES = 8;
/** A take a hair outside the range is at its edge, not an octave away. */
const FOLD_SLACK = 1.03;

export interface CountIn {
  /** Beat 0, counted from the first sample. */
  endSeconds: number;
  /** In quarter notes. */
  bpm: number;
  timeSig: TimeSig;
}

export interface Timing {
  bpm: number;
  /** For each onset, in sixteenths from beat 0. No two are the same. */
  positions: number[];
}

const sixteenthAt = (bpm: number) => beatsToSeconds(SIXTEENTH_BEATS, bpm);

function medianGap(values: number[]): number {
  return median(values.slice(1).map((value, index) => value - values[index]));
}

function foldedMedianBpm(onsets: number[]): number {
  let bpm = 60 / medianGap(onsets);
  while (bpm > FASTEST_BPM * FOLD_SLACK) bpm /= 2;
  while (bpm < SLOWEST_BPM / FOLD_SLACK) bpm *= 2;
  return bpm;
}

function bestFit(onsets: number[], bpms: number[]): Timing {
  const [first, ...later] = onsets;
  const starts = bpms.flatMap(bpm => {
    const pulse = startPulse(first, sixteenthAt(bpm), CANDIDATE_SPREAD);
    const unease = (Math.log2(bpm / EASY_BPM) / EASY_OCTAVES) ** 2 / 2;
    // The tune may open on any sixteenth of a beat.
    return range(0, 3).map(position => startCount(pulse, position, unease));
  });
  return timingOf(countSixteenths(starts, later), onsets);
}

/** The tempo is the steady one that comes nearest to every onset. */
function timingOf(positions: number[], onsets: number[]): Timing {
  const bpm = (60 * SIXTEENTH_BEATS) / slope(positions, onsets);
  return {
    bpm: clamp(Math.round(bpm), SLOWEST_BPM, FASTEST_BPM),
    positions: positions.map(position => position - positions[0]),
  };
}

/** The tempo whose grid best fits the onsets. The first of them is beat 0. */
export function findTiming(onsets: number[]): Timing {
  if (onsets.length === 1) return { bpm: EASY_BPM, positions: [0] };
  const medianBpm = foldedMedianBpm(onsets);
  if (onsets.length <= FEW_NOTES) return bestFit(onsets, [medianBpm]);

  const { bpm, positions } = bestFit(onsets, [medianBpm, ...CANDIDATE_BPMS]);
  const plods =
    bpm < PLODDING_BPM && medianGap(positions) * SIXTEENTH_BEATS < 1;
  return timingOf(
    plods ? positions.map(position => 2 * position) : positions,
    onsets,
  );
}

/** The count-in gives the tempo and beat 0; the grid still follows the singer's drift. */
export function timingAfter(
  { endSeconds, bpm }: CountIn,
  onsets: number[],
): Timing {
  const [first, ...later] = onsets;
  const wait = (first - endSeconds) / sixteenthAt(bpm);
  // The speaker and the microphone each add a delay, so a little late is on time.
  const position = wait < 1 ? 0 : Math.round(wait);
  const pulse = startPulse(first, sixteenthAt(bpm), COUNT_IN_SPREAD);
  return {
    bpm,
    positions: countSixteenths([startCount(pulse, position)], later),
  };
}
