import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { NoteEvent } from '../../../ideas/idea';
import { coast, halt, jumpTo, viewOf, type Camera } from './camera';
import { scrolledBy, zoomedBy } from './framing';
import { grabAt, TAP_SLOP, type Grab } from './touches';
import type { NoteDrag } from './useNoteDrag';

/** A drag either carries the note that it began on or scrolls, never both. */
export function usePanAndPinch(
  camera: Camera,
  notes: SharedValue<NoteEvent[]>,
  selected: SharedValue<NoteEvent | null>,
  drag: NoteDrag,
) {
  const grabbed = useSharedValue<Grab | null>(null);

  /** A second finger means zooming, so a note under the first goes back. */
  const letGo = () => {
    'worklet';
    drag.end('cancelled');
    grabbed.set(null);
  };

  const pan = usePanGesture({
    testID: 'roll-pan',
    minDistance: TAP_SLOP,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      halt(camera);
      camera.touched.set(true);
      grabbed.set(
        grabAt(viewOf(camera), notes.get(), selected.get(), { x, y }),
      );
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) letGo();
      const grab = grabbed.get();
      if (grab) drag.start(grab, { x, y });
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) letGo();
      const grab = grabbed.get();
      if (grab) drag.carry(grab, { x, y });
      else jumpTo(camera, scrolledBy(viewOf(camera), -changeX, -changeY));
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';
      if (grabbed.get()) drag.end(canceled ? 'cancelled' : 'dropped');
      else coast(camera, { x: -velocityX, y: -velocityY });
    },
    onFinalize: () => {
      'worklet';
      grabbed.set(null);
      camera.touched.set(false);
    },
  });

  const pinch = usePinchGesture({
    testID: 'roll-pinch',
    onActivate: letGo,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focus = { x: focalX, y: focalY };
      jumpTo(camera, zoomedBy(viewOf(camera), scaleChange, focus));
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
