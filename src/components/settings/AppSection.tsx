import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/useSetting';
import Row from '../Row';
import LanguagePicker from './LanguagePicker';
import Section from './Section';

export default function AppSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [language] = useSetting('language');
  const [picking, setPicking] = useState(false);

  return (
    <Section title={t('settings.section.app')}>
      <Row
        icon="language"
        label={t('settings.language.title')}
        value={t(`settings.language.${language}`)}
        onPress={() => setPicking(true)}
      />
      <Row
        icon="info"
        label={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
      <LanguagePicker visible={picking} onClose={() => setPicking(false)} />
    </Section>
  );
}
