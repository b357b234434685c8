import { useStore } from 'zustand';
import type { SettingsValues } from '../settings/settings';
import { useSketchbook } from './SketchbookContext';

/** Like `useState`, for one saved setting. */
export function useSetting<Name extends keyof SettingsValues>(name: Name) {
  const { settings } = useSketchbook();
  const value = useStore(settings.state, values => values[name]);
  const change = (newValue: SettingsValues[Name]) =>
    settings.change({ [name]: newValue });
  return [value, change] as const;
}
