import { LOW_CONFIDENCE } from '../../src/capture/confidence';
import { evenNotes, hum } from '../../test/hums';
import { takeOf } from '../../test/takes';

const melodyOf = (notes, voice = {}) => takeOf(hum(notes, voice)).melody;
const placesOf = melody =>
  melody.notes.map(note => [note.startBeat, note.lengthBeats]);

it('makes a melody of one note', () => {
  expect(melodyOf(evenNotes([57], 1.2))).toMatchObject({
    keyRoot: 9,
    bpm: 100,
    timeSig: '4/4',
    notes: [{ pitch: 57, startBeat: 0, lengthBeats: 2 }],
  });
});

it('reads eight notes 375 ms apart as 160 BPM', () => {
  const notes = evenNotes([60, 62, 64, 65, 67, 69, 71, 72], 0.375);

  expect(melodyOf(notes).bpm).toBe(160);
});

it('keeps C-D-E-F-G in C major when the G is held', () => {
  const notes = [
    ...evenNotes([60, 62, 64, 65], 0.5),
    { pitch: 67, seconds: 3 },
  ];

  expect(melodyOf(notes)).toMatchObject({ keyRoot: 0, scaleId: 'major' });
});

it('trims leading silence', () => {
  expect(placesOf(melodyOf(evenNotes([null, 60, 62], 0.5)))[0]).toEqual([0, 1]);
});

it('leaves a rest empty', () => {
  const melody = melodyOf(evenNotes([60, 62, 64, null, 65], 0.5));

  expect(placesOf(melody).slice(2)).toEqual([
    [2, 1],
    [4, 1],
  ]);
});

it('gives louder notes a higher velocity', () => {
  const notes = [0, -12, -6].map((gainDb, index) => ({
    pitch: 60 + 2 * index,
    seconds: 0.5,
    gainDb,
  }));

  expect(melodyOf(notes).notes.map(note => note.velocity)).toEqual([
    110, 55, 78,
  ]);
});

it('lays the sung curve under its note, scoop and all', () => {
  const [stroke] = melodyOf(evenNotes([null, 60], 0.6), {
    scoopSemitones: 2,
  }).sungCurve;

  expect(stroke[0]).toEqual([expect.closeTo(0, 0.5), expect.closeTo(58, 0)]);
  expect(stroke.at(-1)).toEqual([
    expect.closeTo(1, 0.5),
    expect.closeTo(60, 0.5),
  ]);
});

it('carries the sung curve from note to note, and breaks it at a rest', () => {
  const { sungCurve } = melodyOf(evenNotes([60, 64, null, 67, 64], 0.5));

  expect(sungCurve).toHaveLength(2);
});

it('is confident of a clear voice in tune', () => {
  expect(
    melodyOf(evenNotes([60, 62, 64], 0.5)).detectedConfidence,
  ).toBeGreaterThan(0.9);
});

it('is unsure of a noisy voice that falls between semitones', () => {
  const melody = melodyOf(evenNotes([60, 62.5, 64.25, 64.75, 67.5, 69], 0.4), {
    noiseRms: 0.1,
  });

  expect(melody.detectedConfidence).toBeLessThan(LOW_CONFIDENCE);
});

describe('after a count-in', () => {
  const countIn = { endSeconds: 2, bpm: 90, timeSig: '3/4' };
  const BEAT = 2 / 3;
  const click = [
    { pitch: 84, seconds: 0.1 },
    { pitch: null, seconds: BEAT - 0.1 },
  ];
  const afterClicks = notes =>
    takeOf(hum([...click, ...click, ...click, ...notes]), { countIn }).melody;

  it('makes no notes of the clicks', () => {
    const { notes } = afterClicks(evenNotes([60, 62], BEAT));

    expect(notes.map(note => note.pitch)).toEqual([60, 62]);
  });

  it('takes its tempo and metre', () => {
    expect(afterClicks(evenNotes([60, 62, 64, 65], BEAT / 2))).toMatchObject({
      bpm: 90,
      timeSig: '3/4',
    });
  });

  it('keeps a rest before the first note', () => {
    expect(placesOf(afterClicks(evenNotes([null, 60], BEAT)))).toEqual([
      [1, 1],
    ]);
  });

  it('does not count its own time towards the shortest take', () => {
    expect(afterClicks(evenNotes([60], 0.5))).toBeNull();
  });
});
