import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import Icon from '../Icon';
import Text from '../Text';
import Section from './Section';

const PROMISES = [
  { about: 'data', icon: 'privacy' },
  { about: 'sound', icon: 'microphone' },
  { about: 'ideas', icon: 'phone' },
] as const;

export default function PrivacySection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about.privacy')}>
      {PROMISES.map(({ about, icon }) => (
        <View key={about} style={styles.promise}>
          <Icon name={icon} color="green" />
          <Text style={styles.words}>
            {t(`settings.about.promise.${about}`)}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  promise: {
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
    flexDirection: 'row',
    gap: SPACE.gap,
  },
  words: { flex: 1 },
});
