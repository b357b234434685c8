import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { PALETTES, useAppearance, type Palette } from './palette';

/** Builds a component's styles once for each appearance, and gives a hook to read them. */
export function makeStyles<
  Styles extends Record<string, ViewStyle | TextStyle>,
>(build: (palette: Palette) => Styles) {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useAppearance()];
  };
}
