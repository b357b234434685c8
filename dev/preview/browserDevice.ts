import type { Device } from '../../src/services/device';

export const browserDevice: Device = {
  platform: new URLSearchParams(location.search).has('iphone')
    ? 'ios'
    : 'android',
  languageTags: () => [...navigator.languages],
  // A computer's screen stays on by its own settings.
  keepAwake: () => {},
  openSettings: () =>
    alert('Allow the microphone in this site’s browser settings.'),
  onForeground(listener) {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};
