import { createStore } from 'zustand/vanilla';
import type { StruckNote } from './instrumentOutput';

/** What one finger is on, and the notes it struck there. */
export interface Touch {
  surface: 'keys' | 'pads';
  /** A key's pitch before the octave shift, or a pad's number. */
  place: number;
  notes: StruckNote[];
}

/** Remembers which notes each finger, and sustain, still has to release. */
export function createFingers(isSustaining: () => boolean) {
  const touches = new Map<number, Touch>();
  const sustained = new Map<number, StruckNote>();
  const held = {
    keys: createStore<ReadonlySet<number>>(() => new Set()),
    pads: createStore<ReadonlySet<number>>(() => new Set()),
  };

  function publish(surface: Touch['surface']) {
    const places = new Set<number>();
    for (const touch of touches.values()) {
      if (touch.surface === surface) places.add(touch.place);
    }
    held[surface].setState(places, true);
  }

  /** Sustain holds the note-off back, since some receivers ignore the pedal. */
  function sustain(note: StruckNote) {
    sustained.get(note.pitch)?.release();
    sustained.set(note.pitch, note);
  }

  function endSustained() {
    sustained.forEach(note => note.release());
    sustained.clear();
  }

  function lift(finger: number) {
    const touch = touches.get(finger);
    if (!touch) return;
    touches.delete(finger);
    for (const note of touch.notes) {
      if (isSustaining()) sustain(note);
      else note.release();
    }
    publish(touch.surface);
  }

  return {
    held,
    lift,
    endSustained,

    put(finger: number, touch: Touch): void {
      touches.set(finger, touch);
      publish(touch.surface);
    },

    liftAll(): void {
      [...touches.keys()].forEach(lift);
      endSustained();
    },
  };
}
