import { useEffect, useState } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createLiveTrace, EMPTY_TRACE } from '../../capture/liveTrace';
import { useSketchbook } from '../../context/SketchbookContext';
import { clamp } from '../../music/numbers';

const OPENING_PITCH = 60;
/** The view holds still until the voice settles this far from its middle. */
const SLACK_SEMITONES = 4;
/** A note's name stays up this long after it, so that it can be read. */
const NAME_LINGERS_SECONDS = 0.3;
/** Smooths the step that each chunk of sound would make in the scrolling. */
const SCROLL = { duration: 80, easing: Easing.linear };
/** When frames are dropped, the newest point still stays in view. */
const MOST_LAG_SECONDS = 0.15;

export type TraceValues = ReturnType<typeof useLiveTrace>['values'];

/** Follows the take: shared values for the canvas, and the note being held for text. */
export function useLiveTrace() {
  const { recorder } = useSketchbook();
  const trace = useSharedValue(EMPTY_TRACE);
  const easedSeconds = useSharedValue(0);
  const nowSeconds = useDerivedValue(() =>
    Math.max(easedSeconds.get(), trace.get().nowSeconds - MOST_LAG_SECONDS),
  );
  const middlePitch = useSharedValue(OPENING_PITCH);
  const [heldPitch, setHeldPitch] = useState<number | null>(null);

  useEffect(() => {
    const extend = createLiveTrace();
    let middle = OPENING_PITCH;

    return recorder.heard.subscribe(({ newReadings }) => {
      const latest = extend(newReadings);
      trace.set(latest);
      easedSeconds.set(withTiming(latest.nowSeconds, SCROLL));

      const hold = latest.holds.at(-1);
      if (!hold || latest.nowSeconds - hold.toSeconds > NAME_LINGERS_SECONDS)
        return setHeldPitch(null);

      const pitch = Math.round(hold.midi);
      setHeldPitch(pitch);
      if (Math.abs(pitch - middle) > SLACK_SEMITONES) {
        middle = clamp(
          middle,
          pitch - SLACK_SEMITONES / 2,
          pitch + SLACK_SEMITONES / 2,
        );
        middlePitch.set(withTiming(middle));
      }
    });
  }, [recorder, trace, easedSeconds, middlePitch]);

  return { heldPitch, values: { trace, nowSeconds, middlePitch } };
}
