import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../theme/metrics';
import { usePalette, type ColorRole } from '../theme/palette';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import type { IconName } from './icons';
import Touchable, { type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** With a tone it is a filled circle; without, a bare icon in `color`. */
  tone?: Tone;
  color?: ColorRole;
  size?: number;
}

export default function IconButton({
  icon,
  tone,
  color,
  size = TOUCH_SIZE,
  style,
  ...touchable
}: IconButtonProps) {
  const palette = usePalette();
  const fill = tone && { backgroundColor: palette[TONES[tone].fill] };
  return (
    <Touchable
      style={[styles.button, { width: size, height: size }, fill, style]}
      {...touchable}
    >
      <Icon name={icon} color={tone ? TONES[tone].ink : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
