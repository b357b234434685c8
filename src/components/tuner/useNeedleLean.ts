import { useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSketchbook } from '../../context/SketchbookContext';
import { clamp } from '../../music/numbers';
import { DIAL_CENTS, leanAt } from './dialGeometry';

/** Critically damped: a needle that overshot would show a pitch nobody played. */
const SWING = { mass: 1, stiffness: 900, damping: 60 };

/** The needle's rotation, which follows the sound without a render. */
export function useNeedleLean() {
  const { tuner } = useSketchbook();
  const lean = useSharedValue(0);

  useEffect(
    () =>
      tuner.live.subscribe(reading => {
        const cents = clamp(reading?.cents ?? 0, -DIAL_CENTS, DIAL_CENTS);
        lean.set(withSpring(leanAt(cents), SWING));
      }),
    [tuner, lean],
  );

  return useDerivedValue(() => [{ rotate: lean.get() }]);
}
