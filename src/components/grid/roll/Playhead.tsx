import { Circle, Group, Rect } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { viewOf, type Camera } from './camera';
import { beatToX, RULER_HEIGHT, showsBeat } from './viewport';

const KNOB_Y = RULER_HEIGHT - 3;
const RESTING_OPACITY = 0.3;

interface Props {
  camera: Camera;
  heardBeat: SharedValue<number | null>;
  /** Where it rests when stopped. */
  startBeat: number;
  color: string;
}

export default function Playhead({
  camera,
  heardBeat,
  startBeat,
  color,
}: Props) {
  const beat = useDerivedValue(() => heardBeat.get() ?? startBeat);
  const transform = useDerivedValue(() => [
    { translateX: beatToX(viewOf(camera), beat.get()) },
  ]);
  const opacity = useDerivedValue(() =>
    showsBeat(viewOf(camera), beat.get()) ? 1 : 0,
  );
  const lineOpacity = useDerivedValue(() =>
    heardBeat.get() === null ? RESTING_OPACITY : 1,
  );

  return (
    <Group transform={transform} opacity={opacity} color={color}>
      <Rect
        x={-0.5}
        y={KNOB_Y}
        width={2}
        height={camera.size.height}
        opacity={lineOpacity}
      />
      <Circle cx={0.5} cy={KNOB_Y} r={5} />
    </Group>
  );
}
