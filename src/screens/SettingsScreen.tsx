import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen';
import AppSection from '../components/settings/AppSection';
import ProCard from '../components/settings/ProCard';
import SoundSection from '../components/settings/SoundSection';
import UsbSection from '../components/settings/UsbSection';
import Text from '../components/Text';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.settings')} leave="back">
      <ProCard />
      <SoundSection />
      <UsbSection />
      <AppSection />
      <Text variant="detail" color="quiet" centered>
        {t('settings.offline')}
      </Text>
    </Screen>
  );
}
