import { evenNotes, hiss, hum } from '../../test/hums';
import { mixed } from '../../test/surroundings';
import { pitchesIn } from '../../test/takes';
import {
  listeningTuner,
  notesIn,
  settlingSeconds,
  tone,
} from '../../test/tones';

/** The fundamental and the odd overtones die first, which leaves only the octave. */
const DYING_STRING = {
  harmonics: [1, 0.8, 0.4, 0.2],
  fades: [25, 8, 30, 15],
  stiffness: 0.0001,
};

it.each([
  [23, 28],
  [40, 45],
  [45, 45.2],
  [40, 52],
  [69, 81],
  [81, 69],
  [96, 23],
])('settles within 300 ms when %f changes to %f', (first, second) => {
  const tuner = listeningTuner();
  tuner.hear(tone(first, 1));

  const shown = tuner.hear(tone(second, 1));

  expect(settlingSeconds(shown, second)).toBeLessThan(0.3);
});

it.each([28, 40, 45, 55, 64])(
  'neither flickers nor jumps an octave as string %i dies away',
  pitch => {
    const sound = mixed(tone(pitch, 6, DYING_STRING), hiss(6, 0.0005));

    expect(notesIn(listeningTuner().hear(sound))).toEqual([null, pitch, null]);
  },
);

it('follows the octave when it is plucked after a dying string', () => {
  const tuner = listeningTuner();
  tuner.hear(tone(40, 2, DYING_STRING));

  const shown = tuner.hear(tone(52, 1, DYING_STRING));

  expect(notesIn(shown)).toEqual([40, 52]);
});

it.each([-3, -12])('follows a slurred octave that is %i dB softer', gainDb => {
  const notes = [
    { pitch: 57, seconds: 1 },
    { pitch: 69, seconds: 1, gainDb },
  ];

  const shown = listeningTuner().hear(hum(notes, { dipDb: 0 }));

  expect(notesIn(shown)).toEqual([null, 57, 69]);
});

it('holds a steady reading for eight seconds of E2', () => {
  const shown = listeningTuner().hear(tone(40, 8));

  expect(settlingSeconds(shown, 40)).toBeLessThan(0.3);
});

it('agrees with Capture, which hears those eight seconds as one E2', () => {
  expect(pitchesIn(tone(40, 8))).toEqual([40]);
});

it('stays near the centre of a vibrato', () => {
  const sound = hum(evenNotes([69], 2), { vibratoCents: 30 });

  const shown = listeningTuner().hear(sound);

  expect(settlingSeconds(shown, 69, 10)).toBeLessThan(0.3);
});

it('follows a turning peg through each note without a gap', () => {
  const sound = hum(evenNotes([38, 40], 2), { dipDb: 0, glideSeconds: 1.5 });

  expect(notesIn(listeningTuner().hear(sound))).toEqual([null, 38, 39, 40]);
});

it('does not blink between two strokes of one note', () => {
  const tuner = listeningTuner();

  const shown = [tone(55, 1), hiss(0.1, 0.2), tone(55, 1)].flatMap(tuner.hear);

  expect(notesIn(shown)).toEqual([null, 55]);
});

it('lets a note go within half a second of silence', () => {
  const tuner = listeningTuner();
  tuner.hear(tone(69, 1));

  tuner.hear(hiss(0.5, 0));

  expect(tuner.reading()).toBeNull();
});
