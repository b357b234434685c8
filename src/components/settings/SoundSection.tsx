import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/useSetting';
import Row from '../Row';
import SoundPicker from '../SoundPicker';
import ReferenceSheet from './ReferenceSheet';
import Section from './Section';

export default function SoundSection() {
  const { t } = useTranslation();
  const [soundId, setSoundId] = useSetting('defaultSoundId');
  const [a4Hz] = useSetting('a4Hz');
  const [countIn, setCountIn] = useSetting('countIn');
  const [sheet, setSheet] = useState<'sound' | 'reference' | null>(null);
  const close = () => setSheet(null);

  return (
    <Section title={t('settings.section.sound')}>
      <Row
        icon="piano"
        label={t('settings.defaultSound')}
        value={t(`music.sound.${soundId}`)}
        onPress={() => setSheet('sound')}
      />
      <Row
        icon="tuner"
        label={t('settings.reference.title')}
        value={t('settings.reference.value', { hz: a4Hz })}
        onPress={() => setSheet('reference')}
      />
      <Row
        icon="timer"
        label={t('settings.countIn')}
        detail={t('settings.countInHint')}
        checked={countIn}
        onPress={() => setCountIn(!countIn)}
      />
      <SoundPicker
        visible={sheet === 'sound'}
        value={soundId}
        onChange={setSoundId}
        onClose={close}
      />
      <ReferenceSheet visible={sheet === 'reference'} onClose={close} />
    </Section>
  );
}
