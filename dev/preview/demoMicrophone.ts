import type { Microphone } from '../../src/services/microphone';
import { hum, SAMPLE_RATE } from '../../test/hums';

const BEAT_SECONDS = 60 / 96;
const CHUNK_MS = 40;

/** Two bars in A minor after a breath, as pitches and beats. */
// prettier-ignore
const TUNE: [number | null, number][] = [
  [null, 0.5], [57, 1], [60, 0.5], [62, 0.5], [64, 1.5], [62, 0.5], [60, 1], [59, 1], [57, 2], [null, 7.5],
];

/** Hums a generated tune over and over, in real time. */
export function demoMicrophone(): Microphone {
  let timer: number | undefined;

  return {
    hasPermission: () => Promise.resolve(true),
    requestPermission: () => Promise.resolve(true),
    start(listener) {
      const notes = TUNE.map(([pitch, beats]) => ({
        pitch,
        seconds: beats * BEAT_SECONDS,
      }));
      const tune = hum(notes, {
        vibratoCents: 20,
        scoopSemitones: 0.6,
        dipDb: 12,
        noiseRms: 0.0005,
      });
      const startedAt = performance.now();
      let delivered = 0;

      timer = window.setInterval(() => {
        const due = Math.floor(
          ((performance.now() - startedAt) / 1000) * SAMPLE_RATE,
        );
        const chunk = new Float32Array(due - delivered).map(
          (_, index) => tune[(delivered + index) % tune.length],
        );
        delivered = due;
        listener.onSamples(chunk, SAMPLE_RATE);
      }, CHUNK_MS);
      return Promise.resolve();
    },
    stop: () => Promise.resolve(clearInterval(timer)),
  };
}
