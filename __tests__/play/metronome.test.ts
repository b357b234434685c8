import { range } from '../../src/music/numbers';
import {
  gaps,
  inBuffersOf,
  playerWithClock,
  stallableTimers,
} from '../../test/clocks';
import { studio } from '../../test/studio';

const wait = jest.advanceTimersByTime;
const gapsOf = player => gaps(player.clicks.map(click => click.atSeconds));
const accentsOf = player => player.clicks.map(click => click.accent).join(' ');

function running(forMs) {
  const parts = studio();
  parts.metronome.start();
  wait(forMs);
  return parts;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['2/4', 'strong weak strong weak strong'],
  ['3/4', 'strong weak weak strong weak'],
  ['4/4', 'strong weak weak weak strong'],
])('accents beat 1 of %s', (timeSig, accents) => {
  const { metronome, player } = studio();
  metronome.setTimeSig(timeSig);

  metronome.start();
  wait(2100);

  expect(accentsOf(player)).toBe(accents);
});

it('counts taps in 6/8 as dotted quarters, strong on 1 and medium on 4', () => {
  const { metronome, player, settings } = studio();
  metronome.setTimeSig('6/8');
  range(0, 4).forEach(second => metronome.tap(second * 1000));

  metronome.start();
  wait(1500);

  expect(settings.state.getState().metronomeBpm).toBe(60);
  expect(gapsOf(player)).toEqual(Array(5).fill(0.333));
  expect(accentsOf(player)).toBe('strong weak weak medium weak weak');
});

it('is under 1 ms off after ten minutes', () => {
  const player = playerWithClock(inBuffersOf(1024));
  const { metronome } = studio({ player });
  metronome.setBpm(137);

  metronome.start();
  wait(600_000);

  const elapsed = player.clicks[1370].atSeconds - player.clicks[0].atSeconds;
  expect(Math.abs(elapsed - 600)).toBeLessThan(0.001);
});

it.each([100, 250])('loses no click when JavaScript stalls for %i ms', ms => {
  const stall = stallableTimers();
  const { metronome, player } = studio();
  metronome.setBpm(300);
  metronome.setTimeSig('6/8');
  metronome.start();
  wait(500);

  stall(ms);
  wait(500);

  expect(new Set(gapsOf(player))).toEqual(new Set([0.067]));
});

it('comes back on the beat, in its place in the bar, after a long stall', () => {
  const stall = stallableTimers();
  const { player } = running(100);

  stall(1700);
  wait(100);

  expect(gapsOf(player)).toEqual([2]);
  expect(accentsOf(player)).toBe('strong strong');
});

it.each(range(0, 9).map(step => 1000 + step * 50))(
  'neither doubles nor skips a click when the tempo changes after %i ms',
  ms => {
    const { metronome, player } = running(ms);

    metronome.setBpm(150);
    wait(2000);

    const between = gapsOf(player);
    expect(between).toEqual([...between].sort((a, b) => b - a));
    expect([between[0], between.at(-1)]).toEqual([0.5, 0.4]);
  },
);

it('begins a new metre with a new bar on the next click', () => {
  const { metronome, player } = running(600);

  metronome.setTimeSig('3/4');
  wait(2000);

  expect(accentsOf(player)).toBe('strong weak strong weak weak strong');
  expect(gapsOf(player)).toEqual(Array(5).fill(0.5));
});

it('keeps one beat when started twice', () => {
  const { metronome, player } = running(200);

  metronome.start();
  wait(1000);

  expect(gapsOf(player)).toEqual([0.5, 0.5]);
});

it('drops the click that was scheduled ahead when stopped', () => {
  const { metronome, player } = running(500);
  expect(player.clicks).toHaveLength(2);

  metronome.stop();
  wait(2000);

  expect(player.clicks).toHaveLength(1);
});

it('reports the click last heard, not the one scheduled ahead', () => {
  const { metronome } = running(550);
  expect(metronome.lastClickIndex()).toBe(0);

  wait(20);

  expect(metronome.lastClickIndex()).toBe(1);
});

it.each([
  [29, 30],
  [301, 300],
  [99.6, 100],
])('takes a tempo of %d as %d', (asked, kept) => {
  const { metronome, settings } = studio();

  metronome.setBpm(asked);

  expect(settings.state.getState().metronomeBpm).toBe(kept);
});
