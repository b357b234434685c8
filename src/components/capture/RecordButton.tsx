import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../theme/palette';
import Icon from '../Icon';
import Touchable from '../Touchable';

const SIZE = 122;
const MIDDLE = SIZE / 2;
const RING_WIDTH = 5;
const RING_RADIUS = MIDDLE - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface Props {
  recording: boolean;
  /** How much of the longest take has gone, from 0 to 1. */
  progress: number;
  onPress: () => void;
}

export default function RecordButton({ recording, progress, onPress }: Props) {
  const { t } = useTranslation();
  const { coral, control } = usePalette();
  const centre = { cx: MIDDLE, cy: MIDDLE };
  const ring = {
    ...centre,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };

  return (
    <Touchable
      label={t(recording ? 'capture.finish' : 'capture.record')}
      onPress={onPress}
    >
      <Svg width={SIZE} height={SIZE}>
        {recording ? (
          <>
            <Circle {...ring} stroke={control} />
            <Circle
              {...ring}
              stroke={coral}
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
              transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
            />
          </>
        ) : (
          <Circle {...centre} r={MIDDLE} fill={coral} opacity={0.22} />
        )}
        <Circle {...centre} r={MIDDLE - 12} fill={coral} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.glyph]}>
        <Icon
          name={recording ? 'stop' : 'microphone'}
          color="onCoral"
          size={recording ? 32 : 40}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  glyph: { alignItems: 'center', justifyContent: 'center' },
});
