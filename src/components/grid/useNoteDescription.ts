import { useTranslation } from 'react-i18next';
import { useMusicNames } from '../../i18n/useMusicNames';
import type { Idea } from '../../ideas/idea';
import { METRES, SIXTEENTH_BEATS } from '../../music/beats';
import type { Selection } from './useSelection';

/** The selected note in words, for a screen reader. */
export function useNoteDescription(
  idea: Idea,
  { note, index }: Selection,
): string | undefined {
  const { t } = useTranslation();
  const { pitchName } = useMusicNames();
  if (!note) return undefined;

  const { barBeats, pulseBeats } = METRES[idea.timeSig];
  return t('grid.note.description', {
    name: pitchName(note.pitch, idea),
    bar: Math.floor(note.startBeat / barBeats) + 1,
    beat: (note.startBeat % barBeats) / pulseBeats + 1,
    count: note.lengthBeats / SIXTEENTH_BEATS,
    place: index + 1,
    total: idea.notes.length,
  });
}
