import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Card from '../components/Card';
import IdeaList from '../components/library/IdeaList';
import LibraryPanel from '../components/library/LibraryPanel';
import Screen from '../components/Screen';
import { useSketchbook } from '../context/SketchbookContext';
import { useProGate } from '../context/useProGate';
import { libraryIdeas } from '../ideas/search';

export default function LibraryScreen() {
  const { t } = useTranslation();
  const { ideas } = useSketchbook();
  const { byId, libraryStatus } = useStore(ideas.state);
  const { locked } = useProGate('library');
  const filed = useMemo(() => libraryIdeas(byId), [byId]);
  const hasList = !locked && libraryStatus === 'ready' && filed.length > 0;

  return (
    <Screen title={t('common.tab.Library')} bare={hasList}>
      {hasList ? (
        <IdeaList filed={filed} />
      ) : (
        <Card style={styles.panel}>
          <LibraryPanel filedCount={filed.length} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});
