import { useSafeAreaFrame } from 'react-native-safe-area-context';

export const SPACE = { tight: 4, small: 8, gap: 12, page: 16, wide: 24 };

export const RADIUS = { tile: 16, card: 24, round: 999 };

/** The least that takes a touch, whatever size it looks. */
export const TOUCH_SIZE = 48;

export function useSideways(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height;
}
