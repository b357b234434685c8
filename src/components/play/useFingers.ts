import { useCallback, useEffect, useRef } from 'react';
import {
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { SurfaceTouch } from './touchTracker';

/** `onLift` also fires when the system takes the touches away. */
type Phase = 'onLand' | 'onMove' | 'onLift';
type Listeners = Partial<Record<Phase, (fingers: SurfaceTouch[]) => void>>;

/**
 * A gesture that reports every finger on a view. A manual gesture never ends by
 * itself, and on an iPhone one left open may hold up the other controls. It is
 * ended on the UI thread, as ending it a moment late would cancel the next finger.
 */
export function useFingers({
  testID,
  ...listeners
}: Listeners & { testID?: string }) {
  // A touch can still be on its way when its view goes. Its lift would never come.
  const mounted = useRef<Listeners>({});
  useEffect(() => {
    mounted.current = listeners;
    return () => {
      mounted.current = {};
    };
  });
  const report = useCallback(
    (phase: Phase, fingers: SurfaceTouch[]) =>
      mounted.current[phase]?.(fingers),
    [],
  );

  return useManualGesture({
    testID,
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      scheduleOnRN(report, 'onLand', changedTouches);
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      scheduleOnRN(report, 'onMove', changedTouches);
    },
    onTouchesUp: ({ changedTouches, numberOfTouches, handlerTag }) => {
      'worklet';
      scheduleOnRN(report, 'onLift', changedTouches);
      if (numberOfTouches === 0) GestureStateManager.fail(handlerTag);
    },
    onTouchesCancel: ({ changedTouches, handlerTag }) => {
      'worklet';
      scheduleOnRN(report, 'onLift', changedTouches);
      GestureStateManager.fail(handlerTag);
    },
  });
}
