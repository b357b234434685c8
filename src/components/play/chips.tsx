import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useProGate } from '../../context/useProGate';
import { useMusicNames } from '../../i18n/useMusicNames';
import Chip from '../Chip';
import KeyPicker from '../KeyPicker';
import SoundPicker from '../SoundPicker';
import { useInstrument } from './useInstrument';
import { usePressWhilePlaying } from './usePressWhilePlaying';

export function KeyChip() {
  const { t } = useTranslation();
  const { keyName } = useMusicNames();
  const [instrument, state] = useInstrument();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Chip
        opensPicker
        label={keyName(state)}
        accessibilityHint={t('music.keyAndScale')}
        onPress={() => setOpen(true)}
      />
      <KeyPicker
        visible={open}
        value={state}
        onChange={instrument.setKey}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function SoundChip() {
  const { t } = useTranslation();
  const [instrument, { soundId }] = useInstrument();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Chip
        opensPicker
        label={t(`music.sound.${soundId}`)}
        accessibilityHint={t('music.soundTitle')}
        onPress={() => setOpen(true)}
      />
      <SoundPicker
        visible={open}
        value={soundId}
        onChange={instrument.setSound}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function ScaleLockChip() {
  const { t } = useTranslation();
  const [instrument, { scaleLock }] = useInstrument();

  return (
    <Chip
      label={t('play.scaleLock')}
      checked={scaleLock}
      onPress={() => instrument.setScaleLock(!scaleLock)}
    />
  );
}

export function ChordsChip() {
  const { t } = useTranslation();
  const { locked, openUpgrade } = useProGate('chords');
  const [instrument, { chordMode }] = useInstrument();

  return (
    <Chip
      label={t('play.chords')}
      checked={chordMode}
      locked={locked}
      onPress={locked ? openUpgrade : () => instrument.setChordMode(!chordMode)}
    />
  );
}

export function SustainChip() {
  const { t } = useTranslation();
  const [instrument, { sustain }] = useInstrument();
  const { gesture, onPress } = usePressWhilePlaying(() =>
    instrument.setSustain(!sustain),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Chip label={t('play.sustain')} checked={sustain} onPress={onPress} />
    </GestureDetector>
  );
}
