import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import type { IconName } from './icons';
import LockBadge from './LockBadge';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  tone?: Tone | 'plain';
  icon?: IconName;
  busy?: boolean;
}

export default function Button({
  tone = 'green',
  icon,
  busy,
  disabled,
  style,
  ...touchable
}: Props) {
  const palette = usePalette();
  const ink = tone === 'plain' ? 'green' : TONES[tone].ink;
  const fill = tone !== 'plain' && {
    backgroundColor: palette[TONES[tone].fill],
  };
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, fill, style]}
      {...touchable}
    >
      {busy && <ActivityIndicator color={palette[ink]} />}
      {icon && <Icon name={icon} color={ink} size={20} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {touchable.label}
      </Text>
      {touchable.locked && <LockBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: 26,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  label: { flexShrink: 1 },
});
