import { CONCERT_A4_HZ, midiToHz } from '../src/music/pitches';
import { createTunerReader } from '../src/pitch/tunerReader';
import { SAMPLE_RATE } from './hums';
import { chunksOf } from './takes';

/** The fundamental is 15 dB under the second harmonic, as a phone hears a bass. */
export const WEAK_FUNDAMENTAL = [0.178, 1, 0.7, 0.5, 0.3];

const PLAIN_TONE = {
  sampleRate: SAMPLE_RATE,
  /** At its start. */
  rms: 0.1,
  harmonics: [1, 0.5, 0.25, 0.12],
  /** How fast each harmonic dies away, in dB a second. */
  fades: [] as number[],
  /** A real string's overtones run sharp; a guitar's is near 0.0001. */
  stiffness: 0,
};

const { hypot, PI, round, sin, sqrt, SQRT2 } = Math;

/** An instrument's note at an exact, fractional MIDI pitch. */
export function tone(
  pitch: number,
  seconds: number,
  options: Partial<typeof PLAIN_TONE> = {},
): Float32Array {
  const { sampleRate, rms, harmonics, fades, stiffness } = {
    ...PLAIN_TONE,
    ...options,
  };
  const samples = new Float32Array(round(seconds * sampleRate));
  const scale = (rms * SQRT2) / hypot(...harmonics);

  harmonics.forEach((strength, index) => {
    const multiple = index + 1;
    const stretch = sqrt(1 + stiffness * (multiple ** 2 - 1));
    const hz = midiToHz(pitch, CONCERT_A4_HZ) * multiple * stretch;
    if (hz >= sampleRate / 2) return;
    const kept = 10 ** (-(fades[index] ?? 0) / 20 / sampleRate);
    let level = scale * strength;
    for (let i = 0; i < samples.length; i++) {
      samples[i] += level * sin((2 * PI * hz * i) / sampleRate);
      level *= kept;
    }
  });
  return samples;
}

/** Plays sounds into one tuner. Each gives what was shown after every chunk of it. */
export function listeningTuner({
  sampleRate = SAMPLE_RATE,
  a4Hz = CONCERT_A4_HZ,
} = {}) {
  const reader = createTunerReader({ a4Hz });
  const chunkSize = round(sampleRate / 100);

  function hear(samples: Float32Array) {
    return chunksOf(samples, chunkSize).map((chunk, index) => {
      reader.push(chunk, sampleRate);
      const reading = reader.reading();
      return {
        seconds: ((index + 1) * chunkSize) / sampleRate,
        midi: reading && reading.midi,
        /** How far the reading is from a fractional pitch. */
        centsFrom: (pitch: number) =>
          reading
            ? Math.abs(100 * (reading.midi - pitch) + reading.cents)
            : Infinity,
      };
    });
  }

  return { ...reader, hear };
}

export type Shown = ReturnType<ReturnType<typeof listeningTuner>['hear']>;

/** The notes shown one after another; null is the dash. */
export function notesIn(shown: Shown): (number | null)[] {
  return shown
    .map(({ midi }) => midi)
    .filter((midi, index, all) => midi !== all[index - 1]);
}

/** When the reading came within `cents` of a pitch for good; Infinity if never. */
export function settlingSeconds(
  shown: Shown,
  pitch: number,
  cents = 1,
): number {
  const wrong = shown.map(moment => moment.centsFrom(pitch) > cents);
  return shown[wrong.lastIndexOf(true) + 1]?.seconds ?? Infinity;
}
