import { useEffect, useEffectEvent, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import type { Idea } from '../../../ideas/idea';
import type { Size } from '../../useLayoutSize';
import { jumpTo, useCamera, type Camera } from './camera';
import { framedOn } from './opening';

/** A camera that opens on the melody, and finds it again when all of it moves. */
export function useFramedCamera(
  idea: Idea,
  size: Size,
  coveredHeight: number,
): Camera {
  const [opening] = useState(() => framedOn(idea, size, coveredHeight));
  const camera = useCamera(opening, size, idea.durationBeats);

  const reframe = useEffectEvent(() =>
    scheduleOnUI(jumpTo, camera, framedOn(idea, size, coveredHeight)),
  );
  // The sung curve changes only when the whole idea is transposed or recounted.
  useEffect(() => reframe(), [idea.sungCurve, size.width]);

  return camera;
}
