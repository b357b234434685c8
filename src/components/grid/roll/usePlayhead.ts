import { useEffect } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { NoteEvent } from '../../../ideas/idea';
import type { Transport } from '../useTransport';
import { glideTo, viewOf, type Camera } from './camera';
import { pageAt } from './framing';
import { showsBeat } from './viewport';

/** The beat being heard, or null when stopped. The view turns pages to follow it. */
export function usePlayhead(
  camera: Camera,
  notes: SharedValue<NoteEvent[]>,
  { playing, currentBeat }: Transport,
  coveredHeight: number,
): SharedValue<number | null> {
  const heardBeat = useSharedValue<number | null>(null);

  useEffect(() => {
    if (!playing) return;
    let frame = requestAnimationFrame(function readClock() {
      heardBeat.set(currentBeat());
      frame = requestAnimationFrame(readClock);
    });
    return () => {
      cancelAnimationFrame(frame);
      heardBeat.set(null);
    };
  }, [heardBeat, playing, currentBeat]);

  useAnimatedReaction(
    () => heardBeat.get(),
    (beat, beatBefore) => {
      if (beat === null || camera.touched.get()) return;
      const view = viewOf(camera);
      // Someone who has scrolled away from the playhead is left where they are.
      const following = beatBefore === null || showsBeat(view, beatBefore);
      if (following && !showsBeat(view, beat))
        glideTo(camera, pageAt(view, notes.get(), beat, coveredHeight));
    },
  );

  return heardBeat;
}
