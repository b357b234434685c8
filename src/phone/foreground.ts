import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../services/device';

/** An iPhone under a prompt or Control Centre is `inactive`, and has not left. */
export function watchForeground(
  appState: Pick<typeof AppState, 'addEventListener'>,
): Device['onForeground'] {
  const inForeground = createStore<boolean>(() => true);

  appState.addEventListener('change', status => {
    if (status === 'active') inForeground.setState(true);
    if (status === 'background') inForeground.setState(false);
  });

  return listener => inForeground.subscribe(now => listener(now));
}
