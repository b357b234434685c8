import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/Card';
import Row from '../components/Row';
import Screen from '../components/Screen';
import ChannelPicker from '../components/usb/ChannelPicker';
import ConnectionCard from '../components/usb/ConnectionCard';
import GuideActions from '../components/usb/GuideActions';
import HelpSheet from '../components/usb/HelpSheet';
import SetupSteps from '../components/usb/SetupSteps';
import { useSetting } from '../context/useSetting';

export default function UsbGuideScreen() {
  const { t } = useTranslation();
  const [channel] = useSetting('midiChannel');
  const [muted, setMuted] = useSetting('muteWhileConnected');
  const [sheet, setSheet] = useState<'channel' | 'help' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Screen title={t('usb.title')} leave="back" footer={<GuideActions />}>
      <ConnectionCard />
      <SetupSteps />
      <Card>
        <Row
          icon="channel"
          label={t('usb.channel')}
          value={String(channel)}
          onPress={() => setSheet('channel')}
        />
        <Row
          icon="mute"
          label={t('usb.mute')}
          detail={t('usb.muteHint')}
          checked={muted}
          onPress={() => setMuted(!muted)}
        />
        <Row
          icon="help"
          label={t('usb.help.title')}
          onPress={() => setSheet('help')}
        />
      </Card>
      <ChannelPicker visible={sheet === 'channel'} onClose={closeSheet} />
      <HelpSheet visible={sheet === 'help'} onClose={closeSheet} />
    </Screen>
  );
}
