import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSketchbook } from '../../context/SketchbookContext';
import { useProGate } from '../../context/useProGate';
import type { Idea } from '../../ideas/idea';
import type { IconName } from '../icons';

export interface IdeaAction {
  icon: IconName;
  label: string;
  detail?: string;
  locked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Save to Library, Export .mid and Open in Play. */
export function useIdeaActions(
  idea: Idea,
  askForTitle: () => void,
): IdeaAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exporter, instrument, pro, toasts } = useSketchbook();
  const library = useProGate('library');
  const exporting = useProGate('export');
  const scales = useProGate('allScales');
  // An idea keeps its scale when Pro ends, but Play will not take it.
  const scaleLocked = !pro.allowsScale(idea.scaleId);

  async function exportIdea() {
    const outcome = await exporter.exportIdea(idea);
    if (outcome === 'locked') exporting.openUpgrade();
    if (outcome === 'failed') toasts.show(t('grid.exportFailed'));
  }

  function openInPlay() {
    instrument.setKey({ keyRoot: idea.keyRoot, scaleId: idea.scaleId });
    instrument.setSound(idea.soundId);
    navigation.navigate('Tabs', { screen: 'Play' }, { pop: true });
  }

  return [
    {
      icon: idea.isSketch ? 'file' : 'filed',
      label: t(idea.isSketch ? 'grid.saveToLibrary' : 'grid.inLibrary'),
      locked: idea.isSketch && library.locked,
      disabled: !idea.isSketch,
      onPress: library.locked ? library.openUpgrade : askForTitle,
    },
    {
      icon: 'share',
      label: t('grid.export'),
      locked: exporting.locked,
      disabled: idea.notes.length === 0,
      onPress: () => void exportIdea(),
    },
    {
      icon: 'piano',
      label: t('grid.openInPlay'),
      locked: scaleLocked,
      onPress: scaleLocked ? scales.openUpgrade : openInPlay,
    },
  ];
}
