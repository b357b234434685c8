import { createTake, type CountIn, type TakeResult } from '../src/capture/take';
import { CONCERT_A4_HZ } from '../src/music/pitches';
import { SAMPLE_RATE } from './hums';

const MICROPHONE_CHUNK = 2048;

export function chunksOf(
  samples: Float32Array,
  size = MICROPHONE_CHUNK,
): Float32Array[] {
  return Array.from({ length: Math.ceil(samples.length / size) }, (_, index) =>
    samples.subarray(index * size, (index + 1) * size),
  );
}

interface Recording {
  sampleRate?: number;
  a4Hz?: number;
  countIn?: CountIn;
}

/** A whole take of this sound, delivered as a microphone would. */
export function takeOf(
  samples: Float32Array,
  { sampleRate = SAMPLE_RATE, a4Hz = CONCERT_A4_HZ, countIn }: Recording = {},
): TakeResult {
  const take = createTake({ a4Hz, countIn });
  for (const chunk of chunksOf(samples)) take.push(chunk, sampleRate);
  return take.finish();
}

/** The pitches that reach the grid; none when there is no melody. */
export function pitchesIn(
  samples: Float32Array,
  recording?: Recording,
): number[] {
  return takeOf(samples, recording).melody?.notes.map(note => note.pitch) ?? [];
}
