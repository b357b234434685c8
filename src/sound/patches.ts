import { range } from '../music/numbers';
import type { SoundId } from '../music/sounds';

/**
 * One waveform under one envelope. Bright layers fade sooner and answer more to
 * velocity than dark ones, which is what makes a timbre move.
 */
export interface Layer {
  /** The strength of each harmonic, from the fundamental up. */
  harmonics: readonly number[];
  /** Only layers without the fundamental are detuned, so the pitch stays true. */
  detuneCents?: number;
  /** The peak at full velocity, where 1 is full scale. */
  level: number;
  /** The level is multiplied by this for each octave above middle C. */
  levelPerOctave?: number;
  /** The level follows velocity raised to this power. */
  velocityPower: number;
  attackSeconds: number;
  /** The time constant of the fall from the peak. */
  decaySeconds: number;
  /** The share of the peak that lasts while the key is held. */
  sustain?: number;
}

export interface Patch {
  layers: readonly Layer[];
  /** The time constant of the fade once the key is let go. */
  releaseSeconds: number;
  /** Decay times are multiplied by this for each octave above middle C. */
  decayPerOctave: number;
}

/** A sawtooth through a low-pass filter that halves harmonic `corner`. */
function sawtooth(corner: number): number[] {
  return range(1, 40).map(n => 1 / n / (1 + (n / corner) ** 2));
}

function overtonesOf(harmonics: number[]): number[] {
  return [0, ...harmonics.slice(1)];
}

const piano: Patch = {
  releaseSeconds: 0.06,
  decayPerOctave: 0.6,
  layers: [
    // The long, mellow aftersound, which is nearly all of a treble note.
    {
      harmonics: [1, 0.32, 0.07, 0.05, 0.02],
      level: 0.17,
      velocityPower: 1.1,
      attackSeconds: 0.004,
      decaySeconds: 1.6,
    },
    // The prompt sound. A hammer an eighth along the string mutes harmonic 8.
    {
      harmonics: [0.6, 1, 0.5, 0.45, 0.28, 0.18, 0.14, 0.02, 0.08, 0.06, 0.04],
      level: 0.2,
      levelPerOctave: 0.5,
      velocityPower: 1.9,
      attackSeconds: 0.004,
      decaySeconds: 0.55,
    },
    // The strike. A stiff string's upper partials run sharp.
    {
      harmonics: [0, 0, 0, 0.5, 0.9, 1, 0.7, 0.2, 0.6, 0.6, 0.45, 0.3, 0.2],
      detuneCents: 14,
      level: 0.09,
      levelPerOctave: 0.4,
      velocityPower: 2.6,
      attackSeconds: 0.003,
      decaySeconds: 0.14,
    },
  ],
};

const ePiano: Patch = {
  releaseSeconds: 0.05,
  decayPerOctave: 0.75,
  layers: [
    // The tine, nearly a sine.
    {
      harmonics: [1, 0.08, 0.04],
      level: 0.17,
      velocityPower: 1.1,
      attackSeconds: 0.005,
      decaySeconds: 2,
    },
    // The bark of the pickup under a hard touch.
    {
      harmonics: [0, 1, 0.7, 0.25, 0.14, 0.05],
      level: 0.13,
      levelPerOctave: 0.6,
      velocityPower: 3,
      attackSeconds: 0.006,
      decaySeconds: 0.45,
    },
    // The bell, near seven times the fundamental.
    {
      harmonics: [1, 0.45],
      detuneCents: 3372,
      level: 0.06,
      levelPerOctave: 0.7,
      velocityPower: 1.8,
      attackSeconds: 0.003,
      decaySeconds: 0.18,
    },
  ],
};

const synthLead: Patch = {
  releaseSeconds: 0.03,
  decayPerOctave: 1,
  layers: [
    // A hollow, nearly square core.
    {
      harmonics: [1, 0.12, 0.33, 0.06, 0.18, 0.03, 0.11, 0, 0.07, 0, 0.04],
      level: 0.11,
      velocityPower: 1,
      attackSeconds: 0.008,
      decaySeconds: 0.3,
      sustain: 0.85,
    },
    // A buzzing edge that closes like a filter.
    ...[-5, 5].map(detuneCents => ({
      harmonics: overtonesOf(sawtooth(16)),
      detuneCents,
      level: 0.1,
      levelPerOctave: 0.8,
      velocityPower: 2.2,
      attackSeconds: 0.012,
      decaySeconds: 0.2,
      sustain: 0.5,
    })),
  ],
};

const pad: Patch = {
  releaseSeconds: 0.22,
  decayPerOctave: 1,
  layers: [
    // A warm core, quick enough to carry a melody.
    {
      harmonics: [1, 0.25, 0.1],
      level: 0.12,
      velocityPower: 1,
      attackSeconds: 0.12,
      decaySeconds: 1,
      sustain: 0.9,
    },
    // Two string sections that swell and drift against each other.
    ...[-8, 8].map(detuneCents => ({
      harmonics: overtonesOf(sawtooth(5)),
      detuneCents,
      level: 0.07,
      velocityPower: 1.8,
      attackSeconds: 0.45,
      decaySeconds: 1.5,
      sustain: 0.8,
    })),
  ],
};

export const PATCHES: Record<SoundId, Patch> = {
  piano,
  ePiano,
  synthLead,
  pad,
};
