import type { Accent } from '../music/beats';
import type { SoundId } from '../music/sounds';

export interface Tone {
  soundId: SoundId;
  hz: number;
  velocity: number;
}

export interface Sounding {
  /** Silences it now. One that has not begun never sounds. */
  cancel(): void;
}

export interface SoundingTone extends Sounding {
  /** Lets go of the key, now or at a time on the audio clock. */
  release(atSeconds?: number): void;
}

/** The built-in sounds. Every time is in seconds on the audio clock. */
export interface Player {
  /** Starts the audio clock if it is asleep. Call it before making a sound. */
  wake(): void;
  /** Silences everything and stops the audio clock. */
  sleep(): void;
  nowSeconds(): number;
  startTone(tone: Tone, atSeconds?: number): SoundingTone;
  click(accent: Accent, atSeconds: number): Sounding;
}
