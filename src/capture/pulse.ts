/**
 * Follows a singer's beat through its drift, as a Kalman filter: each onset
 * corrects both where the grid is and how fast it runs.
 */

/** How far an untrained singer's onsets scatter around the beat. */
const JITTER_SECONDS = 0.027;
/** The singer's own scatter replaces that over about this many notes. */
const LEARNING_NOTES = 8;
/** Onsets are never surer than this, as they are read once a hop. */
const LEAST_JITTER_SECONDS = 0.012;
/** In one second, the tempo may wander by this share, and the grid slip this far. */
const TEMPO_WANDER = 0.012;
const SLIP_SECONDS = 0.01;

export interface Pulse {
  /** When the latest note's grid line fell. */
  seconds: number;
  sixteenthSeconds: number;
  /** How unsure the two are: their variances, and their covariance. */
  timeDoubt: number;
  speedDoubt: number;
  sharedDoubt: number;
  /** The variance of this singer's onsets. */
  scatter: number;
}

/** `spread` is the share by which the tempo may be wrong. */
export function startPulse(
  seconds: number,
  sixteenthSeconds: number,
  spread: number,
): Pulse {
  return {
    seconds,
    sixteenthSeconds,
    timeDoubt: JITTER_SECONDS ** 2,
    speedDoubt: (spread * sixteenthSeconds) ** 2,
    sharedDoubt: 0,
    scatter: JITTER_SECONDS ** 2,
  };
}

/**
 * The pulse once an onset is taken to be `sixteenths` after the last one, and
 * how surprising that is, as a negative log likelihood.
 */
export function followPulse(
  pulse: Pulse,
  sixteenths: number,
  onsetSeconds: number,
) {
  const elapsed = sixteenths * pulse.sixteenthSeconds;
  const speedDoubt =
    pulse.speedDoubt + elapsed * (TEMPO_WANDER * pulse.sixteenthSeconds) ** 2;
  const sharedDoubt = pulse.sharedDoubt + sixteenths * speedDoubt;
  const timeDoubt =
    pulse.timeDoubt +
    sixteenths * (pulse.sharedDoubt + sharedDoubt) +
    elapsed * SLIP_SECONDS ** 2;

  const late = onsetSeconds - pulse.seconds - elapsed;
  const variance = timeDoubt + pulse.scatter;
  const timeGain = timeDoubt / variance;
  const speedGain = sharedDoubt / variance;
  const scatterNow = Math.max(
    LEAST_JITTER_SECONDS ** 2,
    late ** 2 * (1 - timeGain),
  );
  return {
    surprise: (late ** 2 / variance + Math.log(variance)) / 2,
    pulse: {
      seconds: pulse.seconds + elapsed + timeGain * late,
      sixteenthSeconds: pulse.sixteenthSeconds + speedGain * late,
      timeDoubt: timeDoubt * (1 - timeGain),
      speedDoubt: speedDoubt - speedGain * sharedDoubt,
      sharedDoubt: sharedDoubt * (1 - timeGain),
      scatter: pulse.scatter + (scatterNow - pulse.scatter) / LEARNING_NOTES,
    },
  };
}
