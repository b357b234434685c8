import { fakePlayer } from './player.fake';

/** The distance from each time to the next, to a thousandth of its unit. */
export function gaps(times: number[]): number[] {
  return times
    .slice(1)
    .map((time, index) => Number((time - times[index]).toFixed(3)));
}

/** A player whose audio clock reads `misread(true seconds)`. */
export function playerWithClock(misread: (seconds: number) => number) {
  const player = fakePlayer();
  const trueSeconds = player.nowSeconds;
  player.nowSeconds = () => misread(trueSeconds());
  return player;
}

/** An audio clock that moves one buffer at a time. */
export function inBuffersOf(frames: number) {
  const stepSeconds = frames / 44_100;
  return (seconds: number) => Math.floor(seconds / stepSeconds) * stepSeconds;
}

/** Gives `stall(ms)`, which lets time pass while no interval fires. */
export function stallableTimers() {
  const start = setInterval;
  let stalled = false;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((tick, ms) => start(() => stalled || tick(), ms));
  return (ms: number) => {
    stalled = true;
    jest.advanceTimersByTime(ms);
    stalled = false;
  };
}
