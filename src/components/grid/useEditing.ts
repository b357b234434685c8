import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSketchbook } from '../../context/SketchbookContext';
import type { Edit } from '../../ideas/edit';
import { createEditor } from '../../ideas/editor';
import { MAX_BEATS, MAX_NOTES, MAX_TITLE_LENGTH } from '../../ideas/idea';
import { MAX_BPM, MIN_BPM } from '../../music/beats';

const LIMITS = {
  notes: MAX_NOTES,
  beats: MAX_BEATS,
  characters: MAX_TITLE_LENGTH,
  slowest: MIN_BPM,
  fastest: MAX_BPM,
};

/** Makes an edit, or tells the user why not and returns false. */
export type TryEdit = (edit: Edit) => boolean;

/** An editor that lasts as long as the screen does. */
export function useEditing(ideaId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ideas, pro, toasts } = useSketchbook();
  const [editor] = useState(() => createEditor({ ideaId, ideas, pro }));

  const tryEdit: TryEdit = edit => {
    const refusal = editor.apply(edit);
    if (refusal === 'proScale') navigation.navigate('Upgrade');
    else if (refusal) toasts.show(t(`grid.refusal.${refusal}`, LIMITS));
    return refusal === null;
  };

  return { editor, tryEdit };
}
