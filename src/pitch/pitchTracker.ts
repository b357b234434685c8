import { hzToMidi } from '../music/pitches';
import { createBandPass } from './bandPass';
import { createPeriodFinder, power, searchStep } from './period';

/** Anything quieter is the room and the microphone's own hiss. */
export const SILENCE_RMS = 0.001;

/** The time from one reading of a voice to the next. */
export const HOP_SECONDS = 512 / 44100;

export interface PitchReading {
  /** The middle of the frame, counted from the first sample. */
  seconds: number;
  /** Fractional; null for silence and for sound with no clear pitch. */
  midi: number | null;
  rms: number;
  /** From 0 for noise to 1 for a sound that repeats exactly. */
  confidence: number;
}

const VOICE = {
  /** 2048 samples at 44.1 kHz, and as long at any other rate. */
  windowSeconds: 2048 / 44100,
  hopSeconds: HOP_SECONDS,
  /** From under a bass's E2 to over a whistled C7. A window must hold two periods. */
  minHz: 70,
  maxHz: 2300,
  /** Breath and consonants fall under this; a voice in a noisy room stays over it. */
  minConfidence: 0.8,
  /** Overtones above this blur the period more than they mark it. */
  overtonesHz: 1200,
  /** Small enough to find a low voice's fundamental 16 dB under its octave. */
  octaveMargin: 0.01,
  silenceRms: SILENCE_RMS,
};

export type PitchTrackerOptions = { a4Hz: number } & Partial<typeof VOICE>;

function trackAtRate(
  options: Required<PitchTrackerOptions>,
  sampleRate: number,
  startSeconds: number,
) {
  const { a4Hz, minHz, minConfidence } = options;
  const size = Math.round(options.windowSeconds * sampleRate);
  const hop = Math.round(options.hopSeconds * sampleRate);
  const bandPass = createBandPass(minHz, options.overtonesHz, sampleRate);
  const findPeriod = createPeriodFinder(options, sampleRate);
  const raw = new Float32Array(size);
  const filtered = new Float32Array(size);
  // Loudness comes from the middle half, so a short dip between notes shows.
  const middle = raw.subarray(size / 4, (3 * size) / 4);
  let filled = 0;
  let firstNew = 0;
  let frameStart = 0;

  const secondsAt = (index: number) =>
    startSeconds + (frameStart + index) / sampleRate;

  function readFrame(): PitchReading {
    filtered.set(raw.subarray(firstNew), firstNew);
    bandPass(filtered.subarray(firstNew));
    const rms = Math.sqrt(power(middle, searchStep(sampleRate))) || 0;
    const period = rms >= options.silenceRms ? findPeriod(filtered) : null;
    const confidence = period ? 1 - period.aperiodicity : 0;
    const midi =
      period && confidence >= minConfidence
        ? hzToMidi(sampleRate / period.lag, a4Hz)
        : null;
    return { seconds: secondsAt(size / 2), midi, rms, confidence };
  }

  function slideFrame() {
    raw.copyWithin(0, hop);
    filtered.copyWithin(0, hop);
    frameStart += hop;
    filled = firstNew = size - hop;
  }

  function push(samples: Float32Array): PitchReading[] {
    const readings = [];
    for (let taken = 0; taken < samples.length;) {
      const part = samples.subarray(taken, taken + size - filled);
      raw.set(part, filled);
      filled += part.length;
      taken += part.length;
      if (filled === size) {
        readings.push(readFrame());
        slideFrame();
      }
    }
    return readings;
  }

  return { sampleRate, push, heardSeconds: () => secondsAt(filled) };
}

/**
 * Turns samples into one reading a hop, keeping only a window of audio. The
 * options default to a voice's; a hop is no longer than the window.
 */
export function createPitchTracker(options: PitchTrackerOptions) {
  let track: ReturnType<typeof trackAtRate> | undefined;

  return {
    /** Returns the readings that these samples complete. */
    push(samples: Float32Array, sampleRate: number): PitchReading[] {
      // The rate can change midway, as when a headset connects.
      if (track?.sampleRate !== sampleRate) {
        const seconds = track?.heardSeconds() ?? 0;
        track = trackAtRate({ ...VOICE, ...options }, sampleRate, seconds);
      }
      return track.push(samples);
    },
  };
}
