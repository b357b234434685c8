import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import type { IconName } from './icons';
import LockBadge from './LockBadge';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon?: IconName;
  tone?: Tone;
  /** Makes it a switch, ticked when on. */
  checked?: boolean;
  /** Shows that it opens a picker. */
  opensPicker?: boolean;
}

export default function Chip({
  checked,
  icon = checked ? 'check' : undefined,
  tone = checked ? 'soft' : 'control',
  opensPicker,
  style,
  ...touchable
}: Props) {
  const palette = usePalette();
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      style={[styles.target, style]}
      {...touchable}
    >
      <View style={[styles.face, { backgroundColor: palette[fill] }]}>
        {icon && <Icon name={icon} color={ink} size={16} />}
        <Text
          variant="label"
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {touchable.label}
        </Text>
        {opensPicker && <Icon name="menu" color={ink} size={16} />}
        {touchable.locked && <LockBadge />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  face: {
    minHeight: 40,
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
