import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMusicNames } from '../../i18n/useMusicNames';
import { SPACE } from '../../theme/metrics';
import Card from '../Card';
import Text from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import LevelMeter from './LevelMeter';
import PitchTrace from './PitchTrace';
import { useLiveTrace } from './useLiveTrace';

export default function LiveCard() {
  const { t } = useTranslation();
  const { pitchName } = useMusicNames();
  const { heldPitch, values } = useLiveTrace();
  const [size, onLayout] = useLayoutSize();

  return (
    <Card style={styles.card}>
      <View style={styles.readouts}>
        <Text variant="display" color={heldPitch === null ? 'quiet' : 'text'}>
          {heldPitch === null ? '—' : pitchName(heldPitch)}
        </Text>
        <LevelMeter />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('capture.trace')}
        onLayout={onLayout}
        style={styles.trace}
      >
        {size && <PitchTrace {...size} {...values} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACE.page, gap: SPACE.tight },
  readouts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  trace: { flexGrow: 1, minHeight: 120 },
});
