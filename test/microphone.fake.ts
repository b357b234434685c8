import type { MicrophoneListener } from '../src/services/microphone';

const CHUNK_SAMPLES = 2048;

export function fakeMicrophone({ allowed = true, broken = false } = {}) {
  let listener: MicrophoneListener | null = null;

  const microphone = {
    allowed,
    broken,
    permissionRequests: 0,
    isRecording: () => listener !== null,
    hasPermission: async () =>
      microphone.allowed && microphone.permissionRequests > 0,
    async requestPermission() {
      microphone.permissionRequests += 1;
      return microphone.allowed;
    },
    async start(newListener: MicrophoneListener) {
      if (microphone.broken) throw new Error('The recorder did not start');
      if (listener) throw new Error('A recorder is already running');
      listener = newListener;
    },
    async stop() {
      listener = null;
    },
    /** Delivers a sound in microphone-sized chunks. */
    hear(samples: Float32Array, sampleRate = 44100) {
      for (let start = 0; start < samples.length; start += CHUNK_SAMPLES) {
        listener?.onSamples(
          samples.subarray(start, start + CHUNK_SAMPLES),
          sampleRate,
        );
      }
    },
    lose: (cause: 'interrupted' | 'failed') => listener?.onLost(cause),
  };
  return microphone;
}
