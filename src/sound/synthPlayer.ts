import type { AudioContext } from 'react-native-audio-api';
import type { Player } from '../services/player';
import { createSynth, type Synth } from './synth';

/** The system may refuse us the speaker, as in a call. The next wake asks again. */
const ignoreRefusal = () => {};

/** The built-in sounds. The audio context is made on first use, not at launch. */
export function createSynthPlayer(createContext: () => AudioContext): Player {
  let madeSynth: Synth | undefined;
  // Suspending takes a moment, in which the context still says it is running.
  let asleep = false;

  const synth = () => (madeSynth ??= createSynth(createContext()));

  return {
    wake() {
      const { context } = synth();
      if (asleep || context.state !== 'running') {
        context.resume().catch(ignoreRefusal);
      }
      asleep = false;
    },

    sleep() {
      asleep = true;
      madeSynth?.silence();
      madeSynth?.context.suspend().catch(ignoreRefusal);
    },

    nowSeconds: () => madeSynth?.context.currentTime ?? 0,
    startTone: (tone, atSeconds) => synth().startTone(tone, atSeconds),
    click: (accent, atSeconds) => synth().click(accent, atSeconds),
  };
}
