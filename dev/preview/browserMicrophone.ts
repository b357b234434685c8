import type { Microphone } from '../../src/services/microphone';

const TAP_URL = new URL('./microphoneTap.js', import.meta.url);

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
      const { sampleRate } = context;
      await context.audioWorklet.addModule(TAP_URL);
      const tap = new AudioWorkletNode(context, 'microphone-tap');
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
        if (stream) listener.onSamples(data, sampleRate);
      };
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
