import { createPitchTracker } from '../../src/pitch/pitchTracker';
import { evenNotes, hiss, hum, SAMPLE_RATE } from '../../test/hums';

function readingsOf(samples, sampleRate = SAMPLE_RATE, a4Hz = 440) {
  return createPitchTracker({ a4Hz }).push(samples, sampleRate);
}

function centsOff(readings, pitch) {
  return Math.abs(100 * (readings[readings.length >> 1].midi - pitch));
}

it.each([8000, 16000, 44100, 48000, 96000])(
  'reads 440 Hz delivered at %i Hz as A4 within 2 cents',
  sampleRate => {
    const tone = hum(evenNotes([69], 0.2), { sampleRate });

    expect(centsOff(readingsOf(tone, sampleRate), 69)).toBeLessThan(2);
  },
);

it.each([40, 52.3, 71.5, 88.8, 96])('reads pitch %d within a cent', pitch => {
  const tone = hum(evenNotes([pitch], 0.2));

  expect(centsOff(readingsOf(tone), pitch)).toBeLessThan(1);
});

it('measures pitch from the A4 reference', () => {
  const readings = readingsOf(hum(evenNotes([69], 0.2)), SAMPLE_RATE, 430);

  expect(centsOff(readings, 69.4)).toBeLessThan(1);
});

it('finds no pitch in noise', () => {
  const pitches = readingsOf(hiss(0.5, 0.1)).map(reading => reading.midi);

  expect(new Set(pitches)).toEqual(new Set([null]));
});

it('keeps its clock when the sample rate changes', () => {
  const tracker = createPitchTracker({ a4Hz: 440 });
  tracker.push(hiss(1, 0), SAMPLE_RATE);

  const [first] = tracker.push(hiss(1, 0, { sampleRate: 16000 }), 16000);

  expect(first.seconds).toBeCloseTo(1.023, 3);
});

it('hears again after a sample that is not a number', () => {
  const tone = hum(evenNotes([69], 0.4));
  tone[100] = NaN;

  expect(centsOff(readingsOf(tone), 69)).toBeLessThan(1);
});
