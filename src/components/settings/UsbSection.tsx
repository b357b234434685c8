import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/useSetting';
import Row from '../Row';
import ChannelPicker from '../usb/ChannelPicker';
import Section from './Section';

export default function UsbSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [channel] = useSetting('midiChannel');
  const [picking, setPicking] = useState(false);

  return (
    <Section title={t('settings.section.usb')}>
      <Row
        icon="channel"
        label={t('settings.channel')}
        value={String(channel)}
        onPress={() => setPicking(true)}
      />
      <Row
        icon="usb"
        label={t('settings.guide')}
        onPress={() => navigation.navigate('UsbGuide')}
      />
      <ChannelPicker visible={picking} onClose={() => setPicking(false)} />
    </Section>
  );
}
