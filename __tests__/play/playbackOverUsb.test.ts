import { range } from '../../src/music/numbers';
import {
  gaps,
  inBuffersOf,
  playerWithClock,
  stallableTimers,
} from '../../test/clocks';
import { ideaWith } from '../../test/ideas';
import { studio } from '../../test/studio';

const wait = jest.advanceTimersByTime;
/** One bar of back-to-back sixteenths on C4, 125 ms each. */
const repeated = ideaWith(range(0, 15).map(step => [60, step / 4, 0.25]));
const onAndOff = times => Array(times).fill(['on 60', 'off 60']).flat();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('timing', () => {
  it('reaches the computer at the moment the phone sounds', () => {
    const { playback, player, startsMs } = studio();
    const clockZeroMs = performance.now();

    playback.play(ideaWith([[60, 1]]));
    wait(1000);

    expect(startsMs()).toEqual([
      expect.closeTo(clockZeroMs + player.tones[0].startSeconds * 1000),
    ]);
  });

  describe.each([128, 1024, 2048, 4096, 8192])(
    'on an audio clock that moves %i frames at a time',
    frames => {
      it('ends each repeated note before the next begins', () => {
        const player = playerWithClock(inBuffersOf(frames));
        const { playback, heard } = studio({ player });

        playback.play({ ...repeated, bpm: 300 });
        wait(3000);

        expect(heard()).toEqual(onAndOff(16));
      });

      it('spaces notes evenly', () => {
        const player = playerWithClock(inBuffersOf(frames));
        const { playback, startsMs } = studio({ player });

        playback.play(repeated);
        wait(3000);

        expect(gaps(startsMs())).toEqual(Array(15).fill(125));
      });
    },
  );

  it('waits for an audio clock that is slow to wake', () => {
    const player = playerWithClock(seconds => Math.max(0, seconds - 0.4));
    const { playback, startsMs } = studio({ player });

    playback.play(repeated);
    wait(3000);

    expect(gaps(startsMs())).toEqual(Array(15).fill(125));
  });

  it('is on time through a JavaScript stall of 250 ms', () => {
    const stall = stallableTimers();
    const { playback, startsMs } = studio();
    playback.play(repeated);
    wait(500);

    stall(250);
    wait(3000);

    expect(gaps(startsMs())).toEqual(Array(15).fill(125));
  });

  it('loops for an hour on a drifting clock with no note lost, stuck or 1 ms out', () => {
    const stepped = inBuffersOf(1024);
    const player = playerWithClock(seconds => stepped(seconds * 1.0001));
    const { playback, heard, startsMs } = studio({ player });
    playback.setLoop(true);

    playback.play(repeated);
    wait(3_599_000);
    playback.setLoop(false);
    wait(2000);

    expect(heard()).toEqual(onAndOff(28_800));
    expect(gaps(startsMs()).filter(gap => Math.abs(gap - 125) > 1)).toEqual([]);
  });
});

describe('stopping', () => {
  it.each(range(0, 12).map(step => step * 25))(
    'after %i ms leaves nothing sounding and starts nothing more',
    ms => {
      const { playback, midiOut, startsMs } = studio();
      playback.play(
        ideaWith([
          [60, 0, 0.25],
          [48, 0, 4],
          [62, 0.25, 0.25],
        ]),
      );
      wait(ms);
      const started = startsMs();

      playback.stop();
      expect(midiOut.soundingPitches()).toEqual([]);
      wait(3000);
      expect(startsMs()).toEqual(started);
    },
  );

  it("leaves a finger's note sounding", () => {
    const { playback, midi, midiOut } = studio();
    midi.hold(48, 90);
    playback.play(repeated);
    wait(300);

    playback.stop();

    expect(midiOut.soundingPitches()).toEqual([48]);
  });
});

describe('playing along', () => {
  it('keeps a pitch that a finger still holds when the idea is done with it', () => {
    const { playback, midi, midiOut } = studio();
    midi.hold(60, 90);

    playback.play(ideaWith([[60, 0]]));
    wait(3000);

    expect(midiOut.soundingPitches()).toEqual([60]);
  });

  it("does not let a finger cut the idea's note short", () => {
    const { playback, midi, midiOut } = studio();
    playback.play(ideaWith([[60, 0]]));
    wait(400);

    midi.hold(60, 90)();
    wait(100);

    expect(midiOut.soundingPitches()).toEqual([60]);
  });

  it('makes way for a queued note of the same pitch', () => {
    const { playback, midi, heard } = studio();
    playback.play(ideaWith([[60, 1]]));
    wait(400);

    midi.hold(60, 90);
    wait(200);

    expect(heard().slice(-3)).toEqual(['on 60', 'off 60', 'on 60']);
  });
});

describe('settings', () => {
  it('ends a note on its own channel when the channel changes', () => {
    const { playback, midiOut, settings } = studio();
    playback.play(
      ideaWith([
        [60, 0, 2],
        [62, 2],
      ]),
    );
    wait(200);

    settings.change({ midiChannel: 2 });
    wait(3000);

    expect(midiOut.received().map(({ channel }) => channel)).toEqual([
      1, 1, 2, 2,
    ]);
  });

  it('plays only over the cable when the phone is muted', () => {
    const { playback, player, heard, settings } = studio();
    settings.change({ muteWhileConnected: true });

    playback.play(repeated);
    wait(3000);

    expect(player.tones).toEqual([]);
    expect(heard()).toEqual(onAndOff(16));
  });

  it('auditions a note over the cable when the phone is muted', () => {
    const { playback, player, heard, settings } = studio();
    settings.change({ muteWhileConnected: true });

    playback.audition(60, 'piano', 90);
    wait(1000);

    expect(player.tones).toEqual([]);
    expect(heard()).toEqual(onAndOff(1));
  });
});
