import {
  useExclusiveGestures,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { NoteEvent } from '../../../ideas/idea';
import type { Cell } from '../../../ideas/noteEdits';
import { viewOf, type Camera } from './camera';
import { TAP_SLOP, targetAt, type Target } from './touches';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_SLOP = 24;

export interface TapHandlers {
  onSelect: (noteId: string | null) => void;
  onAdd: (cell: Cell) => void;
  onHear: (pitch: number) => void;
  onSeek: (beat: number) => void;
}

/** A tap acts at once, except on empty space, where a second tap may follow. */
export function useTaps(
  camera: Camera,
  notes: SharedValue<NoteEvent[]>,
  { onSelect, onAdd, onHear, onSeek }: TapHandlers,
) {
  const lastTarget = useSharedValue<Target | null>(null);
  // The first of two taps decides, since it may set the view moving.
  const firstOfTwo = useSharedValue<Target | null>(null);

  const everyTap = useTapGesture({
    testID: 'roll-tap',
    maxDistance: TAP_SLOP,
    onActivate: point => {
      'worklet';
      const target = targetAt(viewOf(camera), notes.get(), point);
      lastTarget.set(target);
      if (target.kind === 'note') scheduleOnRN(onSelect, target.noteId);
      if (target.kind === 'ruler') scheduleOnRN(onSeek, target.beat);
      if (target.kind === 'rowName') scheduleOnRN(onHear, target.pitch);
    },
  });

  const doubleTap = useTapGesture({
    testID: 'roll-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MS,
    maxDistance: DOUBLE_TAP_SLOP,
    onBegin: point => {
      'worklet';
      firstOfTwo.set(targetAt(viewOf(camera), notes.get(), point));
    },
    onActivate: () => {
      'worklet';
      const target = firstOfTwo.get();
      if (target?.kind === 'empty') scheduleOnRN(onAdd, target.cell);
    },
  });

  const loneTap = useTapGesture({
    testID: 'roll-lone-tap',
    maxDistance: TAP_SLOP,
    onActivate: () => {
      'worklet';
      const target = lastTarget.get();
      if (target?.kind === 'empty') scheduleOnRN(onSelect, target.nearbyNoteId);
    },
  });

  return useSimultaneousGestures(
    everyTap,
    useExclusiveGestures(doubleTap, loneTap),
  );
}
