import { playerWithClock } from '../../test/clocks';
import { ideaWith } from '../../test/ideas';
import { studio } from '../../test/studio';

const wait = jest.advanceTimersByTime;
const longNote = ideaWith([[60, 0, 32]]);

/** The audio clock stops after one second, as an iPhone's does for a call. */
function interruptedFor(stoppedSeconds) {
  const player = playerWithClock(seconds =>
    Math.max(Math.min(seconds, 1), seconds - stoppedSeconds),
  );
  return studio({ player });
}

beforeEach(() => jest.useFakeTimers());

describe('a call that takes the speaker', () => {
  it('leaves no note of an idea sounding on the computer', () => {
    const { playback, heard } = interruptedFor(60);

    playback.play(longNote);
    wait(5000);

    expect(heard()).toEqual(['on 60', 'off 60']);
  });

  it('stops the Metronome', () => {
    const { metronome } = interruptedFor(60);

    metronome.start();
    wait(5000);

    expect(metronome.state.getState().running).toBe(false);
  });
});

it('plays on through the short pause of changing headphones', () => {
  const { playback, midiOut } = interruptedFor(1.5);

  playback.play(longNote);
  wait(5000);

  expect(midiOut.soundingPitches()).toEqual([60]);
});
