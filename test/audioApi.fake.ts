import { nativeEvent } from './nativeEvent';

type Listener = ((event?: object) => void) | null;

/** What the phone's microphone uses of react-native-audio-api. */
export function fakeAudioApi() {
  const interruptions = nativeEvent<{ type: 'began' | 'ended' }>();
  let onAudio: Listener = null;
  let onError: Listener = null;

  const phone = {
    permission: 'Undetermined',
    answerToPrompt: 'Granted',
    prompts: 0,
    session: { iosCategory: 'playback', iosMode: 'default' },
    inCall: false,
    broken: false,
    recording: false,
    holdsFocus: false,
    hear(samples: number[], sampleRate: number, numFrames = samples.length) {
      const getChannelData = () => Float32Array.from(samples);
      onAudio?.({ buffer: { sampleRate, getChannelData }, numFrames });
    },
    interrupt(type: 'began' | 'ended') {
      if (phone.holdsFocus) interruptions.emit({ type });
    },
    breakDown() {
      phone.broken = true;
      onError?.();
    },
  };

  const result = (succeeded: boolean) =>
    succeeded
      ? { status: 'success' }
      : { status: 'error', message: 'The recorder failed' };

  const audioManager = {
    checkRecordingPermissions: async () => phone.permission,
    async requestRecordingPermissions() {
      phone.prompts += 1;
      return phone.answerToPrompt;
    },
    setAudioSessionOptions(session: typeof phone.session) {
      phone.session = session;
    },
    async setAudioSessionActivity() {
      if (phone.inCall) throw new Error('A call has the audio');
    },
    observeAudioInterruptions(focus: string | false) {
      phone.holdsFocus = focus !== false;
    },
    addSystemEventListener: (_: string, listener: () => void) =>
      interruptions.subscribe(listener),
  };

  const recorder = {
    onAudioReady(_: object, listener: Listener) {
      onAudio = listener;
      return result(true);
    },
    clearOnAudioReady: () => (onAudio = null),
    onError: (listener: Listener) => (onError = listener),
    clearOnError: () => (onError = null),
    async start() {
      const canRecord = phone.session.iosCategory === 'playAndRecord';
      phone.recording = canRecord && !phone.broken;
      return result(phone.recording);
    },
    async stop() {
      phone.recording = false;
      return result(!phone.broken);
    },
  };

  return { audioManager, recorder, phone };
}
