/** How far a one-pole filter moves towards each new sample. */
function pull(hz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * hz) / sampleRate);
}

/**
 * Turns down rumble under `lowHz` and hiss over `highHz`, 12 dB an octave.
 * The filter works in place, and each call carries on from the one before.
 */
export function createBandPass(
  lowHz: number,
  highHz: number,
  sampleRate: number,
) {
  const slow = pull(lowHz, sampleRate);
  const fast = pull(highHz, sampleRate);
  let memory = [0, 0, 0, 0];

  return (samples: Float32Array): void => {
    let [rumble, moreRumble, smooth, smoother] = memory;
    for (let i = 0, count = samples.length; i < count; i++) {
      const once = samples[i] - rumble;
      const twice = once - moreRumble;
      rumble += slow * once;
      moreRumble += slow * twice;
      smooth += fast * (twice - smooth);
      smoother += fast * (smooth - smoother);
      samples[i] = smoother;
    }
    // One sample that is not a number would otherwise deafen it for good.
    memory = Number.isFinite(smoother)
      ? [rumble, moreRumble, smooth, smoother]
      : [0, 0, 0, 0];
  };
}
