import { MAX_VELOCITY } from '../music/pitches';
import type { Layer, Patch } from './patches';

/** After this many time constants a fade is 60 dB down, and can be cut unheard. */
export const FADE_TIME_CONSTANTS = 7;

const MIDDLE_C_HZ = 261.63;

export interface Strike {
  patch: Patch;
  hz: number;
  velocity: number;
}

/** A straight rise to the peak, then an exponential fall to the held level. */
export interface Envelope {
  peak: number;
  heldLevel: number;
  attackSeconds: number;
  decaySeconds: number;
  /** Infinite for a layer that lasts as long as its key is held. */
  lengthSeconds: number;
}

export function envelopeOf(layer: Layer, strike: Strike): Envelope {
  const { attackSeconds, sustain = 0, levelPerOctave = 1 } = layer;
  const force = strike.velocity / MAX_VELOCITY;
  const octavesUp = Math.log2(strike.hz / MIDDLE_C_HZ);
  const level = layer.level * levelPerOctave ** Math.max(0, octavesUp);
  const peak = level * force ** layer.velocityPower;
  const decaySeconds =
    layer.decaySeconds * strike.patch.decayPerOctave ** octavesUp;
  const fadedSeconds = attackSeconds + FADE_TIME_CONSTANTS * decaySeconds;
  return {
    peak,
    heldLevel: peak * sustain,
    attackSeconds,
    decaySeconds,
    lengthSeconds: sustain > 0 ? Infinity : fadedSeconds,
  };
}

/** The share of a fade that is left; all of it before the fade begins. */
export function leftAfter(seconds: number, timeConstant: number): number {
  return Math.exp(-Math.max(0, seconds) / timeConstant);
}

/** The highest level still to come, this long after the start. */
export function peakAfter(envelope: Envelope, seconds: number): number {
  const { peak, heldLevel, attackSeconds, decaySeconds } = envelope;
  const left = leftAfter(seconds - attackSeconds, decaySeconds);
  return heldLevel + (peak - heldLevel) * left;
}
