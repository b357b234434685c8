import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../app.json';
import { version } from '../../package.json';
import Mark from '../components/Mark';
import Screen from '../components/Screen';
import LicenceSection from '../components/settings/LicenceSection';
import PrivacySection from '../components/settings/PrivacySection';
import Text from '../components/Text';
import { SPACE } from '../theme/metrics';

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')} leave="back">
      <View style={styles.masthead}>
        <Mark size={84} />
        <Text variant="title">{displayName}</Text>
        <Text variant="label" color="quiet" selectable>
          {t('settings.about.version', { version })}
        </Text>
        <Text variant="detail" color="quiet" centered>
          {t('settings.about.name')}
        </Text>
      </View>
      <PrivacySection />
      <LicenceSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { padding: SPACE.gap, alignItems: 'center', gap: SPACE.tight },
});
