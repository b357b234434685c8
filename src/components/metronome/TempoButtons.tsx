import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { systemNowMs } from '../../midi/systemClock';
import { SPACE } from '../../theme/metrics';
import Button from '../Button';

export default function TempoButtons() {
  const { t } = useTranslation();
  const { metronome } = useSketchbook();
  const running = useStore(metronome.state, state => state.running);
  const landedAtMs = useRef<number | null>(null);

  /** The beat is where the finger lands. A screen reader's press has no landing. */
  function countTap() {
    metronome.tap(landedAtMs.current ?? systemNowMs());
    landedAtMs.current = null;
  }

  return (
    <View style={styles.row}>
      <Button
        tone="soft"
        icon="tap"
        label={t('metronome.tapTempo')}
        accessibilityHint={t('metronome.tapHint')}
        onPressIn={() => (landedAtMs.current = systemNowMs())}
        onPress={countTap}
        // Android's own touch sound would come off the beat.
        android_disableSound
        style={styles.button}
      />
      <Button
        icon={running ? 'stop' : 'play'}
        label={t(running ? 'metronome.stop' : 'metronome.start')}
        onPress={running ? metronome.stop : metronome.start}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.small },
  button: { flex: 1, minHeight: 80, paddingHorizontal: SPACE.small },
});
