import type { PhonePlatform } from '../src/services/device';
import { listeners } from './listeners';

export function fakeDevice({
  platform = 'android' as PhonePlatform,
  languageTags = ['en-GB'],
} = {}) {
  const foreground = listeners<[boolean]>();
  const device = {
    platform,
    awake: false,
    settingsOpened: false,
    languageTags: () => languageTags,
    keepAwake(awake: boolean) {
      device.awake = awake;
    },
    openSettings() {
      device.settingsOpened = true;
    },
    onForeground: foreground.add,
    goToBackground: () => foreground.fire(false),
    returnToForeground: () => foreground.fire(true),
  };
  return device;
}
