import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { useSetting } from '../../context/useSetting';
import type { UsbReason } from '../../services/midiOut';
import { SPACE } from '../../theme/metrics';
import { usePalette, type ColorRole } from '../../theme/palette';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import type { IconName } from '../icons';
import Text from '../Text';

const LOOKS: Record<UsbReason, { icon: IconName; color: ColorRole }> = {
  portOpen: { icon: 'usb', color: 'green' },
  disabled: { icon: 'lock', color: 'gold' },
  noCable: { icon: 'usb', color: 'quiet' },
  noHost: { icon: 'usb', color: 'quiet' },
  wrongMode: { icon: 'usb', color: 'gold' },
  opening: { icon: 'waiting', color: 'quiet' },
  unsupported: { icon: 'warning', color: 'gold' },
  portBusy: { icon: 'warning', color: 'gold' },
  openFailed: { icon: 'warning', color: 'gold' },
  sendFailed: { icon: 'warning', color: 'gold' },
};

/** The phone, the cable and the computer, and what is wrong between them. */
export default function ConnectionCard() {
  const { t } = useTranslation();
  const { midi } = useSketchbook();
  const { usbState, reason } = useStore(midi.state);
  const [channel] = useSetting('midiChannel');
  const { icon, color } = LOOKS[reason];
  const wire = <Wire color={color} solid={usbState === 'connected'} />;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <Icon name="phone" size={52} />
        {wire}
        <Icon name={icon} color={color} size={26} />
        {wire}
        <Icon name="computer" size={60} />
      </View>
      <View accessible aria-live="polite">
        <Text variant="subheading" centered>
          {t(`usb.status.${reason}.title`)}
        </Text>
        <Text variant="detail" color="quiet" centered>
          {t(`usb.status.${reason}.body`, { channel })}
        </Text>
      </View>
      {usbState === 'error' && (
        <Button
          tone="gold"
          icon="retry"
          label={t('common.tryAgain')}
          onPress={midi.retry}
        />
      )}
    </Card>
  );
}

function Wire({ color, solid }: { color: ColorRole; solid: boolean }) {
  const palette = usePalette();
  return (
    <Svg width={48} height={4}>
      <Line
        x1={2}
        x2={46}
        y1={2}
        y2={2}
        stroke={palette[color]}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={solid ? undefined : '1 6'}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.page + SPACE.tight, gap: SPACE.gap },
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
});
