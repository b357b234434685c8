import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMusicNames } from '../../i18n/useMusicNames';
import type { Idea } from '../../ideas/idea';
import { setKey, transposeToKey } from '../../ideas/ideaEdits';
import type { Key } from '../../music/scales';
import Dialog from '../Dialog';
import KeyPicker from '../KeyPicker';
import type { PickerProps } from '../Sheet';
import KeySuggestions from './KeySuggestions';
import type { TryEdit } from './useEditing';

interface Props extends PickerProps {
  idea: Idea;
  tryEdit: TryEdit;
}

export default function KeySheet({ idea, tryEdit, ...sheet }: Props) {
  const { t } = useTranslation();
  const { keyName } = useMusicNames();
  const [askedKey, setAskedKey] = useState<Key | null>(null);
  const hasNotes = idea.notes.length > 0;
  const nameKey = (key: Key) => tryEdit(current => setKey(current, key));

  function choose(key: Key) {
    if (hasNotes && key.keyRoot !== idea.keyRoot) setAskedKey(key);
    else nameKey(key);
  }

  function answer(edit: typeof transposeToKey, key: Key) {
    setAskedKey(null);
    sheet.onClose();
    tryEdit(current => edit(current, key));
  }

  return (
    <>
      <KeyPicker value={idea} onChange={choose} {...sheet}>
        {hasNotes && <KeySuggestions idea={idea} onChoose={nameKey} />}
      </KeyPicker>
      {askedKey && (
        <Dialog
          visible
          title={t('grid.key.transposeTitle')}
          body={t('grid.key.transposeBody', {
            from: keyName(idea),
            to: keyName(askedKey),
          })}
          onDismiss={() => setAskedKey(null)}
          actions={[
            {
              label: t('grid.key.keepNotes'),
              onPress: () => answer(setKey, askedKey),
            },
            {
              label: t('grid.key.transpose'),
              tone: 'green',
              onPress: () => answer(transposeToKey, askedKey),
            },
          ]}
        />
      )}
    </>
  );
}
