import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_TAKE_SECONDS } from '../../capture/recorder';
import { useSketchbook } from '../../context/SketchbookContext';
import { useSetting } from '../../context/useSetting';
import { SPACE, TOUCH_SIZE } from '../../theme/metrics';
import Chip from '../Chip';
import Text from '../Text';
import RecordButton from './RecordButton';

export default function RecordControls({ recording }: { recording: boolean }) {
  const { t } = useTranslation();
  const { recorder } = useSketchbook();
  const [countIn, setCountIn] = useSetting('countIn');
  const seconds = useStore(recorder.heard, heard =>
    Math.floor(heard.elapsedSeconds),
  );

  function startOrStop() {
    if (recorder.state.getState().status === 'idle') void recorder.start();
    else void recorder.stop();
  }

  return (
    <View style={styles.controls}>
      {recording && (
        <View role="timer" accessible style={styles.timer}>
          <Text variant="display" tabular>
            {clockTime(seconds)}
          </Text>
          <Text color="quiet">/ {clockTime(MAX_TAKE_SECONDS)}</Text>
        </View>
      )}
      <RecordButton
        recording={recording}
        progress={Math.max(0, seconds) / MAX_TAKE_SECONDS}
        onPress={startOrStop}
      />
      <View style={styles.footnote}>
        {recording ? (
          <Text aria-live="polite" variant="detail" color="quiet" centered>
            {t(seconds < 0 ? 'capture.countingIn' : 'capture.listening')}
          </Text>
        ) : (
          <Chip
            icon="timer"
            checked={countIn}
            label={t(countIn ? 'capture.countInOn' : 'capture.countInOff')}
            onPress={() => setCountIn(!countIn)}
          />
        )}
      </View>
    </View>
  );
}

/** 7 is "0:07", and −2, during the count-in, is "−0:02". */
function clockTime(seconds: number): string {
  const sign = seconds < 0 ? '−' : '';
  const whole = Math.abs(seconds);
  return `${sign}${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  controls: {
    minWidth: 230,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
  timer: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.small,
    marginBottom: SPACE.tight,
  },
  footnote: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
