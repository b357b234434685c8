import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSketchbook } from '../context/SketchbookContext';
import { useProGate } from '../context/useProGate';
import { useMusicNames } from '../i18n/useMusicNames';
import { range } from '../music/numbers';
import { SCALE_IDS, type Key, type ScaleId } from '../music/scales';
import ChoiceGrid from './ChoiceGrid';
import Sheet, { type PickerProps } from './Sheet';

interface Props extends PickerProps {
  value: Key;
  /** Fires for each root or scale chosen; the sheet stays open. */
  onChange: (key: Key) => void;
  /** Shown above the roots. */
  children?: ReactNode;
}

export default function KeyPicker({
  value: { keyRoot, scaleId },
  onChange,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const { noteName } = useMusicNames();
  const { pro } = useSketchbook();
  const { openUpgrade } = useProGate('allScales');

  const roots = range(0, 11).map(root => ({
    value: root,
    label: noteName(root, { keyRoot: root, scaleId }),
  }));
  const scales = SCALE_IDS.map(id => ({
    value: id,
    label: capitalised(t(`music.scale.${id}`)),
    locked: !pro.allowsScale(id),
  }));

  function chooseScale(id: ScaleId) {
    if (pro.allowsScale(id)) {
      onChange({ keyRoot, scaleId: id });
    } else {
      sheet.onClose();
      openUpgrade();
    }
  }

  return (
    <Sheet title={t('music.keyAndScale')} {...sheet}>
      {children}
      <ChoiceGrid
        label={t('music.rootTitle')}
        columns={6}
        choices={roots}
        value={keyRoot}
        onChoose={root => onChange({ keyRoot: root, scaleId })}
      />
      <ChoiceGrid
        label={t('music.scaleTitle')}
        columns={2}
        choices={scales}
        value={scaleId}
        onChoose={chooseScale}
      />
    </Sheet>
  );
}

function capitalised(words: string): string {
  return words[0].toUpperCase() + words.slice(1);
}
