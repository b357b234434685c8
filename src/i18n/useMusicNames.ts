import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Key } from '../music/scales';
import { spell } from '../music/spelling';

/** Names for notes and keys in the user's language. */
export function useMusicNames() {
  const { t } = useTranslation();

  return useMemo(() => {
    /** "B♭", or "Si♭". */
    function noteName(pitch: number, key?: Key): string {
      const { letter, accidental } = spell(pitch, key);
      return t(`music.letter.${letter}`) + accidental;
    }

    /** "B♭4", or "Si♭4". */
    function pitchName(pitch: number, key?: Key): string {
      return noteName(pitch, key) + spell(pitch, key).octave;
    }

    /** "A minor", or "La menor". */
    function keyName(key: Key): string {
      return `${noteName(key.keyRoot, key)} ${t(`music.scale.${key.scaleId}`)}`;
    }

    return { noteName, pitchName, keyName };
  }, [t]);
}
