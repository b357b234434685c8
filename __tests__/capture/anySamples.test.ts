import fc from 'fast-check';
import { createTake } from '../../src/capture/take';
import { endBeat } from '../../src/ideas/idea';
import { hum } from '../../test/hums';

const RUNS = { seed: 1, numRuns: 40 };

const between = (min, max) =>
  fc
    .integer({ min: 0, max: 1000 })
    .map(step => min + ((max - min) * step) / 1000);

/** Any notes in any voice, from silent to overloaded, with wild samples thrown in. */
const sounds = fc
  .record({
    notes: fc.array(
      fc.record({
        pitch: fc.option(between(20, 110)),
        seconds: between(0.01, 0.3),
      }),
      { maxLength: 20, size: 'max' },
    ),
    voice: fc.record({
      sampleRate: fc.constantFrom(8000, 16000, 44100, 48000),
      rms: fc.constantFrom(0, 0.002, 0.1, 5),
      noiseRms: fc.constantFrom(0, 0.001, 0.1),
      dipDb: between(0, 40),
      vibratoCents: between(0, 200),
    }),
    wild: fc.array(fc.tuple(fc.nat(), fc.float())),
  })
  .map(({ notes, voice, wild }) => {
    const samples = hum(notes, voice);
    for (const [at, value] of wild) samples[at % samples.length] = value;
    return { samples, sampleRate: voice.sampleRate };
  });

const chunkSizes = fc.array(fc.integer({ min: 1, max: 9000 }), {
  minLength: 1,
});

function record({ samples, sampleRate }, sizes) {
  const take = createTake({ a4Hz: 440 });
  for (let start = 0, turn = 0; start < samples.length; turn++) {
    const end = start + sizes[turn % sizes.length];
    take.push(samples.subarray(start, end), sampleRate);
    start = end;
  }
  return take.finish();
}

function expectWhole(value, lowest, highest) {
  expect(Number.isInteger(value)).toBe(true);
  expect(value).toBeGreaterThanOrEqual(lowest);
  expect(value).toBeLessThanOrEqual(highest);
}

function expectValid(melody) {
  expectWhole(melody.bpm, 60, 180);
  expectWhole(melody.keyRoot, 0, 11);
  expect(['major', 'minor']).toContain(melody.scaleId);
  expect(melody.detectedConfidence).toBeGreaterThanOrEqual(0);
  expect(melody.detectedConfidence).toBeLessThanOrEqual(1);
  expect(melody.sungCurve.flat(2).every(Number.isFinite)).toBe(true);
  melody.notes.forEach((note, index) => {
    const free = index === 0 ? 0 : endBeat(melody.notes[index - 1]);
    expectWhole(note.pitch, 0, 127);
    expectWhole(note.velocity, 1, 127);
    expectWhole(4 * note.startBeat, 4 * free, 4096);
    expectWhole(4 * note.lengthBeats, 1, 4096);
  });
}

it('gives no melody, or a valid one with every sung note', () => {
  const property = fc.property(sounds, chunkSizes, (sound, sizes) => {
    const { sung, melody } = record(sound, sizes);

    expect(melody?.notes ?? []).toHaveLength(sung.length);
    if (melody) expectValid(melody);
  });
  fc.assert(property, RUNS);
});

it('gives the same result whatever the chunk sizes', () => {
  const property = fc.property(sounds, chunkSizes, (sound, sizes) => {
    expect(record(sound, sizes)).toEqual(record(sound, [Infinity]));
  });
  fc.assert(property, RUNS);
});
