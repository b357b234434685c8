import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Idea, NoteEvent } from '../../../ideas/idea';
import { usePalette } from '../../../theme/palette';
import type { Size } from '../../useLayoutSize';
import type { Selection } from '../useSelection';
import type { Transport } from '../useTransport';
import { reveal, viewOf } from './camera';
import { drawRoll } from './drawRoll';
import Playhead from './Playhead';
import { useFramedCamera } from './useFramedCamera';
import { useNoteDrag } from './useNoteDrag';
import { usePanAndPinch } from './usePanAndPinch';
import { usePaper } from './usePaper';
import { usePlayhead } from './usePlayhead';
import { useTaps } from './useTaps';
import { useUiCopy } from './useUiCopy';

interface Props {
  idea: Idea;
  size: Size;
  /** How much of the bottom lies under the toolbar. */
  coveredHeight: number;
  /** The note being dragged, where it would land. */
  carried: SharedValue<NoteEvent | null>;
  selection: Selection;
  transport: Transport;
}

/** Scrolling, zooming, dragging and the playhead all run without a React render. */
export default function PianoRoll({
  idea,
  size,
  coveredHeight,
  carried,
  selection,
  transport,
}: Props) {
  const palette = usePalette();
  const paper = usePaper(idea);
  const notes = useUiCopy(idea.notes);
  const sungCurve = useUiCopy(idea.sungCurve);
  const selected = useUiCopy(selection.note);
  const camera = useFramedCamera(idea, size, coveredHeight);
  const heardBeat = usePlayhead(camera, notes, transport, coveredHeight);

  const handlers = {
    onSelect: selection.select,
    onAdd: selection.add,
    onHear: selection.hear,
    onPlace: selection.place,
    onSeek: transport.seek,
  };
  const drag = useNoteDrag(camera, carried, handlers);
  const gesture = useCompetingGestures(
    usePanAndPinch(camera, notes, selected, drag),
    useTaps(camera, notes, handlers),
  );

  useEffect(() => {
    if (selection.note)
      scheduleOnUI(reveal, camera, selection.note, coveredHeight);
  }, [camera, selection.note, coveredHeight, drag.dropCount]);

  const [recorder] = useState(() => Skia.PictureRecorder());
  const picture = useDerivedValue(() => {
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    if (paper) {
      drawRoll(canvas, viewOf(camera), paper, {
        notes: notes.get(),
        sungCurve: sungCurve.get(),
        selected: carried.get() ?? selected.get(),
      });
    }
    return recorder.finishRecordingAsPicture();
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas style={size}>
          <Picture picture={picture} />
          <Playhead
            camera={camera}
            heardBeat={heardBeat}
            startBeat={transport.startBeat}
            color={palette.text}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
