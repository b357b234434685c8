import type { AudioContext, PeriodicWave } from 'react-native-audio-api';
import type { Layer } from './patches';

export type WaveOf = (layer: Layer) => PeriodicWave;

/** A wave takes dozens of FFTs to build, so each layer's is built once. */
export function cachedWaves(context: AudioContext): WaveOf {
  const waves = new Map<Layer, PeriodicWave>();

  function build({ harmonics }: Layer): PeriodicWave {
    const sines = new Float32Array([0, ...harmonics]);
    const cosines = new Float32Array(sines.length);
    return context.createPeriodicWave(cosines, sines);
  }

  return layer => {
    const wave = waves.get(layer) ?? build(layer);
    waves.set(layer, wave);
    return wave;
  };
}
