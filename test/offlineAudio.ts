import { setTimeout } from 'node:timers/promises';
import { range } from '../src/music/numbers';
import type { Player } from '../src/services/player';
import { createSynthPlayer } from '../src/sound/synthPlayer';

export const SAMPLE_RATE = 48_000;

type Later = (seconds: number, action: () => void) => void;

/**
 * Renders what `perform` plays. `later` runs an action once the audio clock has
 * reached a time, as a finger would. Needs offlineAudioEnvironment.mjs.
 */
export async function renderSound(
  seconds: number,
  perform: (player: Player, later: Later, context: OfflineAudioContext) => void,
): Promise<Float32Array> {
  const length = Math.round(seconds * SAMPLE_RATE);
  const context = new OfflineAudioContext(1, length, SAMPLE_RATE);
  let registered;
  const later: Later = async (atSeconds, action) => {
    // The library gives no signal once it has registered a suspension.
    registered = setTimeout(200);
    await context.suspend(atSeconds);
    action();
    await context.resume();
  };
  perform(
    createSynthPlayer(() => context),
    later,
    context,
  );
  await registered;
  const buffer = await context.startRendering();
  return buffer.getChannelData(0).slice();
}

export function between(samples: Float32Array, from: number, to = Infinity) {
  return samples.subarray(from * SAMPLE_RATE, to * SAMPLE_RATE);
}

export function peak(samples: Float32Array): number {
  return samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
}

export function rms(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

/** The change from each sample to the next, which stresses high frequencies. */
function steps(samples: Float32Array): Float32Array {
  return samples.subarray(1).map((sample, index) => sample - samples[index]);
}

/** Roughly the mean frequency of a sound, in Hz. */
export function brightness(samples: Float32Array): number {
  return ((rms(steps(samples)) / rms(samples)) * SAMPLE_RATE) / (2 * Math.PI);
}

/** The size of the largest break in a wave. A smooth low tone gives nearly 0. */
export function sharpestEdge(samples: Float32Array): number {
  return peak(steps(steps(steps(samples)))) / 2;
}

/** The amplitude of one frequency, under a Hann window. */
export function strengthAt(samples: Float32Array, hz: number): number {
  const { sin, cos, PI } = Math;
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const windowed = sample * sin((PI * index) / samples.length) ** 2;
    const angle = (2 * PI * hz * index) / SAMPLE_RATE;
    real += windowed * cos(angle);
    imaginary += windowed * sin(angle);
  });
  return (4 * Math.hypot(real, imaginary)) / samples.length;
}

/** How far from `hz` the spectrum's peak lies, searched to 20 cents either way. */
export function centsFrom(samples: Float32Array, hz: number): number {
  let best = 0;
  for (const step of [1, 0.05]) {
    const tries = range(-20, 20).map(n => best + n * step);
    const strengths = tries.map(cents =>
      strengthAt(samples, hz * 2 ** (cents / 1200)),
    );
    best = tries[strengths.indexOf(Math.max(...strengths))];
  }
  return best;
}
