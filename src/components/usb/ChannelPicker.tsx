import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/useSetting';
import { range } from '../../music/numbers';
import { MIDI_CHANNEL_COUNT } from '../../settings/settings';
import ChoiceGrid from '../ChoiceGrid';
import Sheet, { type PickerProps } from '../Sheet';
import Text from '../Text';

const CHANNELS = range(1, MIDI_CHANNEL_COUNT).map(value => ({
  value,
  label: String(value),
}));

export default function ChannelPicker({ visible, onClose }: PickerProps) {
  const { t } = useTranslation();
  const [channel, setChannel] = useSetting('midiChannel');

  function choose(chosen: number) {
    setChannel(chosen);
    onClose();
  }

  return (
    <Sheet title={t('usb.channelTitle')} visible={visible} onClose={onClose}>
      <ChoiceGrid
        label={t('usb.channelTitle')}
        columns={4}
        choices={CHANNELS}
        value={channel}
        onChoose={choose}
      />
      <Text variant="detail" color="quiet" centered>
        {t('usb.channelHint')}
      </Text>
    </Sheet>
  );
}
