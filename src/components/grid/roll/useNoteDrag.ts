import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { NoteEvent } from '../../../ideas/idea';
import type { Place } from '../../../ideas/noteEdits';
import { jumpTo, viewOf, type Camera } from './camera';
import { scrolledBy } from './framing';
import { draggedPlace, edgePull } from './dragging';
import type { Grab } from './touches';
import type { Point } from './viewport';

interface DragHandlers {
  onSelect: (noteId: string) => void;
  onHear: (pitch: number) => void;
  onPlace: (noteId: string, place: Place) => void;
}

interface Hold {
  grab: Grab;
  finger: Point;
  place: Place;
}

export type NoteDrag = ReturnType<typeof useNoteDrag>;

/** Moves `carried` on the UI thread, and makes one edit when it is let go. */
export function useNoteDrag(
  camera: Camera,
  carried: SharedValue<NoteEvent | null>,
  { onSelect, onHear, onPlace }: DragHandlers,
) {
  const hold = useSharedValue<Hold | null>(null);
  const [dropCount, setDropCount] = useState(0);

  // Waiting for the render with the edited notes keeps the note from flicking back.
  useEffect(() => carried.set(null), [carried, dropCount]);
  useEffect(() => () => hold.set(null), [hold]);

  const carry = (grab: Grab, finger: Point) => {
    'worklet';
    const place = draggedPlace(viewOf(camera), grab, finger);
    const before = hold.get()?.place ?? grab.note;
    if (place.pitch !== before.pitch) scheduleOnRN(onHear, place.pitch);
    hold.set({ grab, finger, place });
    carried.set({ ...grab.note, ...place });
  };

  const scrollAtEdgesWhileHeld = () => {
    'worklet';
    let lastMs: number | null = null;
    const onFrame = (nowMs: number) => {
      const held = hold.get();
      if (!held) return;
      const view = viewOf(camera);
      const pull = edgePull(view, held.grab, held.finger);
      const seconds = (nowMs - (lastMs ?? nowMs)) / 1000;
      if (pull.x !== 0 || pull.y !== 0) {
        jumpTo(camera, scrolledBy(view, pull.x * seconds, pull.y * seconds));
        carry(held.grab, held.finger);
      }
      lastMs = nowMs;
      requestAnimationFrame(onFrame);
    };
    requestAnimationFrame(onFrame);
  };

  const start = (grab: Grab, finger: Point) => {
    'worklet';
    scheduleOnRN(onSelect, grab.note.id);
    carry(grab, finger);
    scrollAtEdgesWhileHeld();
  };

  function putDown(noteId: string, place: Place | null) {
    if (place) onPlace(noteId, place);
    setDropCount(count => count + 1);
  }

  /** The note lands where it was last drawn, however the finger rolls as it lifts. */
  const end = (outcome: 'dropped' | 'cancelled') => {
    'worklet';
    const held = hold.get();
    if (!held) return;
    hold.set(null);
    scheduleOnRN(
      putDown,
      held.grab.note.id,
      outcome === 'dropped' ? held.place : null,
    );
  };

  return { dropCount, start, carry, end };
}
