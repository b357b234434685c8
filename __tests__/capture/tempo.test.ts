import { findTiming, timingAfter } from '../../src/capture/tempo';
import { range } from '../../src/music/numbers';
import { seededRandom } from '../../test/random';

const TWO_BARS = [0, 4, 6, 8, 14, 16, 19, 20, 22, 24];
const EIGHT_BARS = range(0, 3).flatMap(pass =>
  TWO_BARS.map(position => 32 * pass + position),
);

const onsetsAt = (bpm, positions) =>
  positions.map(position => (15 * position) / bpm);

it.each([
  [1, 60],
  [1.01, 60],
  [0.625, 96],
  [0.25, 120],
  [1.5, 80],
])('folds a few notes %d s apart into %i BPM', (seconds, bpm) => {
  expect(findTiming(range(0, 4).map(index => index * seconds)).bpm).toBe(bpm);
});

it.each([72, 84, 100, 132, 150])('finds a dotted rhythm at %i BPM', bpm => {
  expect(findTiming(onsetsAt(bpm, EIGHT_BARS))).toEqual({
    bpm,
    positions: EIGHT_BARS,
  });
});

it('counts eighths at 66 BPM as quarters at 132', () => {
  expect(findTiming(onsetsAt(66, EIGHT_BARS))).toEqual({
    bpm: 132,
    positions: EIGHT_BARS.map(position => 2 * position),
  });
});

it('finds the rhythm through loose timing', () => {
  const random = seededRandom(1);
  const onsets = onsetsAt(96, EIGHT_BARS).map(
    onset => onset + random.normal(0.02),
  );

  expect(findTiming(onsets).positions).toEqual(EIGHT_BARS);
});

it('follows a singer who slows by a tenth', () => {
  const onsets = onsetsAt(100, EIGHT_BARS).map(
    onset => onset + 0.0027 * onset ** 2,
  );

  expect(findTiming(onsets).positions).toEqual(EIGHT_BARS);
});

it('gives notes quicker than the grid a sixteenth each', () => {
  const countIn = { endSeconds: 0, bpm: 40, timeSig: '4/4' };

  expect(timingAfter(countIn, [0, 0.1, 0.2, 0.3]).positions).toEqual([
    0, 1, 2, 3,
  ]);
});
