import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useProGate } from '../../context/useProGate';
import { SPACE } from '../../theme/metrics';
import Icon from '../Icon';
import Text from '../Text';

/** Shows that Play also reaches the computer. */
export default function UsbSign() {
  const { t } = useTranslation();
  const { midi } = useSketchbook();
  const connected = useStore(
    midi.state,
    state => state.usbState === 'connected',
  );
  const { locked } = useProGate('usbMidi');
  if (locked || !connected) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('grid.usb.connected')}
      style={styles.sign}
    >
      <Icon name="usb" color="green" size={18} />
      <Text variant="caption" color="green" maxFontSizeMultiplier={1.2}>
        {t('grid.usb.short')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    paddingLeft: SPACE.tight,
    paddingRight: SPACE.gap,
  },
});
