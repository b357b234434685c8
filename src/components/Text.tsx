import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette, type ColorRole } from '../theme/palette';
import { TYPE, type TypeVariant } from '../theme/typography';

/** Text that is large already grows less with the system's text size. */
const LARGE_FONT_SIZE = 19;

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  centered?: boolean;
  /** Digits of one width, so that a changing number holds still. */
  tabular?: boolean;
}

export default function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...textProps
}: Props) {
  const palette = usePalette();
  const type = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={type.fontSize >= LARGE_FONT_SIZE ? 1.2 : 1.6}
      style={[
        type,
        { color: palette[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
