import { createTapTempo } from '../../src/play/tapTempo';

it.each([
  ['has no tempo after one tap', [0], null],
  ['answers from the second tap', [0, 600], 100],
  ['takes the mean of uneven taps', [0, 480, 1010, 1490, 2000], 120],
  [
    'counts only the last four intervals',
    [0, 1500, 2000, 2500, 3000, 3500],
    120,
  ],
  ['reaches 30 BPM with taps 2 s apart', [0, 2000], 30],
  ['has no tempo after a pause of over 2 s', [0, 500, 2501], null],
  ['forgets the taps before a pause', [0, 500, 3000, 4000], 60],
  ['goes no higher than 300 BPM', [0, 50, 100], 300],
])('%s', (_, tapsMs, bpm) => {
  const tap = createTapTempo();

  expect(tapsMs.map(tap).at(-1)).toBe(bpm);
});
