import { modulo } from './numbers';

export const MIN_PITCH = 0;
export const MAX_PITCH = 127;
export const MIN_VELOCITY = 1;
export const MAX_VELOCITY = 127;

export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;
export const CONCERT_A4_HZ = 440;

const A4_PITCH = 69;

/** C is 0 and B is 11: pitchClass(61) is 1. */
export function pitchClass(pitch: number): number {
  return modulo(pitch, 12);
}

export function isMidiPitch(pitch: number): boolean {
  return pitch >= MIN_PITCH && pitch <= MAX_PITCH;
}

/** Fractional: hzToMidi(446, 440) is 69.23. */
export function hzToMidi(hz: number, a4Hz: number): number {
  return A4_PITCH + 12 * Math.log2(hz / a4Hz);
}

/** midiToHz(60, 440) is 261.63. */
export function midiToHz(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_PITCH) / 12);
}
