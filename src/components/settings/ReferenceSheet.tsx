import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/useSetting';
import { CONCERT_A4_HZ } from '../../music/pitches';
import Button from '../Button';
import Sheet, { type PickerProps } from '../Sheet';
import Text from '../Text';
import ReferenceStepper from '../tuner/ReferenceStepper';

export default function ReferenceSheet(sheet: PickerProps) {
  const { t } = useTranslation();
  const [hz, setHz] = useSetting('a4Hz');
  return (
    <Sheet title={t('settings.reference.title')} {...sheet}>
      <ReferenceStepper />
      <Button
        tone="control"
        label={t('settings.reference.reset', { hz: CONCERT_A4_HZ })}
        disabled={hz === CONCERT_A4_HZ}
        onPress={() => setHz(CONCERT_A4_HZ)}
      />
      <Text variant="detail" color="quiet" centered>
        {t('settings.reference.hint')}
      </Text>
    </Sheet>
  );
}
