import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import Card from '../Card';
import EmptyState from '../EmptyState';
import MicrophoneProblem from '../MicrophoneProblem';

/** Invites a take, or says why the last one gave no idea. */
export default function CapturePrompt() {
  const { t } = useTranslation();
  const { recorder } = useSketchbook();
  const problem = useStore(recorder.state, state => state.problem);
  return (
    <Card style={styles.card}>
      {problem === null && (
        <EmptyState
          title={t('capture.welcomeTitle')}
          body={t('capture.welcomeBody')}
        />
      )}
      {problem === 'noMelody' && (
        <EmptyState
          icon="music"
          title={t('capture.noMelodyTitle')}
          body={t('capture.noMelodyBody')}
        />
      )}
      {(problem === 'denied' || problem === 'failed') && (
        <MicrophoneProblem
          problem={problem}
          onRetry={() => void recorder.start()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
