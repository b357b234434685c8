export interface MicrophoneListener {
  /** Mono samples from −1 to 1, at the rate the device really delivers. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** A call took the microphone, or it broke. The listener still calls `stop`. */
  onLost(cause: 'interrupted' | 'failed'): void;
}

export interface Microphone {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Rejects when the recorder cannot start. */
  start(listener: MicrophoneListener): Promise<void>;
  /** Safe to call when nothing is recording. No samples arrive once it resolves. */
  stop(): Promise<void>;
}
