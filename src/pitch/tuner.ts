import { createStore } from 'zustand/vanilla';
import type { MicrophoneListener } from '../services/microphone';
import type { Settings } from '../settings/settings';
import type { SharedMicrophone } from './sharedMicrophone';
import { createTunerReader, type TunerReading } from './tunerReader';

/** Nothing reports that a call has ended, so a lost microphone is tried again. */
export const RETRY_MS = 3000;
/** Digits that change faster than this cannot be read. */
const READOUT_SECONDS = 0.2;

interface TunerState {
  status: 'off' | 'listening' | 'denied' | 'failed';
}

interface Needs {
  microphone: SharedMicrophone;
  settings: Settings;
}

export function createTuner({ microphone, settings }: Needs) {
  const state = createStore<TunerState>(() => ({ status: 'off' }));
  const live = createStore<TunerReading | null>(() => null);
  const readout = createStore<TunerReading | null>(() => null);
  let reader = createTunerReader(settings.state.getState());
  let readoutAgeSeconds = 0;
  let wanted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const listener: MicrophoneListener = {
    onSamples(samples, sampleRate) {
      if (state.getState().status !== 'listening') return;
      reader.push(samples, sampleRate);
      readoutAgeSeconds += samples.length / sampleRate;
      show(reader.reading());
    },
    onLost() {
      void microphone.close(listener);
      if (wanted) enter('failed');
    },
  };

  function show(reading: TunerReading | null) {
    live.setState(reading, true);
    const sameNote = reading?.midi === readout.getState()?.midi;
    if (sameNote && readoutAgeSeconds < READOUT_SECONDS) return;
    readoutAgeSeconds = 0;
    readout.setState(reading, true);
  }

  function enter(status: TunerState['status']) {
    clearTimeout(retryTimer);
    if (status === 'failed')
      retryTimer = setTimeout(() => void resume(), RETRY_MS);
    reader = createTunerReader(settings.state.getState());
    show(null);
    state.setState({ status });
  }

  async function start(): Promise<void> {
    wanted = true;
    if (state.getState().status === 'listening') return;
    const outcome = await microphone.open(listener);
    if (wanted && outcome !== 'cancelled') enter(outcome);
  }

  async function resume(): Promise<void> {
    wanted = true;
    const allowed = await microphone.hasPermission();
    // A prompt that is still open gives its answer to the start that raised it.
    if (!wanted || microphone.isAsking()) return;
    if (allowed) await start();
    else enter('denied');
  }

  settings.state.subscribe(({ a4Hz }) => reader.setReference(a4Hz));

  return {
    state,
    /** Changes with every chunk of sound, for the needle. */
    live,
    /** Changes with the note, and otherwise a few times a second, for text. */
    readout,

    /** Listens, asking for the microphone if need be. */
    start,
    /** Listens, but never prompts: closing a prompt looks like a return to the app. */
    resume,

    stop(): Promise<void> {
      wanted = false;
      enter('off');
      return microphone.close(listener);
    },
  };
}
