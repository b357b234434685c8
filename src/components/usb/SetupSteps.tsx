import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSketchbook } from '../../context/SketchbookContext';
import { setupSteps, type SetupStep } from '../../midi/setupSteps';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { TONES } from '../../theme/tones';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

const BADGES = {
  done: TONES.soft,
  next: { fill: 'gold', ink: 'softGold' },
  later: TONES.control,
} as const;

export default function SetupSteps() {
  const { device, midi } = useSketchbook();
  const reason = useStore(midi.state, state => state.reason);
  return (
    <Card style={styles.card}>
      {setupSteps(device.platform, reason).map(step => (
        <Step key={step.name} {...step} />
      ))}
    </Card>
  );
}

function Step({ name, number, progress }: SetupStep) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fill, ink } = BADGES[progress];
  const title = t(`usb.step.${name}.title`);
  const body = t(`usb.step.${name}.body`);
  const spoken = `${t(`usb.progress.${progress}`, { number })}: ${title}. ${body}`;

  return (
    <View accessible aria-label={spoken} style={styles.step}>
      <View style={[styles.badge, { backgroundColor: palette[fill] }]}>
        {progress === 'done' ? (
          <Icon name="check" color={ink} size={18} />
        ) : (
          <Text variant="label" color={ink}>
            {number}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="quiet">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.page, gap: SPACE.page },
  step: { flexDirection: 'row', gap: SPACE.gap },
  badge: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
