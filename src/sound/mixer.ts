import type { AudioContext } from 'react-native-audio-api';

/** Samples up to this size pass through untouched. */
export const CLEAN_LEVEL = 0.9;

/** The voices' combined level is held to this. Their peaks reach about twice it. */
const LOUDEST_MIX = 0.39;
const LEVEL_CHANGE_SECONDS = 0.002;

/** A wave shaper reads only −1 to 1, so the mix is shrunk by this on its way in. */
const LIMITER_RANGE = 2;
const LIMITER_STEPS = 1000;

function roundOff(sample: number): number {
  const excess = Math.abs(sample) - CLEAN_LEVEL;
  if (excess <= 0) return sample;
  const room = 0.99 - CLEAN_LEVEL;
  return Math.sign(sample) * (CLEAN_LEVEL + room * Math.tanh(excess / room));
}

/**
 * The phone's audio engine has no compressor. We know how loud each voice will
 * be, so we turn a big chord down before it sounds, and round off stray peaks.
 */
export function createMixer(context: AudioContext) {
  const tones = context.createGain();
  const master = context.createGain();
  const limiter = context.createWaveShaper();
  let toneLevel = 1;

  master.gain.value = 1 / LIMITER_RANGE;
  limiter.curve = Float32Array.from(
    { length: 2 * LIMITER_STEPS + 1 },
    (_, step) => roundOff((step / LIMITER_STEPS - 1) * LIMITER_RANGE),
  );
  tones.connect(master).connect(limiter).connect(context.destination);

  return {
    /** Clicks keep their level however much is being played. */
    inputs: { tones, clicks: master },

    makeRoomFor(peaks: number[]): void {
      const level = Math.min(1, LOUDEST_MIX / Math.hypot(...peaks));
      if (level === toneLevel) return;
      toneLevel = level;
      const { currentTime } = context;
      tones.gain
        .cancelScheduledValues(currentTime)
        .setTargetAtTime(level, currentTime, LEVEL_CHANGE_SECONDS);
    },
  };
}
