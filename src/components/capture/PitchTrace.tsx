import {
  Canvas,
  Circle,
  Fill,
  Group,
  Line,
  LinearGradient,
  Path,
  Skia,
  Text,
} from '@shopify/react-native-skia';
import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { TRACE_SECONDS } from '../../capture/liveTrace';
import { useMusicNames } from '../../i18n/useMusicNames';
import { range } from '../../music/numbers';
import { C_MAJOR, isInScale } from '../../music/scales';
import { usePalette } from '../../theme/palette';
import { useCanvasFont } from '../useCanvasFont';
import type { Size } from '../useLayoutSize';
import type { TraceValues } from './useLiveTrace';

const SEMITONES_SHOWN = 14;
const LABEL_WIDTH = 32;
const HEAD_MARGIN = 24;
const HOLD_HEIGHT = 18;
/** The white keys, from under a bass's voice to over a whistle. */
const LABELLED_PITCHES = range(28, 105).filter(pitch =>
  isInScale(pitch, C_MAJOR),
);

/** The voice is drawn once for each chunk of sound, then slid under the view each frame. */
export default memo(function PitchTrace({
  width,
  height,
  trace,
  nowSeconds,
  middlePitch,
}: Size & TraceValues) {
  const palette = usePalette();
  const font = useCanvasFont(11);
  const { pitchName } = useMusicNames();
  const clearCard = `${palette.card}00`;
  const rowHeight = height / SEMITONES_SHOWN;
  const headX = width - HEAD_MARGIN;
  const secondWidth = (headX - LABEL_WIDTH) / TRACE_SECONDS;

  const followPitch = useDerivedValue(() => [
    { translateY: height / 2 + middlePitch.get() * rowHeight },
  ]);
  const followTime = useDerivedValue(() => [
    { translateX: headX - nowSeconds.get() * secondWidth },
  ]);

  const voice = useDerivedValue(() => {
    const path = Skia.PathBuilder.Make();
    for (const { seconds, midi, startsStroke } of trace.get().points) {
      if (startsStroke || path.isEmpty())
        path.moveTo(seconds * secondWidth, -midi * rowHeight);
      else path.lineTo(seconds * secondWidth, -midi * rowHeight);
    }
    return path.build();
  });

  const holds = useDerivedValue(() => {
    const path = Skia.PathBuilder.Make();
    for (const { fromSeconds, toSeconds, midi } of trace.get().holds) {
      path.moveTo(
        fromSeconds * secondWidth + HOLD_HEIGHT / 4,
        -midi * rowHeight,
      );
      path.lineTo(toSeconds * secondWidth - HOLD_HEIGHT / 4, -midi * rowHeight);
    }
    return path.build();
  });

  const head = useDerivedValue(() => {
    const point = trace.get().points.at(-1);
    return point
      ? { x: point.seconds * secondWidth, y: -point.midi * rowHeight }
      : { x: -width, y: 0 };
  });

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={followPitch}>
        {LABELLED_PITCHES.map(pitch => {
          const y = -pitch * rowHeight;
          return (
            <Fragment key={pitch}>
              <Line
                p1={{ x: LABEL_WIDTH, y }}
                p2={{ x: width, y }}
                color={palette.control}
                strokeWidth={1}
              />
              <Text
                x={0}
                y={y + 4}
                text={pitchName(pitch)}
                font={font}
                color={palette.quiet}
              />
            </Fragment>
          );
        })}
      </Group>
      <Group clip={{ x: LABEL_WIDTH, y: 0, width, height }}>
        <Group transform={followPitch}>
          <Group transform={followTime}>
            <Path
              path={holds}
              color={palette.softGreen}
              style="stroke"
              strokeWidth={HOLD_HEIGHT}
              strokeCap="round"
            />
            <Path
              path={voice}
              color={palette.coral}
              style="stroke"
              strokeWidth={3}
              strokeCap="round"
              strokeJoin="round"
            />
            <Circle c={head} r={13} color={palette.coral} opacity={0.25} />
            <Circle c={head} r={6} color={palette.coral} />
          </Group>
        </Group>
      </Group>
      {/* Rows fade into the card at the top and bottom. */}
      <Fill>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: height }}
          colors={[palette.card, clearCard, clearCard, palette.card]}
          positions={[0.01, 0.07, 0.93, 0.99]}
        />
      </Fill>
    </Canvas>
  );
});
