import { recountTempo } from '../../src/ideas/ideaEdits';
import { gaps } from '../../test/clocks';
import { ideaWith } from '../../test/ideas';
import { studio } from '../../test/studio';

const wait = jest.advanceTimersByTime;
const PITCHES = [60, 62, 64, 65];
/** Each note lasts one second. */
const halves = ideaWith(PITCHES.map((pitch, index) => [pitch, 2 * index, 2]));

function inSecondNote() {
  const parts = studio();
  parts.playback.play(halves);
  wait(1200);
  return parts;
}

beforeEach(() => jest.useFakeTimers());

describe.each([0.5, 2])('counting the tempo × %d during playback', factor => {
  it('sounds as if nothing had changed', () => {
    const { playback, player } = inSecondNote();

    playback.update(recountTempo(halves, factor));
    wait(5000);

    const { tones } = player;
    expect(tones.map(tone => tone.pitch)).toEqual(PITCHES);
    expect(gaps(tones.map(tone => tone.startSeconds))).toEqual([1, 1, 1]);
    expect(gaps(tones.map(tone => tone.endSeconds))).toEqual([1, 1, 1]);
  });

  it('keeps the playhead on its note', () => {
    const { playback } = inSecondNote();
    const beat = playback.currentBeat();

    playback.update(recountTempo(halves, factor));

    expect(playback.currentBeat()).toBeCloseTo(beat * factor, 6);
  });

  it('can be undone without losing the place', () => {
    const { playback, startsMs } = inSecondNote();
    playback.update(recountTempo(halves, factor));
    wait(200);

    playback.update(halves);
    wait(5000);

    expect(gaps(startsMs())).toEqual([1000, 1000, 1000]);
  });
});
