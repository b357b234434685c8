import type {
  AudioManager,
  AudioRecorder,
  SessionOptions,
} from 'react-native-audio-api';
import type { Microphone, MicrophoneListener } from '../services/microphone';
import type { Unsubscribe } from '../services/unsubscribe';

/** Only a wish: each buffer says what the device really delivered. */
const FORMAT = { sampleRate: 44100, bufferLength: 1024, channelCount: 1 };

/** Measurement mode turns off the processing that fades a held note as noise. */
const RECORDING_SESSION: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker'],
};
/**
 * Restored after each recording, as measurement mode also lowers the speaker.
 * Without mixing, opening Play would stop the song that the user is playing along to.
 */
const PLAYING_SESSION: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'default',
  iosOptions: ['mixWithOthers'],
};

export function createPhoneMicrophone(
  audioManager: typeof AudioManager,
  recorder: AudioRecorder,
): Microphone {
  /** Set from the moment a start begins until its stop is complete. */
  let stopWatching: Unsubscribe | null = null;

  audioManager.setAudioSessionOptions(PLAYING_SESSION);

  function watchForLoss({ onLost }: MicrophoneListener): Unsubscribe {
    const interruptions = audioManager.addSystemEventListener(
      'interruption',
      ({ type }) => {
        if (type === 'began') onLost('interrupted');
      },
    );
    // On Android this takes the audio focus, which pauses other apps' sound.
    audioManager.observeAudioInterruptions('gainTransientExclusive');
    recorder.onError(() => onLost('failed'));
    return () => {
      recorder.clearOnError();
      audioManager.observeAudioInterruptions(false);
      interruptions.remove();
    };
  }

  async function record({ onSamples }: MicrophoneListener) {
    audioManager.setAudioSessionOptions(RECORDING_SESSION);
    await audioManager.setAudioSessionActivity(true);
    const ready = recorder.onAudioReady(FORMAT, ({ buffer, numFrames }) => {
      const samples = buffer.getChannelData(0).subarray(0, numFrames);
      onSamples(samples, buffer.sampleRate);
    });
    if (ready.status === 'error') throw new Error(ready.message);
    const started = await recorder.start();
    if (started.status === 'error') throw new Error(started.message);
  }

  function release() {
    recorder.clearOnAudioReady();
    stopWatching?.();
    stopWatching = null;
    audioManager.setAudioSessionOptions(PLAYING_SESSION);
  }

  async function start(listener: MicrophoneListener) {
    if (stopWatching) throw new Error('The microphone is already recording');
    stopWatching = watchForLoss(listener);
    try {
      await record(listener);
    } catch (error) {
      release();
      throw error;
    }
  }

  async function stop() {
    if (!stopWatching) return;
    // A recorder that has broken refuses to stop, and is let go all the same.
    await recorder.stop().catch(() => {});
    release();
  }

  const hasPermission = async () =>
    (await audioManager.checkRecordingPermissions()) === 'Granted';

  return {
    hasPermission,
    async requestPermission() {
      // Android can pause the app for a request even when it has nothing to ask.
      if (await hasPermission()) return true;
      return (await audioManager.requestRecordingPermissions()) === 'Granted';
    },
    start,
    stop,
  };
}
