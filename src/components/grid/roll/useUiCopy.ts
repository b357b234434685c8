import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * Copies a value to the UI thread when it changes. A worklet that captured the
 * value itself would have it copied again on every render.
 */
export function useUiCopy<Value>(value: Value): SharedValue<Value> {
  const copy = useSharedValue(value);
  useEffect(() => copy.set(value), [copy, value]);
  return copy;
}
