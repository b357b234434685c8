import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useProGate } from '../../context/useProGate';
import { makeStyles } from '../../theme/makeStyles';
import Dialog from '../Dialog';
import IdeaCard from '../IdeaCard';

/** It cannot be dismissed: a stray tap must not choose which melody is lost. */
export default function ReplaceSketchDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const focused = useIsFocused();
  const { ideas, playback } = useSketchbook();
  const { openUpgrade } = useProGate('library');
  const sketch = useStore(ideas.state, ({ byId, sketchId }) =>
    sketchId ? byId[sketchId] : null,
  );
  const take = useStore(ideas.state, ({ byId, pendingTakeId }) =>
    pendingTakeId ? byId[pendingTakeId] : null,
  );
  if (!take) return null;

  function answer(choice: 'replace' | 'keepCurrent') {
    playback.stop();
    ideas.answerTake(choice);
  }

  return (
    <Dialog
      visible={focused}
      title={t('capture.replace.title')}
      body={t('capture.replace.body')}
      actions={[
        {
          label: t('capture.replace.replace'),
          tone: 'green',
          onPress: () => answer('replace'),
        },
        {
          label: t('capture.replace.keepCurrent'),
          onPress: () => answer('keepCurrent'),
        },
        {
          label: t('capture.replace.keepBoth'),
          locked: true,
          onPress: openUpgrade,
        },
      ]}
    >
      <IdeaCard
        idea={take}
        heading={t('capture.newTake')}
        style={styles.card}
      />
      {sketch && (
        <IdeaCard
          idea={sketch}
          heading={t('capture.currentSketch')}
          style={styles.card}
        />
      )}
    </Dialog>
  );
}

const useStyles = makeStyles(palette => ({
  card: { backgroundColor: palette.page },
}));
