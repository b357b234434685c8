/* global AudioWorkletProcessor, registerProcessor */

const CHUNK_SAMPLES = 2048;

/** Gathers samples on the audio thread, so that a busy page loses none. */
class MicrophoneTap extends AudioWorkletProcessor {
  samples = [];

  process([[block = []]]) {
    this.samples.push(...block);
    if (this.samples.length >= CHUNK_SAMPLES) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
}

registerProcessor('microphone-tap', MicrophoneTap);
