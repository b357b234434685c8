import { range } from '../music/numbers';

/** A new sample is made from this many neighbours on either side. */
const REACH = 4;

const sinc = (x: number) => Math.sin(Math.PI * x) / (Math.PI * x);

/** Lanczos's kernel at each neighbour's distance, nearest first. */
const WEIGHTS = range(1, REACH).map(
  n => sinc(n - 0.5) * sinc((n - 0.5) / REACH),
);

/** Under this rate, a high note's period is too few samples to time to a cent. */
const FINE_RATE_HZ = 30000;

type Sink = (samples: Float32Array, sampleRate: number) => void;

/** Passes sound on, doubling a low rate such as a headset's until it is fine enough. */
export function upsampledInto(sink: Sink): Sink {
  let tail = new Float32Array(2 * REACH - 1);
  let nextStage: Sink | undefined;

  return (samples, sampleRate) => {
    if (sampleRate >= FINE_RATE_HZ) return sink(samples, sampleRate);

    const joined = new Float32Array(tail.length + samples.length);
    joined.set(tail);
    joined.set(samples, tail.length);
    tail = joined.slice(samples.length);

    const doubled = new Float32Array(2 * samples.length);
    for (let i = 0; i < samples.length; i++) {
      const left = i + REACH - 1;
      let between = 0;
      for (let away = 0; away < REACH; away++) {
        between +=
          WEIGHTS[away] * (joined[left - away] + joined[left + 1 + away]);
      }
      doubled[2 * i] = joined[left];
      doubled[2 * i + 1] = between;
    }
    nextStage ??= upsampledInto(sink);
    nextStage(doubled, 2 * sampleRate);
  };
}
