import { evenNotes, hiss, hum } from '../../test/hums';
import {
  clipped,
  inSmallRoom,
  mainsHum,
  mixed,
  streetNoise,
  withNoise,
} from '../../test/surroundings';
import { pitchesIn, takeOf } from '../../test/takes';

const TUNE = evenNotes([null, 60, 62, 64, null, 65, 67, null], 0.4);

it.each([
  ['through a clipping microphone', () => clipped(hum(TUNE, { rms: 3 }))],
  [
    'through a microphone with an offset',
    () => hum(TUNE).map(sample => sample + 0.2),
  ],
  ['in street noise', () => withNoise(hum(TUNE), streetNoise, 10)],
  ['in a small echoing room', () => inSmallRoom(hum(TUNE))],
  [
    'softly over mains hum',
    () => mixed(hum(TUNE, { rms: 0.02 }), mainsHum(4, 0.002, 60)),
  ],
])('hears exactly the notes hummed %s', (_, record) => {
  expect(pitchesIn(record())).toEqual([60, 62, 64, 65, 67]);
});

it.each([
  ['no samples', () => hiss(0, 0)],
  ['silence', () => hiss(2, 0)],
  ['hiss', () => hiss(2, 0.1)],
  ['street noise', () => streetNoise(3, 0.1)],
  ['faint 50 Hz mains hum', () => mainsHum(2, 0.003, 50)],
  ['faint 60 Hz mains hum', () => mainsHum(2, 0.003, 60)],
  [
    'a faint 60 Hz buzz of odd overtones',
    () =>
      hum(evenNotes([34.51], 2), {
        rms: 0.003,
        harmonics: [0.3, 0.2, 1, 0, 0.5],
      }),
  ],
  ['a voice that stays under 0.001', () => hum(TUNE, { rms: 0.0008 })],
  ['a take under a second', () => hum(evenNotes([60, 62], 0.45))],
])('finds no melody in %s', (_, record) => {
  expect(takeOf(record())).toEqual({ sung: [], melody: null });
});

it('hears a soft note that has the pitch of mains hum', () => {
  const samples = hum(evenNotes([null, 43.2, 45.2, null], 0.4), { rms: 0.005 });

  expect(pitchesIn(samples)).toEqual([43, 45]);
});

it('ignores a distant voice behind a loud one', () => {
  const distant = { pitch: 72, seconds: 0.5, gainDb: -35 };

  expect(pitchesIn(hum([...evenNotes([60, null], 0.5), distant]))).toEqual([
    60,
  ]);
});
