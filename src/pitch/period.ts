/**
 * Finds a frame's period with YIN's difference function (de Cheveigné and
 * Kawahara, 2002): a sound differs least from itself one period later.
 *
 * Comparing every sample at every lag is too slow without a JIT. So we glance
 * at the lags through a few samples, and look closely only where that dips.
 */

/** Lags are tried this finely, which leaves five to a period of C7. */
const SEARCH_RATE_HZ = 11025;
/** Enough pairs of samples to show where a dip may be, though not its depth. */
const GLANCE_PAIRS = 24;
/** A glance under this share of the mean so far earns a close look. */
const PROMISING_SHARE = 0.6;
/** A longer period must fit this much better to win, as its multiples all fit. */
const CLEARLY_BETTER_RATIO = 0.5;
/** An overtone loud enough to pass for the pitch is among the first few. */
const HIGHEST_OVERTONE = 8;
/** A dip shallower than this may be chance, so it does not shorten the search. */
const CHANCE_APERIODICITY = 0.5;
/** A period under this share of the frame is timed over several cycles, for precision. */
const PRECISE_SHARE = 1 / 24;

export interface Period {
  /** Fractional, in samples. */
  lag: number;
  /** 0 when the sound repeats exactly, and about 1 for noise. */
  aperiodicity: number;
}

/** The mean squared difference between samples `lag` apart. */
function difference(frame: Float32Array, lag: number, stride: number): number {
  const end = frame.length - lag;
  let sum = 0;
  for (let i = 0; i < end; i += stride) {
    const change = frame[i] - frame[i + lag];
    sum += change * change;
  }
  return (sum * stride) / end;
}

/** The mean square about the mean, so that a steady offset counts for nothing. */
export function power(samples: Float32Array, stride: number): number {
  const end = samples.length;
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < end; i += stride) {
    const sample = samples[i];
    sum += sample;
    squares += sample * sample;
  }
  const count = Math.ceil(end / stride);
  return Math.max(0, squares / count - (sum / count) ** 2);
}

export function searchStep(sampleRate: number): number {
  return Math.max(1, Math.round(sampleRate / SEARCH_RATE_HZ));
}

/** Walks downhill from a lag, then finds the bottom between samples on a parabola. */
function bottomNear(frame: Float32Array, start: number, stride: number) {
  let lag = start;
  let before = difference(frame, lag - 1, stride);
  let here = difference(frame, lag, stride);
  let after = difference(frame, lag + 1, stride);
  while (before < here || after < here) {
    if (lag <= 2 || Math.abs(lag - start) > 2 * stride) return null;
    if (before < after) {
      lag -= 1;
      after = here;
      here = before;
      before = difference(frame, lag - 1, stride);
    } else {
      lag += 1;
      before = here;
      here = after;
      after = difference(frame, lag + 1, stride);
    }
  }
  const shift = (before - after) / (2 * (before - 2 * here + after)) || 0;
  const depth = Math.max(0, here - ((before - after) * shift) / 4);
  return { lag: lag + shift, depth };
}

interface Search {
  minHz: number;
  maxHz: number;
  /** A longer period must also be this much less aperiodic to win. */
  octaveMargin: number;
}

export function createPeriodFinder(
  { minHz, maxHz, octaveMargin }: Search,
  sampleRate: number,
) {
  const step = searchStep(sampleRate);
  const closeStride = 2 * step;
  const minLag = sampleRate / maxHz;
  const maxLag = sampleRate / minHz;

  function search(frame: Float32Array): Period | null {
    const unrelated = 2 * power(frame, closeStride);
    const glanceStride = Math.ceil((frame.length - maxLag / 2) / GLANCE_PAIRS);
    let best: Period | null = null;
    let toBeat = 1;
    let lastLag = maxLag;
    let before = 0;
    let here = difference(frame, step, glanceStride);
    let total = 0;

    for (let lag = step; lag <= lastLag + step && toBeat > 0; lag += step) {
      const after = difference(frame, lag + step, glanceStride);
      total += here;
      const isDip = here < before && here <= after;
      if (isDip && here < (PROMISING_SHARE * total * step) / lag) {
        const dip = bottomNear(frame, lag, closeStride);
        if (dip && dip.depth / unrelated < toBeat) {
          best = { lag: dip.lag, aperiodicity: dip.depth / unrelated };
          toBeat = best.aperiodicity * CLEARLY_BETTER_RATIO - octaveMargin;
          if (best.aperiodicity < CHANCE_APERIODICITY) {
            lastLag = Math.min(maxLag, HIGHEST_OVERTONE * best.lag);
          }
        }
      }
      before = here;
      here = after;
    }
    return best;
  }

  function sharpen(frame: Float32Array, period: Period): Period {
    const cycles = Math.ceil((PRECISE_SHARE * frame.length) / period.lag);
    if (cycles === 1) return period;
    const dip = bottomNear(frame, Math.round(cycles * period.lag), step);
    return dip ? { ...period, lag: dip.lag / cycles } : period;
  }

  return (frame: Float32Array): Period | null => {
    const period = search(frame);
    return period && period.lag >= minLag ? sharpen(frame, period) : null;
  };
}
