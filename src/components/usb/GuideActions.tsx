import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useProGate } from '../../context/useProGate';
import { useSetting } from '../../context/useSetting';
import { SPACE } from '../../theme/metrics';
import Button from '../Button';

const TEST_NOTE = { pitch: 60, velocity: 100, lengthMs: 500 };

export default function GuideActions() {
  const { t } = useTranslation();
  const { device, midi, playback, toasts } = useSketchbook();
  const { locked, openUpgrade } = useProGate('usbMidi');
  const [channel] = useSetting('midiChannel');
  const connected = useStore(
    midi.state,
    state => state.usbState === 'connected',
  );

  function sendTestNote() {
    midi.tap(TEST_NOTE.pitch, TEST_NOTE.velocity, TEST_NOTE.lengthMs);
    toasts.show(t('usb.testNoteSent', { channel }));
  }

  function silence() {
    playback.stop();
    midi.allNotesOff();
    toasts.show(t('usb.allNotesOffSent'));
  }

  if (locked) {
    return <Button locked label={t('usb.unlock')} onPress={openUpgrade} />;
  }
  return (
    <View style={styles.row}>
      <Button
        tone="soft"
        label={t('usb.allNotesOff')}
        // On Android, music apps on the phone get the notes without a cable.
        disabled={!connected && device.platform === 'ios'}
        onPress={silence}
        style={styles.button}
      />
      <Button
        label={t('usb.testNote')}
        disabled={!connected}
        onPress={sendTestNote}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.small },
  button: { flex: 1 },
});
