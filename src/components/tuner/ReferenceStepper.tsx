import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../context/useSetting';
import { MAX_A4_HZ, MIN_A4_HZ } from '../../music/pitches';
import { SPACE } from '../../theme/metrics';
import RepeatButton from '../RepeatButton';
import Text from '../Text';

/** The A4 setting, as the Tuner and Settings both show it. */
export default function ReferenceStepper() {
  const { t } = useTranslation();
  const [hz, setHz] = useSetting('a4Hz');
  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <Text variant="detail" color="quiet">
          {t('tuner.reference.title')}
        </Text>
        <Text variant="strong" tabular aria-live="polite">
          {t('tuner.reference.value', { hz })}
        </Text>
      </View>
      <RepeatButton
        icon="minus"
        tone="control"
        label={t('tuner.reference.lower')}
        disabled={hz <= MIN_A4_HZ}
        onStep={() => setHz(Math.max(MIN_A4_HZ, hz - 1))}
      />
      <RepeatButton
        icon="plus"
        tone="control"
        label={t('tuner.reference.raise')}
        disabled={hz >= MAX_A4_HZ}
        onStep={() => setHz(Math.min(MAX_A4_HZ, hz + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.tight },
});
