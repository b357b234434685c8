import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const ENTRANCE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** A style that fades a view in as it slides to rest from `fromY` below. */
export function useEntrance(fromY: number) {
  const progress = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, ENTRANCE)), [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * fromY }],
  }));
}
