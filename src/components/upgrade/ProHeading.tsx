import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';
import Mark from '../Mark';
import Text from '../Text';

/** Below this height the bird moves beside the name, to leave room for the list. */
const TALL_WINDOW = 780;

export default function ProHeading() {
  const { t } = useTranslation();
  const tall = useSafeAreaFrame().height >= TALL_WINDOW;
  const variant = tall ? 'display' : 'title';
  return (
    <View style={[styles.heading, !tall && styles.sideBySide]}>
      <Mark size={tall ? 92 : 60} />
      <View style={styles.words}>
        <Text role="heading" variant={variant} centered={tall}>
          Zunzun{' '}
          <Text variant={variant} color="gold">
            Pro
          </Text>
        </Text>
        <Text color="quiet" centered={tall}>
          {t('pro.payOnce')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    paddingBottom: SPACE.tight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
  },
  sideBySide: { flexDirection: 'row' },
  words: { flexShrink: 1 },
});
