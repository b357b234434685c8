import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** A Pro control that a free user sees. */
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and pressed and disabled looks. */
export default function Touchable({
  label,
  locked,
  style,
  ...pressableProps
}: TouchableProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={locked ? t('common.needsPro', { label }) : label}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
