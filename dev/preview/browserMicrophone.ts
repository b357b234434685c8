import type { Microphone } from '../../src/services/microphone';

const CHUNK_SAMPLES = 2048;

// Voice processing treats a held note as noise and fades it out.
const UNPROCESSED = {
  audio: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

export function browserMicrophone(): Microphone {
  let stream: MediaStream | null = null;
  let context: AudioContext | null = null;

  return {
    async hasPermission() {
      const { state } = await navigator.permissions.query({
        name: 'microphone',
      });
      return state === 'granted';
    },
    // A browser asks only by opening the microphone, so `start` takes over that stream.
    async requestPermission() {
      stream ??= await navigator.mediaDevices
        .getUserMedia(UNPROCESSED)
        .catch(() => null);
      return stream !== null;
    },
    async start(listener) {
      stream ??= await navigator.mediaDevices.getUserMedia(UNPROCESSED);
      stream.getTracks()[0].onended = () => listener.onLost('failed');
      context = new AudioContext();
      const tap = context.createScriptProcessor(CHUNK_SAMPLES, 1, 1);
      tap.onaudioprocess = ({ inputBuffer }) =>
        listener.onSamples(
          inputBuffer.getChannelData(0),
          inputBuffer.sampleRate,
        );
      context
        .createMediaStreamSource(stream)
        .connect(tap)
        .connect(context.destination);
    },
    async stop() {
      stream?.getTracks().forEach(track => track.stop());
      await context?.close();
      stream = null;
      context = null;
    },
  };
}
