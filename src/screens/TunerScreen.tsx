import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Card from '../components/Card';
import MicrophoneProblem from '../components/MicrophoneProblem';
import Screen from '../components/Screen';
import Dial from '../components/tuner/Dial';
import Figures from '../components/tuner/Figures';
import NoteName from '../components/tuner/NoteName';
import ReferenceStepper from '../components/tuner/ReferenceStepper';
import { useListenWhileInView } from '../components/tuner/useListenWhileInView';
import VerdictPill from '../components/tuner/VerdictPill';
import { useSketchbook } from '../context/SketchbookContext';
import { SPACE, useSideways } from '../theme/metrics';

export default function TunerScreen() {
  const { t } = useTranslation();
  const { tuner } = useSketchbook();
  const { status } = useStore(tuner.state);
  const sideways = useSideways();

  useListenWhileInView();

  return (
    <Screen
      title={t('common.tab.Tuner')}
      actions={sideways && <ReferenceStepper />}
    >
      <Card style={styles.main}>
        {status === 'denied' || status === 'failed' ? (
          <MicrophoneProblem
            problem={status}
            onRetry={() => void tuner.start()}
          />
        ) : (
          <View style={[styles.meter, sideways && styles.meterSideways]}>
            <Dial />
            <View
              style={[styles.readouts, sideways && styles.readoutsSideways]}
            >
              <NoteName />
              <VerdictPill />
              <Figures />
            </View>
          </View>
        )}
      </Card>
      {!sideways && (
        <Card style={styles.reference}>
          <ReferenceStepper />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
  meter: { flexGrow: 1, padding: SPACE.page },
  meterSideways: { flexDirection: 'row', paddingVertical: SPACE.small },
  readouts: { flexGrow: 1, justifyContent: 'space-around', gap: SPACE.small },
  readoutsSideways: { flexGrow: 0, width: '50%' },
  reference: { paddingVertical: SPACE.gap, paddingHorizontal: SPACE.page },
});
