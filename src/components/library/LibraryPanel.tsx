import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useProGate } from '../../context/useProGate';
import { useSideways } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Button from '../Button';
import EmptyState from '../EmptyState';
import FannedMelodies from './FannedMelodies';

/** Says why there is no list to show, and what to do next. */
export default function LibraryPanel({ filedCount }: { filedCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const sideways = useSideways();
  const { ideas } = useSketchbook();
  const { libraryStatus, unreadableCount, sketchId } = useStore(ideas.state);
  const { locked, openUpgrade } = useProGate('library');

  if (locked) {
    const body =
      filedCount > 0
        ? t('library.locked.kept', { count: filedCount })
        : t('library.locked.body');
    return (
      <EmptyState
        picture={sideways ? undefined : <FannedMelodies />}
        title={t('library.locked.title')}
        body={body}
      >
        <Button
          icon="lock"
          label={t('library.locked.action')}
          onPress={openUpgrade}
        />
      </EmptyState>
    );
  }

  if (libraryStatus === 'loading') {
    return (
      <EmptyState title={t('library.loading')}>
        <ActivityIndicator color={palette.green} />
      </EmptyState>
    );
  }

  if (libraryStatus === 'failed' || unreadableCount > 0) {
    const title =
      libraryStatus === 'failed'
        ? t('library.failed')
        : t('library.unreadable', { count: unreadableCount });
    return (
      <EmptyState
        icon="warning"
        title={title}
        body={t('library.nothingDeleted')}
      >
        <Button
          icon="retry"
          label={t('common.tryAgain')}
          onPress={() => void ideas.loadLibrary()}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState title={t('library.empty.title')} body={t('library.empty.body')}>
      <Button
        icon="microphone"
        label={t('library.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
      />
      {sketchId && (
        <Button
          tone="plain"
          label={t('library.empty.openSketch')}
          onPress={() => navigation.navigate('Grid', { ideaId: sketchId })}
        />
      )}
    </EmptyState>
  );
}
