import type { Accent } from '../music/beats';
import type { Patch } from './patches';

/** A wood block, over too soon for the microphone to take it for a note. */
export const CLICK_PATCH: Patch = {
  releaseSeconds: 0.005,
  decayPerOctave: 1,
  layers: [
    {
      harmonics: [1, 0.2, 0.25],
      level: 0.8,
      velocityPower: 1,
      attackSeconds: 0.001,
      decaySeconds: 0.0055,
    },
  ],
};

export const CLICK_TONES: Record<Accent, { hz: number; velocity: number }> = {
  strong: { hz: 1760, velocity: 127 },
  medium: { hz: 1480, velocity: 100 },
  weak: { hz: 1175, velocity: 80 },
};
