import { Canvas, Circle, Group, Line } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette';
import { useCanvasFont } from '../useCanvasFont';
import { useLayoutSize } from '../useLayoutSize';
import DialFace from './DialFace';
import { fitDial, pointAt } from './dialGeometry';
import { useNeedleLean } from './useNeedleLean';
import { useVerdict } from './useVerdict';

const PIVOT = { x: 0, y: 0 };
/** The needle stops just short of the ticks. */
const TIP_GAP = 32;

export default function Dial() {
  const { t } = useTranslation();
  const palette = usePalette();
  const font = useCanvasFont(12);
  const lean = useNeedleLean();
  const { verdict, color } = useVerdict();
  const [size, onLayout] = useLayoutSize();
  const dial = size && fitDial(size);

  return (
    <View
      accessible
      role="img"
      aria-label={t('tuner.needle')}
      onLayout={onLayout}
      style={styles.dial}
    >
      {dial && (
        <Canvas style={StyleSheet.absoluteFill}>
          <Group
            transform={[
              { translateX: dial.pivot.x },
              { translateY: dial.pivot.y },
            ]}
          >
            <DialFace radius={dial.radius} palette={palette} font={font} />
            <Group
              transform={lean}
              color={palette[verdict === 'silent' ? 'line' : color]}
            >
              <Line
                p1={PIVOT}
                p2={pointAt(0, dial.radius - TIP_GAP)}
                strokeWidth={5}
                strokeCap="round"
              />
              <Circle c={PIVOT} r={10} />
            </Group>
          </Group>
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 3, minHeight: 130 },
});
