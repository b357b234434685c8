import { evenNotes, hum } from '../../test/hums';
import { pitchesIn, takeOf } from '../../test/takes';

const SCALE = [60, 62, 64, 65, 67];
const LOUD_SECOND = { harmonics: [0.25, 1, 0.2] };

it.each([
  ['a firm voice', SCALE, { rms: 0.1, noiseRms: 0.0005 }],
  ['a soft voice', SCALE, { rms: 0.007, noiseRms: 0.0005 }],
  ['a very soft voice', SCALE, { rms: 0.0015 }],
  ['repeats joined by 10 dB dips', [60, 60, 60, 60], { dipDb: 10 }],
  [
    'repeats joined by brief dips',
    [60, 60, 60],
    { dipDb: 10, dipSeconds: 0.04 },
  ],
  [
    'repeats joined by slow dips',
    [60, 60, 60],
    { dipDb: 10, dipSeconds: 0.25 },
  ],
  [
    'repeats joined by 30 ms notches',
    [60, 60, 60],
    { dipDb: 10, dipSeconds: 0.03 },
  ],
  ['repeats that swell and fade', [60, 60, 60], { dipDb: 10, dipSeconds: 0.5 }],
  ['legato semitones', [60, 61, 62, 61, 60], { dipDb: 0, glideSeconds: 0.08 }],
  [
    'legato semitones with vibrato',
    [60, 61, 60],
    { dipDb: 0, vibratoCents: 50 },
  ],
  ['deep scoops', SCALE, { scoopSemitones: 3, scoopSeconds: 0.15 }],
  ['slow scoops', SCALE, { scoopSemitones: 2, scoopSeconds: 0.22 }],
  ['a second harmonic louder than the fundamental', [48, 50, 52], LOUD_SECOND],
  [
    'a third harmonic louder than the fundamental',
    [48, 50, 52],
    { harmonics: [0.25, 0.2, 1] },
  ],
  ['a true octave leap', [48, 60, 48], { ...LOUD_SECOND, dipDb: 0 }],
  [
    'a low voice with a faint fundamental',
    [40, 42, 43],
    { harmonics: [0.18, 1] },
  ],
  ['a low voice from E2', [40, 42, 43, 45], {}],
  [
    'whistling to C7',
    [89, 91, 93, 95, 96],
    { harmonics: [1], noiseRms: 0.003 },
  ],
  [
    'humming with a closed mouth',
    [50, 52, 53],
    { harmonics: [1, 0.1], dipDb: 3 },
  ],
])('hears exactly the notes of %s', (_, pitches, voice) => {
  expect(pitchesIn(hum(evenNotes(pitches, 0.5), voice))).toEqual(pitches);
});

it.each([
  [70, 5.5],
  [100, 4.5],
  [120, 4.5],
])(
  'hears vibrato of ±%i cents at %d Hz as one note',
  (vibratoCents, vibratoHz) => {
    const samples = hum(evenNotes([57], 2), { vibratoCents, vibratoHz });

    expect(pitchesIn(samples)).toEqual([57]);
  },
);

it('hears a long note with a lazy scoop as one note', () => {
  const voice = { scoopSemitones: 2, scoopSeconds: 0.3 };

  expect(pitchesIn(hum(evenNotes([60], 1.2), voice))).toEqual([60]);
});

it('hears E2 held for 8 s as one note', () => {
  expect(pitchesIn(hum(evenNotes([40], 8)))).toEqual([40]);
});

it('keeps the intervals of a singer who is flat throughout', () => {
  const flat = [59.65, 61.45, 63.6, 64.45, 66.7];

  expect(pitchesIn(hum(evenNotes(flat, 0.4)))).toEqual(SCALE);
});

it('hears every note of a quick run', () => {
  const run = [...SCALE, 65, 64, 62, 60];

  expect(pitchesIn(hum(evenNotes(run, 0.125), { dipDb: 0 }))).toEqual(run);
});

it('keeps an 80 ms note at the end of a syllable', () => {
  const samples = hum(
    [
      { pitch: null, seconds: 0.4 },
      { pitch: 60, seconds: 0.15 },
      { pitch: 67, seconds: 0.08 },
      { pitch: null, seconds: 0.5 },
    ],
    { dipDb: 0, noiseRms: 0.003 },
  );

  expect(pitchesIn(samples)).toEqual([60, 67]);
});

it('starts a legato note before the glide is halfway', () => {
  const samples = hum(evenNotes([60, 62], 0.6), {
    dipDb: 0,
    glideSeconds: 0.06,
  });

  expect(takeOf(samples).sung[1].onsetSeconds).toBeLessThan(0.63);
});

it('drops a blip shorter than 80 ms', () => {
  const blip = { pitch: 72, seconds: 0.05 };
  const samples = hum([
    ...evenNotes([60, null], 0.4),
    blip,
    ...evenNotes([null, 62], 0.4),
  ]);

  expect(pitchesIn(samples)).toEqual([60, 62]);
});

it('reports a sung note as measured, timed from the first sample', () => {
  const [note] = takeOf(hum(evenNotes([null, 60.3, null], 0.5))).sung;

  expect(note).toMatchObject({
    onsetSeconds: expect.closeTo(0.5, 1),
    offsetSeconds: expect.closeTo(1, 1),
    midi: expect.closeTo(60.3, 2),
  });
});

it('starts a scooped note where its scoop starts', () => {
  const samples = hum(evenNotes([null, 60], 0.6), { scoopSemitones: 3 });

  expect(takeOf(samples).sung[0].onsetSeconds).toBeCloseTo(0.6, 1);
});
