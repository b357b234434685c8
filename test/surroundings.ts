/** What a room, a street or a poor microphone does to a sound. */
import { hiss, SAMPLE_RATE } from './hums';
import { seededRandom } from './random';

const { max, min, PI, round, sin, sqrt } = Math;

export function rmsOf(samples: Float32Array): number {
  return sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);
}

export function amplified(samples: Float32Array, db: number): Float32Array {
  const gain = 10 ** (db / 20);
  return samples.map(sample => sample * gain);
}

function atRms(samples: Float32Array, rms: number): Float32Array {
  const gain = rms / rmsOf(samples);
  return samples.map(sample => sample * gain);
}

/** Both at once, for as long as the first lasts. */
export function mixed(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, index) => sample + (second[index] ?? 0));
}

export function clipped(samples: Float32Array): Float32Array {
  return samples.map(sample => max(-1, min(1, sample)));
}

/** Traffic: a rumble that falls away above 100 Hz, with some hiss. */
export function streetNoise(seconds: number, rms: number): Float32Array {
  const pull = (2 * PI * 100) / SAMPLE_RATE;
  let rumble = 0;
  const noise = hiss(seconds, 1).map(sample => {
    rumble += pull * (sample - rumble);
    return rumble + 0.02 * sample;
  });
  return atRms(noise, rms);
}

/** A transformer's buzz, strongest at twice the mains frequency. */
export function mainsHum(seconds: number, rms: number, hz: number) {
  const buzz = hiss(seconds, 0.02).map((noise, index) => {
    const angle = (2 * PI * hz * index) / SAMPLE_RATE;
    return noise + 0.2 * sin(angle) + sin(2 * angle) + 0.2 * sin(4 * angle);
  });
  return atRms(buzz, rms);
}

/** The sound with noise `snrDb` under its own level. */
export function withNoise(
  samples: Float32Array,
  noise: (seconds: number, rms: number) => Float32Array,
  snrDb: number,
): Float32Array {
  const rms = rmsOf(samples) * 10 ** (-snrDb / 20);
  return mixed(samples, noise(samples.length / SAMPLE_RATE, rms));
}

/** Echoes that fall 60 dB in 0.4 s, together 6 dB under the direct sound. */
export function inSmallRoom(samples: Float32Array): Float32Array {
  const DECAY_SECONDS = 0.4;
  const random = seededRandom(7);
  const echoes = Array.from({ length: 120 }, () => {
    const seconds = random.between(0.004, DECAY_SECONDS * 0.75);
    const gain = random.pick([-1, 1]) * 10 ** ((-3 * seconds) / DECAY_SECONDS);
    return { delay: round(seconds * SAMPLE_RATE), gain };
  });
  const scale = 0.5 / Math.hypot(...echoes.map(echo => echo.gain));
  const heard = samples.slice();
  for (const { delay, gain } of echoes) {
    for (let i = delay; i < heard.length; i++) {
      heard[i] += scale * gain * samples[i - delay];
    }
  }
  return heard;
}
