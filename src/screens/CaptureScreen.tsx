import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import CapturePrompt from '../components/capture/CapturePrompt';
import CurrentSketch from '../components/capture/CurrentSketch';
import LiveCard from '../components/capture/LiveCard';
import RecordControls from '../components/capture/RecordControls';
import ReplaceSketchDialog from '../components/capture/ReplaceSketchDialog';
import { useOpenNewSketch } from '../components/capture/useOpenNewSketch';
import Screen from '../components/Screen';
import { useSketchbook } from '../context/SketchbookContext';
import { SPACE, useSideways } from '../theme/metrics';

export default function CaptureScreen() {
  const { t } = useTranslation();
  const { recorder, playback } = useSketchbook();
  const sideways = useSideways();
  const recording = useStore(
    recorder.state,
    ({ status }) => status === 'recording' || status === 'stopping',
  );

  useOpenNewSketch();
  useFocusEffect(
    useCallback(
      () => () => {
        void recorder.stop();
        playback.stop();
      },
      [recorder, playback],
    ),
  );

  return (
    <Screen title={t('common.tab.Capture')}>
      <View style={[styles.page, sideways && styles.pageSideways]}>
        <View style={[styles.page, sideways && styles.cardsSideways]}>
          {recording ? (
            <LiveCard />
          ) : (
            <>
              <CapturePrompt />
              <CurrentSketch />
            </>
          )}
        </View>
        <RecordControls recording={recording} />
      </View>
      <ReplaceSketchDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.gap },
  pageSideways: { flexDirection: 'row' },
  cardsSideways: { flexBasis: 0 },
});
