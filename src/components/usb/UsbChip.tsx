import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useProGate } from '../../context/useProGate';
import Chip from '../Chip';

const LOOKS = {
  absent: { icon: 'usb', tone: 'control' },
  connected: { icon: 'usb', tone: 'soft' },
  error: { icon: 'warning', tone: 'gold' },
} as const;

export default function UsbChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { midi } = useSketchbook();
  const { locked, openUpgrade } = useProGate('usbMidi');
  const usbState = useStore(midi.state, state => state.usbState);

  if (locked) {
    return <Chip locked label={t('usb.chip.absent')} onPress={openUpgrade} />;
  }
  return (
    <Chip
      {...LOOKS[usbState]}
      label={t(`usb.chip.${usbState}`)}
      accessibilityHint={t('usb.chip.hint')}
      onPress={() => navigation.navigate('UsbGuide')}
    />
  );
}
