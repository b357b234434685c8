import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

const dark = {
  page: '#0C1413',
  card: '#15201E',
  control: '#1F2D2A',
  line: '#3C504B',
  text: '#EAF3EF',
  quiet: '#A5B8B1',
  green: '#5FE0B7',
  onGreen: '#04291E',
  softGreen: '#17443A',
  onSoftGreen: '#B5F5DF',
  coral: '#FF7A85',
  onCoral: '#3D0710',
  gold: '#F4C86A',
  softGold: '#3B3016',
  scrim: '#000000A6',
  whiteKey: '#E6EEEA',
  onWhiteKey: '#33443F',
  blackKey: '#101917',
  lockedWhiteKey: '#9AA6A1',
  lockedBlackKey: '#59655F',
};

export type Palette = typeof dark;
export type ColorRole = keyof Palette;

const light: Palette = {
  page: '#F1F5F1',
  card: '#FFFFFF',
  control: '#E3ECE6',
  line: '#A9BAB2',
  text: '#14211D',
  quiet: '#465852',
  green: '#0A6B52',
  onGreen: '#FFFFFF',
  softGreen: '#C8F0E0',
  onSoftGreen: '#07402F',
  coral: '#BD2643',
  onCoral: '#FFFFFF',
  gold: '#765200',
  softGold: '#FCEBC0',
  scrim: '#0C141399',
  whiteKey: '#FFFFFF',
  onWhiteKey: '#33443F',
  blackKey: '#14211D',
  lockedWhiteKey: '#C5CDC9',
  lockedBlackKey: '#8E9A95',
};

export const PALETTES = { dark, light };

function onAppearanceChange(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useAppearance(): keyof typeof PALETTES {
  return useSyncExternalStore(onAppearanceChange, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
}

export function usePalette(): Palette {
  return PALETTES[useAppearance()];
}
