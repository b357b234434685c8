/** Reads the piano roll from what it draws, and touches it as a finger would. */
import { Skia } from '@shopify/react-native-skia';
import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  GUTTER_WIDTH,
  RULER_HEIGHT,
} from '../src/components/grid/roll/viewport';
import { wait } from './renderApp';

/** Long enough for the view to finish gliding. */
const SETTLE_MS = 400;
const NUMBER_INSET = 6;

let drawText;

export function watchDrawing() {
  const canvas = Skia.PictureRecorder().beginRecording();
  drawText = jest.spyOn(Object.getPrototypeOf(canvas), 'drawText').mockClear();
}

/** The words of the latest frame. Each frame is drawn on a canvas of its own. */
function drawnTexts() {
  const { calls, contexts } = drawText.mock;
  const latest = calls.slice(contexts.indexOf(contexts.at(-1)));
  return latest.map(([text, x, y]) => ({ text, x, y }));
}

const belowRuler = () => drawnTexts().filter(({ y }) => y > RULER_HEIGHT);

/** The names written on the notes in view, from left to right. */
export function drawnNoteNames(): string[] {
  return belowRuler()
    .filter(({ x }) => x > GUTTER_WIDTH)
    .sort((a, b) => a.x - b.x)
    .map(({ text }) => text);
}

/** The ruler's numbers, which are drawn last, each with its beat in 4/4. */
export function rulerMarks() {
  return drawnTexts()
    .filter((mark, _, marks) => mark.y === marks.at(-1).y)
    .map(({ text, x }) => {
      const [bar, pulse = 1] = text.split('.').map(Number);
      return { text, x: x - NUMBER_INSET, beat: 4 * (bar - 1) + pulse - 1 };
    });
}

export function drawnBeatWidth(): number {
  const [first, second] = rulerMarks();
  return (second.x - first.x) / (second.beat - first.beat);
}

/** Where the row with this name meets a beat, going by the roll's own labels. */
export function spot(rowName: string, beat: number) {
  const row = belowRuler().find(
    ({ text, x }) => text === rowName && x < GUTTER_WIDTH,
  );
  const [mark] = rulerMarks();
  return { x: mark.x + (beat - mark.beat) * drawnBeatWidth(), y: row.y - 4 };
}

export const settle = () => wait(SETTLE_MS);

async function perform(gestures: () => void) {
  await act(gestures);
  await wait(0);
  await settle();
}

/** Taps each point in quick succession. */
export function tapAt(...points) {
  return perform(() => {
    for (const point of points) {
      const gesture = createGestureController('roll-tap');
      gesture.begin(point);
      gesture.activate(point);
      gesture.end(point);
    }
  });
}

export const doubleTapAt = point => tapAt(point, point);

/** Leaves the finger down, and returns the gesture to end or cancel. */
export async function startDrag(from, to) {
  const pan = createGestureController('roll-pan');
  await perform(() => {
    pan.begin(from);
    pan.activate({ ...from, translationX: 0, translationY: 0 });
    pan.update({
      ...to,
      translationX: to.x - from.x,
      translationY: to.y - from.y,
    });
  });
  return {
    lift: (velocityX = 0) =>
      perform(() => pan.end({ ...to, velocityX, velocityY: 0 })),
    cancel: () =>
      perform(() => pan.cancel({ ...to, velocityX: 0, velocityY: 0 })),
  };
}

export async function drag(from, to) {
  const finger = await startDrag(from, to);
  await finger.lift();
}

/** Drags along the ruler, where there is no note to catch. */
export function scrollBy(x: number, y = 0) {
  return drag({ x: 200, y: 10 }, { x: 200 - x, y: 10 - y });
}

export function pinch(scale: number, { x: focalX, y: focalY }) {
  const gesture = createGestureController('roll-pinch');
  return perform(() => {
    gesture.begin();
    gesture.activate({ scale: 1, focalX, focalY });
    gesture.update({ scale, focalX, focalY });
    gesture.end({ scale, focalX, focalY });
  });
}
