/** The roll's scroll and zoom, which live on the UI thread. */
import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import type { Place } from '../../../ideas/noteEdits';
import type { Size } from '../../useLayoutSize';
import { keptInBounds, revealing, scrollLimits } from './framing';
import type { Point, Viewport } from './viewport';

// It starts at full speed, or the playhead would outrun it and start it again.
const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

export type Camera = ReturnType<typeof useCamera>;

export function useCamera(
  opening: Viewport,
  size: Size,
  durationBeats: number,
) {
  const beatWidth = useSharedValue(opening.beatWidth);
  const rowHeight = useSharedValue(opening.rowHeight);
  const scrollX = useSharedValue(opening.scrollX);
  const scrollY = useSharedValue(opening.scrollY);
  // While a finger is on the roll, nothing else should move it.
  const touched = useSharedValue(false);

  return useMemo(
    () => ({
      size,
      durationBeats,
      beatWidth,
      rowHeight,
      scrollX,
      scrollY,
      touched,
    }),
    [size, durationBeats, beatWidth, rowHeight, scrollX, scrollY, touched],
  );
}

export function viewOf(camera: Camera): Viewport {
  'worklet';
  return {
    ...camera.size,
    beatWidth: camera.beatWidth.get(),
    rowHeight: camera.rowHeight.get(),
    scrollX: camera.scrollX.get(),
    scrollY: camera.scrollY.get(),
  };
}

export function jumpTo(camera: Camera, wanted: Viewport): void {
  'worklet';
  const view = keptInBounds(wanted, camera.durationBeats);
  camera.beatWidth.set(view.beatWidth);
  camera.rowHeight.set(view.rowHeight);
  camera.scrollX.set(view.scrollX);
  camera.scrollY.set(view.scrollY);
}

export function glideTo(camera: Camera, wanted: Viewport): void {
  'worklet';
  const view = keptInBounds(wanted, camera.durationBeats);
  camera.scrollX.set(withTiming(view.scrollX, GLIDE));
  camera.scrollY.set(withTiming(view.scrollY, GLIDE));
}

export function reveal(
  camera: Camera,
  place: Place,
  coveredHeight: number,
): void {
  'worklet';
  if (camera.touched.get()) return;
  glideTo(camera, revealing(viewOf(camera), place, coveredHeight));
}

export function coast(camera: Camera, velocity: Point): void {
  'worklet';
  const limits = scrollLimits(viewOf(camera), camera.durationBeats);
  camera.scrollX.set(withDecay({ velocity: velocity.x, clamp: [0, limits.x] }));
  camera.scrollY.set(withDecay({ velocity: velocity.y, clamp: [0, limits.y] }));
}

export function halt(camera: Camera): void {
  'worklet';
  cancelAnimation(camera.scrollX);
  cancelAnimation(camera.scrollY);
}
