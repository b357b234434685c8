import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/useSetting';
import { LANGUAGE_CHOICES } from '../../settings/settings';
import ChoiceGrid from '../ChoiceGrid';
import Sheet, { type PickerProps } from '../Sheet';

export default function LanguagePicker(sheet: PickerProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');

  function choose(chosen: typeof language) {
    setLanguage(chosen);
    sheet.onClose();
  }

  return (
    <Sheet title={t('settings.language.title')} {...sheet}>
      <ChoiceGrid
        label={t('settings.language.title')}
        columns={1}
        choices={LANGUAGE_CHOICES.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChoose={choose}
      />
    </Sheet>
  );
}
