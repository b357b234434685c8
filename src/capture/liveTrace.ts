import type { PitchReading } from '../pitch/pitchTracker';

export const TRACE_SECONDS = 4;

/** About one point for every two pixels of the trace. */
const POINT_SPACING_SECONDS = 0.02;
/** A longer silence lifts the pen. */
const GAP_SECONDS = 0.08;
/** Wide enough to hold ordinary vibrato. */
const HELD_SEMITONES = 0.7;
const HELD_SECONDS = 0.12;

export interface TracePoint {
  seconds: number;
  midi: number;
  startsStroke: boolean;
}

/** A stretch in which the voice stayed near one pitch. */
export interface Hold {
  fromSeconds: number;
  toSeconds: number;
  midi: number;
}

export interface LiveTrace {
  nowSeconds: number;
  points: TracePoint[];
  holds: Hold[];
}

export const EMPTY_TRACE: LiveTrace = { nowSeconds: 0, points: [], holds: [] };

/** The last few seconds of a take, for drawing only: the notes come from the whole take. */
export function createLiveTrace() {
  let nowSeconds = 0;
  let points: TracePoint[] = [];
  let stretches: (Hold & { count: number })[] = [];

  function addPoint(seconds: number, midi: number) {
    const sinceLast = seconds - (points.at(-1)?.seconds ?? -Infinity);
    if (sinceLast < POINT_SPACING_SECONDS) return;
    const startsStroke = sinceLast > GAP_SECONDS;
    points.push({ seconds, midi, startsStroke });

    const stretch = stretches.at(-1);
    if (
      stretch &&
      !startsStroke &&
      Math.abs(midi - stretch.midi) <= HELD_SEMITONES
    ) {
      stretch.count += 1;
      stretch.midi += (midi - stretch.midi) / stretch.count;
      stretch.toSeconds = seconds;
    } else {
      stretches.push({
        fromSeconds: seconds,
        toSeconds: seconds,
        midi,
        count: 1,
      });
    }
  }

  return function extend(readings: PitchReading[]): LiveTrace {
    nowSeconds = readings.at(-1)?.seconds ?? nowSeconds;
    const oldestSeconds = nowSeconds - TRACE_SECONDS;
    points = points.filter(point => point.seconds >= oldestSeconds);
    stretches = stretches.filter(stretch => stretch.toSeconds >= oldestSeconds);

    for (const { seconds, midi } of readings) {
      if (midi !== null) addPoint(seconds, midi);
    }

    const holds = stretches
      .filter(
        stretch => stretch.toSeconds - stretch.fromSeconds >= HELD_SECONDS,
      )
      .map(({ fromSeconds, toSeconds, midi }) => ({
        fromSeconds,
        toSeconds,
        midi,
      }));
    return { nowSeconds, points, holds };
  };
}
