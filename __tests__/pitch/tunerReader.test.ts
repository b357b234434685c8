import { range } from '../../src/music/numbers';
import { hzToMidi } from '../../src/music/pitches';
import { verdictOn } from '../../src/pitch/tunerReader';
import { hiss } from '../../test/hums';
import {
  amplified,
  clipped,
  streetNoise,
  withNoise,
} from '../../test/surroundings';
import {
  listeningTuner,
  notesIn,
  settlingSeconds,
  tone,
  WEAK_FUNDAMENTAL,
} from '../../test/tones';

const B0_TO_C7 = range(23, 96);

/** The notes, each played 13 cents sharp, that are not within a cent after 300 ms. */
function misreadNotes(options) {
  return B0_TO_C7.filter(note => {
    const shown = listeningTuner(options).hear(tone(note + 0.13, 0.3, options));
    return shown.at(-1).centsFrom(note + 0.13) > 1;
  });
}

describe('from B0 to C7', () => {
  it.each([8000, 16000, 22050, 44100, 48000, 96000])(
    'is within a cent at %i samples a second',
    sampleRate => {
      expect(misreadNotes({ sampleRate })).toEqual([]);
    },
  );

  it.each([
    ['a pure tone', { harmonics: [1] }],
    ['a weak fundamental', { harmonics: WEAK_FUNDAMENTAL }],
    ['a soft note', { rms: 0.002 }],
    ['a stiff string', { stiffness: 0.0001 }],
  ])('is within a cent of %s', (_, options) => {
    expect(misreadNotes(options)).toEqual([]);
  });
});

it.each([
  [30.87, 23],
  [36.71, 26],
  [41.2, 28],
  [73.42, 38],
])('reads %f Hz with its fundamental 15 dB down as note %i', (hz, midi) => {
  const tuner = listeningTuner();

  tuner.hear(tone(hzToMidi(hz, 440), 1, { harmonics: WEAK_FUNDAMENTAL }));

  expect(tuner.reading()).toEqual({
    midi,
    cents: expect.closeTo(0, 0),
    hz: expect.closeTo(hz, 1),
  });
});

it.each([
  ['hiss', sound => withNoise(sound, hiss, 15)],
  ['street noise', sound => withNoise(sound, streetNoise, 15)],
  ['a clipping microphone', sound => clipped(amplified(sound, 30))],
])('reads an A string to two cents through %s', (_, spoil) => {
  const shown = listeningTuner().hear(spoil(tone(45, 2)));

  expect(settlingSeconds(shown, 45, 2)).toBeLessThan(0.3);
});

it.each([
  ['silence', hiss(3, 0)],
  ['hiss', hiss(3, 0.05)],
  ['street noise', streetNoise(3, 0.05)],
])('shows no note for %s', (_, sound) => {
  expect(notesIn(listeningTuner().hear(sound))).toEqual([null]);
});

it.each([
  [430, 39.8],
  [450, -38.9],
])('with A4 at %i Hz, hears 440 Hz as %f cents off', (a4Hz, cents) => {
  const tuner = listeningTuner({ a4Hz });

  tuner.hear(tone(69, 0.5));

  expect(tuner.reading()).toMatchObject({
    midi: 69,
    cents: expect.closeTo(cents, 0),
  });
});

it('keeps one name for a pitch that wavers between two notes', () => {
  const tuner = listeningTuner();

  const shown = [69.48, 69.52, 69.48, 69.52].flatMap(pitch =>
    tuner.hear(tone(pitch, 0.4)),
  );

  expect(notesIn(shown)).toEqual([null, 69]);
});

it.each([
  [-6, 'flat'],
  [-5, 'inTune'],
  [5.4, 'inTune'],
  [5.6, 'sharp'],
])('calls %f cents %s', (cents, verdict) => {
  expect(verdictOn(cents)).toBe(verdict);
});
