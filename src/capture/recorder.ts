import { createStore } from 'zustand/vanilla';
import type { Melody } from '../ideas/idea';
import type { PitchReading } from '../pitch/pitchTracker';
import type { SharedMicrophone } from '../pitch/sharedMicrophone';
import type { MicrophoneListener } from '../services/microphone';
import type { Player } from '../services/player';
import type { Settings } from '../settings/settings';
import { playCountIn } from './countIn';
import { createTake } from './take';

export const MAX_TAKE_SECONDS = 60;

/** The second half of a double tap on Stop must not begin another take. */
const DOUBLE_TAP_MS = 400;

export type RecorderNotice = 'timeLimit' | 'cutShort';

interface RecorderState {
  status: 'idle' | 'starting' | 'recording' | 'stopping';
  /** Why the last take gave no idea. */
  problem: 'denied' | 'failed' | 'noMelody' | null;
}

interface Heard {
  /** Negative during the count-in. */
  elapsedSeconds: number;
  newReadings: PitchReading[];
}

interface Needs {
  microphone: SharedMicrophone;
  player: Player;
  settings: Settings;
  onMelody: (melody: Melody) => void;
  notify: (notice: RecorderNotice) => void;
}

/** Runs one take at a time, from the tap on Record to a melody. */
export function createRecorder({
  microphone,
  player,
  settings,
  onMelody,
  notify,
}: Needs) {
  const state = createStore<RecorderState>(() => ({
    status: 'idle',
    problem: null,
  }));
  const heard = createStore<Heard>(() => ({
    elapsedSeconds: 0,
    newReadings: [],
  }));
  let stoppedAt = -Infinity;
  let current: ReturnType<typeof beginTake> | null = null;

  // Starting the recorder restarts iOS's audio engine, so the count-in waits for the first samples.
  function beginTake(firstChunkSeconds: number) {
    const values = settings.state.getState();
    const countIn = values.countIn
      ? playCountIn(player, values, firstChunkSeconds)
      : undefined;
    const take = createTake({ a4Hz: values.a4Hz, countIn });
    return { take, countIn, elapsedSeconds: -(countIn?.endSeconds ?? 0) };
  }

  const listener: MicrophoneListener = {
    onSamples(samples, sampleRate) {
      const chunkSeconds = samples.length / sampleRate;
      current ??= beginTake(chunkSeconds);
      if (current.elapsedSeconds >= MAX_TAKE_SECONDS) return;

      current.elapsedSeconds += chunkSeconds;
      heard.setState({
        elapsedSeconds: current.elapsedSeconds,
        newReadings: current.take.push(samples, sampleRate),
      });
      if (current.elapsedSeconds >= MAX_TAKE_SECONDS) void finish('timeLimit');
    },
    onLost: cause => void finish(cause === 'failed' ? 'cutShort' : null),
  };

  async function finish(notice: RecorderNotice | null): Promise<void> {
    const { status } = state.getState();
    if (status === 'idle' || status === 'stopping') return;

    stoppedAt = Date.now();
    state.setState({ status: 'stopping' });
    await microphone.close(listener);
    const finished = current;
    current = null;
    finished?.countIn?.cancel();
    state.setState({ status: 'idle' });

    const melody = finished?.take.finish().melody;
    if (!melody) {
      state.setState({
        problem: notice === 'cutShort' ? 'failed' : 'noMelody',
      });
      return;
    }
    if (notice) notify(notice);
    onMelody(melody);
  }

  return {
    state,
    /** Changes with every chunk of sound. */
    heard,

    async start(): Promise<void> {
      const justStopped = Math.abs(Date.now() - stoppedAt) < DOUBLE_TAP_MS;
      if (state.getState().status !== 'idle' || justStopped) return;
      heard.setState(heard.getInitialState());
      state.setState({ status: 'starting', problem: null });
      if (settings.state.getState().countIn) player.wake();

      const outcome = await microphone.open(listener);
      if (state.getState().status !== 'starting') return;
      state.setState({
        status: outcome === 'listening' ? 'recording' : 'idle',
        problem: outcome === 'denied' || outcome === 'failed' ? outcome : null,
      });
    },

    /** Ends the take, if there is one, and analyses what was heard. */
    stop: () => finish(null),

    /** Drops the explanation once the user has allowed the microphone in Settings. */
    async recheckPermission(): Promise<void> {
      if (
        state.getState().problem === 'denied' &&
        (await microphone.hasPermission())
      ) {
        state.setState({ problem: null });
      }
    },
  };
}
