import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const SIZE = { width: 350, height: 400 };

/** Gesture Handler's codes. Its own test helper sends no touch events. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

const laidOut = new WeakSet();

async function layOutOnce() {
  const surface = screen.getByTestId('touchSurface');
  if (laidOut.has(surface)) return;
  laidOut.add(surface);
  await fireEvent(surface, 'layout', { nativeEvent: { layout: SIZE } });
}

/** A point near the player's edge of the key or pad with this label. */
function pointOn(name: string) {
  const frame = screen.getByRole('button', { name }).parent.props.style;
  const share = (side: string) => parseFloat(frame[side]) / 100;
  return {
    x: (share('left') + 0.5 * share('width')) * SIZE.width,
    y: (share('top') + 0.8 * share('height')) * SIZE.height,
  };
}

/** `touch('down', { 1: 'C4', 2: 'E4' })` puts two fingers on the Play screen. */
export async function touch(
  phase: keyof typeof EVENT_TYPES,
  labelByFinger: Record<number, string>,
) {
  const changedTouches = Object.entries(labelByFinger).map(
    ([finger, name]) => ({ id: Number(finger), ...pointOn(name) }),
  );
  await layOutOnce();
  const { handlerTag, detectorCallbacks } = getByGestureTestId('touchSurface');
  await act(() =>
    detectorCallbacks.jsEventHandler({
      handlerTag,
      eventType: EVENT_TYPES[phase],
      changedTouches,
      allTouches: changedTouches,
    }),
  );
}

export async function tapSurface(name: string) {
  await touch('down', { 0: name });
  await touch('up', { 0: name });
}
