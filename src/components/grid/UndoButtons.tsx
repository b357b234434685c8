import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Editor } from '../../ideas/editor';
import IconButton from '../IconButton';

export default function UndoButtons({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const { done, undone } = useStore(editor.state);
  return (
    <>
      <IconButton
        icon="undo"
        label={t('grid.undo')}
        disabled={done.length === 0}
        onPress={editor.undo}
      />
      <IconButton
        icon="redo"
        label={t('grid.redo')}
        disabled={undone.length === 0}
        onPress={editor.redo}
      />
    </>
  );
}
