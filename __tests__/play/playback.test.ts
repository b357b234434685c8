import { gaps, stallableTimers } from '../../test/clocks';
import { ideaWith } from '../../test/ideas';
import { studio } from '../../test/studio';

const wait = jest.advanceTimersByTime;
const quarters = (pitches, changes = {}) =>
  ideaWith(
    pitches.map((pitch, beat) => [pitch, beat]),
    changes,
  );
const scale = quarters([60, 62, 64, 65]);
const pitchesOf = player => player.tones.map(tone => tone.pitch);
const gapsOf = tones => gaps(tones.map(tone => tone.startSeconds));
const lengthOf = tone => tone.endSeconds - tone.startSeconds;

function playing(idea, forMs) {
  const parts = studio();
  parts.playback.play(idea);
  wait(forMs);
  return parts;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('playing an idea', () => {
  it('sounds each note at its beat, for its length', () => {
    const { player } = playing(
      ideaWith([
        [60, 0, 0.25],
        [64, 1.5, 2],
      ]),
      3000,
    );

    expect(gapsOf(player.tones)).toEqual([0.75]);
    expect(player.tones.map(lengthOf)).toEqual([
      expect.closeTo(0.125, 6),
      expect.closeTo(1, 6),
    ]);
  });

  it("uses the idea's sound and the A4 reference", () => {
    const { playback, player, settings } = studio();
    settings.change({ a4Hz: 432 });

    playback.play(quarters([69], { soundId: 'pad' }));
    wait(100);

    expect(player.tones).toMatchObject([{ soundId: 'pad', hz: 432 }]);
  });

  it('stops by itself once the last bar has been heard', () => {
    const { playback } = playing(scale, 2000);
    expect(playback.state.getState().ideaId).toBe(scale.id);

    wait(100);

    expect(playback.state.getState().ideaId).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('starts from a chosen beat', () => {
    const { playback, player } = studio();

    playback.play(scale, 2);
    wait(3000);

    expect(pitchesOf(player)).toEqual([64, 65]);
  });

  it('reports the beat being heard, not the one being scheduled', () => {
    const { playback, player } = playing(scale, 810);

    const heardSeconds = player.nowSeconds() - player.tones[0].startSeconds;
    expect(playback.currentBeat()).toBeCloseTo(heardSeconds * 2, 6);
  });

  it('silences sounding and scheduled notes on stop', () => {
    const { playback, player } = playing(scale, 400);

    playback.stop();
    wait(3000);

    expect(player.tones.map(tone => tone.cancelled)).toEqual([true, true]);
  });

  it('replaces the idea that was playing', () => {
    const { playback, player } = playing(ideaWith([[60, 0, 4]]), 100);

    playback.play(ideaWith([[72, 0, 4]], { id: 'other' }));
    wait(500);

    expect(player.soundingPitches()).toEqual([72]);
  });

  it('clicks the eighths of 6/8', () => {
    const { playback, player } = studio();
    playback.setClick(true);

    playback.play(quarters([60], { timeSig: '6/8' }));
    wait(3000);

    expect(player.clicks.map(click => click.accent).join(' ')).toBe(
      'strong weak weak medium weak weak',
    );
  });

  it('keeps its place after a long stall, without a burst of old notes', () => {
    const stall = stallableTimers();
    const { player } = playing(scale, 100);

    stall(1200);
    wait(1000);

    expect(pitchesOf(player)).toEqual([60, 64, 65]);
    expect(gapsOf([player.tones[0], player.tones[2]])).toEqual([1.5]);
  });
});

describe('looping', () => {
  it('takes 4 s for each of fifty passes of two bars, with no gap or doubled note', () => {
    const twoBars = quarters([60, 62, 64, 65, 67, 69, 71, 72]);
    const { playback, player } = studio();
    playback.setLoop(true);

    playback.play(twoBars);
    wait(200_000);

    const firstNotes = player.tones.filter(tone => tone.pitch === 60);
    expect(gapsOf(firstNotes)).toEqual(Array(50).fill(4));
    expect(gapsOf(player.tones)).toEqual(Array(400).fill(0.5));
  });

  it('joins seamlessly when switched on in the last moment', () => {
    const { playback, player } = playing(scale, 2000);

    playback.setLoop(true);
    wait(100);

    expect(gapsOf(player.tones)).toEqual([0.5, 0.5, 0.5, 0.5]);
  });

  it('finishes the pass when switched off', () => {
    const { playback, player } = playing(scale, 0);
    playback.setLoop(true);
    wait(2500);

    playback.setLoop(false);
    wait(5000);

    expect(player.tones).toHaveLength(8);
  });
});

describe('editing while it plays', () => {
  it('changes tempo without repeating or skipping a note', () => {
    const { playback, player } = playing(scale, 400);

    playback.update({ ...scale, bpm: 60 });
    wait(5000);

    expect(pitchesOf(player)).toEqual([60, 62, 64, 65]);
    expect(gapsOf(player.tones).at(-1)).toBe(1);
  });

  it('plays a note that was changed ahead of the playhead', () => {
    const { playback, player } = playing(scale, 400);

    playback.update(quarters([60, 62, 64, 72]));
    wait(3000);

    expect(pitchesOf(player)).toEqual([60, 62, 64, 72]);
  });

  it('ends a sounding note that is deleted', () => {
    const { playback, player } = playing(ideaWith([[60, 0, 4]]), 200);

    playback.update(ideaWith([]));
    wait(350);

    expect(player.soundingPitches()).toEqual([]);
  });

  it('lengthens a sounding note without striking it again', () => {
    const { playback, player } = playing(ideaWith([[60, 0, 2]]), 200);

    playback.update(ideaWith([[60, 0, 3]]));
    wait(3000);

    expect(player.tones.map(lengthOf)).toEqual([expect.closeTo(1.5, 6)]);
  });

  it('ends when the idea is cut short behind the playhead', () => {
    const { playback } = playing(ideaWith([[60, 0, 16]]), 5000);

    playback.update(scale);
    wait(350);

    expect(playback.state.getState().ideaId).toBeNull();
  });

  it('ignores an edit to another idea', () => {
    const { playback, player } = playing(scale, 100);

    playback.update(ideaWith([], { id: 'other' }));
    wait(3000);

    expect(player.tones).toHaveLength(4);
  });
});
