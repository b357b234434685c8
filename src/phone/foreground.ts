import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { PhonePlatform } from '../services/device';

/** Tells leaving the app apart from a system prompt that is shown over it. */
export function createForeground(
  appState: Pick<typeof AppState, 'addEventListener'>,
  platform: PhonePlatform,
) {
  const inForeground = createStore<boolean>(() => true);
  let prompts = 0;

  appState.addEventListener('change', status => {
    // An iPhone is `inactive` under a prompt. Android says `background`, which
    // would cancel the very take that is asking for the microphone.
    const underPrompt = platform === 'android' && prompts > 0;
    if (status === 'active') inForeground.setState(true);
    if (status === 'background' && !underPrompt) inForeground.setState(false);
  });

  return {
    onChange: (listener: (inForeground: boolean) => void) =>
      inForeground.subscribe(now => listener(now)),
    async duringPrompt<Answer>(ask: () => Promise<Answer>) {
      prompts += 1;
      try {
        return await ask();
      } finally {
        prompts -= 1;
      }
    },
  };
}
