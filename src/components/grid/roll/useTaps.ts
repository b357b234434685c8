import { useEffect, useRef } from 'react';
import { useTapGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { NoteEvent } from '../../../ideas/idea';
import type { Cell } from '../../../ideas/noteEdits';
import { viewOf, type Camera } from './camera';
import { TAP_SLOP, targetAt, type Target } from './touches';
import type { Point } from './viewport';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_SLOP = 24;

interface TapHandlers {
  onSelect: (noteId: string | null) => void;
  onAdd: (cell: Cell) => void;
  onHear: (pitch: number) => void;
  onSeek: (beat: number) => void;
}

/** A tap on empty space, which a second tap may follow. */
interface FirstTap extends Point {
  cell: Cell;
  timer: ReturnType<typeof setTimeout>;
}

function areClose(a: Point, b: Point): boolean {
  return Math.hypot(a.x - b.x, a.y - b.y) <= DOUBLE_TAP_SLOP;
}

/**
 * Taps are paired here. Gesture Handler's double tap takes two still taps any
 * distance apart on iOS, and on Android waiting for it can cancel the next drag.
 */
export function useTaps(
  camera: Camera,
  notes: SharedValue<NoteEvent[]>,
  { onSelect, onAdd, onHear, onSeek }: TapHandlers,
) {
  const waiting = useRef<FirstTap | null>(null);

  function stopWaiting() {
    if (waiting.current) clearTimeout(waiting.current.timer);
    waiting.current = null;
  }

  useEffect(() => stopWaiting, []);

  function handleTap(target: Target, point: Point) {
    const first = waiting.current;
    stopWaiting();

    if (target.kind === 'note') onSelect(target.noteId);
    else if (target.kind === 'ruler') onSeek(target.beat);
    else if (target.kind === 'rowName') onHear(target.pitch);
    else if (first && areClose(first, point)) onAdd(first.cell);
    else {
      const timer = setTimeout(() => {
        stopWaiting();
        onSelect(target.nearbyNoteId);
      }, DOUBLE_TAP_MS);
      waiting.current = { ...point, cell: target.cell, timer };
    }
  }

  return useTapGesture({
    testID: 'roll-tap',
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      const target = targetAt(viewOf(camera), notes.get(), { x, y });
      scheduleOnRN(handleTap, target, { x, y });
    },
  });
}
