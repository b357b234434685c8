// React Native has this global, but its types leave it out.
declare const performance: { now(): number };

/** The steady clock that MIDI delays count on. Unlike `Date`, it never jumps. */
export function systemNowMs(): number {
  return performance.now();
}
