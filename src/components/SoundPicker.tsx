import { useTranslation } from 'react-i18next';
import { useSketchbook } from '../context/SketchbookContext';
import { SOUND_IDS, type SoundId } from '../music/sounds';
import ChoiceGrid from './ChoiceGrid';
import Sheet, { type PickerProps } from './Sheet';

const SAMPLE_PITCH = 60;
const SAMPLE_VELOCITY = 90;

interface Props extends PickerProps {
  value: SoundId;
  onChange: (soundId: SoundId) => void;
}

/** Each sound plays as it is chosen, and the sheet stays open to compare them. */
export default function SoundPicker({ value, onChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const { playback } = useSketchbook();

  function choose(soundId: SoundId) {
    playback.audition(SAMPLE_PITCH, soundId, SAMPLE_VELOCITY);
    onChange(soundId);
  }

  return (
    <Sheet title={t('music.soundTitle')} {...sheet}>
      <ChoiceGrid
        label={t('music.soundTitle')}
        columns={2}
        choices={SOUND_IDS.map(id => ({
          value: id,
          label: t(`music.sound.${id}`),
        }))}
        value={value}
        onChoose={choose}
      />
    </Sheet>
  );
}
