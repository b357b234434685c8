import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureStateManager } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { wait } from './renderApp';

const SIZE = { width: 350, height: 400 };

/** Gesture Handler's codes. Its own test helper sends no touch events. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** Ending a gesture is a native call. */
export const endGesture = jest
  .spyOn(GestureStateManager, 'fail')
  .mockImplementation();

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

/** Aims a touch at the surface now showing, and gives the way to deliver it. */
export async function touchOnItsWay(
  phase: keyof typeof EVENT_TYPES,
  labelByFinger: Record<number, string>,
  { fingersLeft = 0 } = {},
) {
  const changedTouches = Object.entries(labelByFinger).map(
    ([finger, name]) => ({ id: Number(finger), ...pointOn(name) }),
  );
  await layOutOnce();
  const { handlerTag, detectorCallbacks } = getByGestureTestId('touchSurface');
  return async function deliver() {
    await act(() =>
      detectorCallbacks.jsEventHandler({
        handlerTag,
        eventType: EVENT_TYPES[phase],
        changedTouches,
        allTouches: changedTouches,
        numberOfTouches: fingersLeft,
      }),
    );
    await wait(0);
  };
}

/** `touch('down', { 1: 'C4', 2: 'E4' })` puts two fingers on the Play screen. */
export async function touch(...aim: Parameters<typeof touchOnItsWay>) {
  const deliver = await touchOnItsWay(...aim);
  await deliver();
}

export async function tapSurface(name: string) {
  await touch('down', { 0: name });
  await touch('up', { 0: name });
}
