import { CONCERT_A4_HZ, hzToMidi, midiToHz } from '../music/pitches';
import { createPitchTracker } from './pitchTracker';
import { createTunerFollower } from './tunerFollower';
import { upsampledInto } from './tunerUpsampler';

export const IN_TUNE_CENTS = 5;

/** A name is kept a little past halfway, so a pitch between two notes shows one. */
const KEEP_NAME_SEMITONES = 0.55;

const INSTRUMENTS = {
  a4Hz: CONCERT_A4_HZ,
  /** Wider than a voice's, with which a real instrument can slip to a wrong note. */
  octaveMargin: 0.02,
  /** Three periods of a five-string bass's B0. */
  windowSeconds: 0.1,
  hopSeconds: 0.025,
  /** A piano's whole range, and a little more. */
  minHz: 26,
  maxHz: 4400,
  /** Any lower, and high notes sink into rumble; any higher, and hiss shakes low ones. */
  overtonesHz: 1600,
};

export interface TunerReading {
  /** The nearest note, a whole number. */
  midi: number;
  /** How far above that note the sound is; negative when below. */
  cents: number;
  hz: number;
}

export type Verdict = 'flat' | 'inTune' | 'sharp';

/** Judged on whole cents, so the word never disagrees with the number shown. */
export function verdictOn(cents: number): Verdict {
  if (Math.abs(Math.round(cents)) <= IN_TUNE_CENTS) return 'inTune';
  return cents < 0 ? 'flat' : 'sharp';
}

/** Turns samples into what the Tuner shows. */
export function createTunerReader({ a4Hz }: { a4Hz: number }) {
  const tracker = createPitchTracker(INSTRUMENTS);
  const follower = createTunerFollower();
  let reading: TunerReading | null = null;

  function nameThePitch(): TunerReading | null {
    const concertPitch = follower.pitch();
    if (concertPitch === null) return null;
    const hz = midiToHz(concertPitch, CONCERT_A4_HZ);
    const pitch = hzToMidi(hz, a4Hz);
    const midi =
      reading && Math.abs(pitch - reading.midi) < KEEP_NAME_SEMITONES
        ? reading.midi
        : Math.round(pitch);
    return { midi, cents: 100 * (pitch - midi), hz };
  }

  return {
    /** Null for silence and for sound with no clear pitch. */
    reading: () => reading,

    push: upsampledInto((samples, sampleRate) => {
      for (const frame of tracker.push(samples, sampleRate)) {
        follower.follow(frame);
        reading = nameThePitch();
      }
    }),

    setReference(newA4Hz: number): void {
      a4Hz = newA4Hz;
      reading = nameThePitch();
    },
  };
}
