import { range } from '../../src/music/numbers';
import { SCALE_IDS } from '../../src/music/scales';
import { inBuffersOf, playerWithClock } from '../../test/clocks';
import { ideaWith } from '../../test/ideas';
import { seededRandom } from '../../test/random';
import { studio } from '../../test/studio';

const PERFORMANCES = 1000;
const MOVES_EACH = 120;
/** Few pitches, so that fingers, pads and playback keep meeting on them. */
const PITCHES = [48, 50, 52, 55, 60];

function randomIdea({ pick }) {
  const rows = range(0, 7).map(step => [
    pick(PITCHES),
    step / 2,
    pick([0.0625, 0.25, 0.5]),
  ]);
  return ideaWith([[53, 0, pick([1, 4, 6])], ...rows], {
    bpm: pick([30, 97, 120, 300]),
  });
}

/** What can happen next, each with its share of the chances. */
function possibleMoves(
  { instrument, playback, midi, midiOut, settings, setPro },
  random,
) {
  const { pick } = random;
  const coin = () => pick([true, false]);
  const touch = () => ({ finger: pick(range(0, 9)), velocity: 100 });
  const weighted = [
    [12, () => jest.advanceTimersByTime(pick([1, 7, 20, 45, 130, 400]))],
    [8, () => instrument.press({ ...touch(), pitch: pick(PITCHES) })],
    [5, () => instrument.pressPad({ ...touch(), pad: pick(range(1, 8)) })],
    [12, () => instrument.release(touch())],
    [1, () => instrument.releaseAll()],
    [1, () => instrument.setOctaveShift(pick([-1, 0, 0, 2]))],
    [
      1,
      () =>
        instrument.setKey({
          keyRoot: pick([0, 2, 9]),
          scaleId: pick(SCALE_IDS),
        }),
    ],
    [1, () => instrument.setScaleLock(coin())],
    [1, () => instrument.setChordMode(coin())],
    [2, () => instrument.setSustain(coin())],
    [1, () => settings.change({ midiChannel: pick([1, 1, 16]) })],
    [1, () => settings.change({ muteWhileConnected: coin() })],
    [3, () => playback.play(randomIdea(random), pick([0, 1.5]))],
    [2, () => playback.update(randomIdea(random))],
    [1, () => playback.audition(pick(PITCHES), 'piano', 100)],
    [1, () => playback.setLoop(coin())],
    [1, () => playback.stop()],
  ];
  const mishaps = [
    [1, () => midiOut.unplug()],
    [3, () => midiOut.plugIn()],
    [1, () => midiOut.failNextSend()],
    [1, () => midi.retry()],
    [1, () => pick([midi.allNotesOff, midi.releaseAll])()],
    [1, () => setPro(pick([true, true, false]))],
  ];
  // Reconnecting ends every note, which would hide one that stuck earlier.
  return [...weighted, ...(coin() ? mishaps : [])].flatMap(([share, move]) =>
    Array(share).fill(move),
  );
}

/** Plays at random, then lets go as a musician would, with no panic button. */
function perform(seed) {
  const random = seededRandom(seed);
  const player = playerWithClock(inBuffersOf(random.pick([128, 1024, 4096])));
  const parts = studio({ player });
  const { instrument, playback, midiOut } = parts;
  const moves = possibleMoves(parts, random);
  range(1, MOVES_EACH).forEach(() => random.pick(moves)());

  range(0, 9).forEach(finger => instrument.release({ finger }));
  instrument.setSustain(false);
  playback.stop();
  jest.advanceTimersByTime(1000);
  while (!['portOpen', 'disabled'].includes(midiOut.reason())) midiOut.plugIn();
  parts.setPro(true);
  midiOut.plugIn();
  midiOut.retry();
  return { seed, ...parts };
}

function strikesTwice({ midiOut }) {
  const lastType = new Map();
  return midiOut.received().some(({ type, channel, pitch }) => {
    const before = lastType.get(`${channel} ${pitch}`);
    lastType.set(`${channel} ${pitch}`, type);
    return type === 'noteOn' && before === 'noteOn';
  });
}

describe(`${PERFORMANCES} seeded random performances`, () => {
  let performances;
  const seedsWhere = isFaulty =>
    performances.filter(isFaulty).map(({ seed }) => seed);

  beforeAll(() => {
    jest.useFakeTimers();
    performances = range(1, PERFORMANCES).map(perform);
  });

  it('reach the computer with over 30 notes each on average', () => {
    const notes = performances.flatMap(({ startsMs }) => startsMs());

    expect(notes.length).toBeGreaterThan(30 * PERFORMANCES);
  });

  it('leave no note sounding on the computer', () => {
    expect(
      seedsWhere(({ midiOut }) => midiOut.soundingPitches().length > 0),
    ).toEqual([]);
  });

  it('leave no note sounding on the phone', () => {
    expect(
      seedsWhere(({ player }) => player.soundingPitches().length > 0),
    ).toEqual([]);
  });

  it('never strike a note twice without a note-off between', () => {
    expect(seedsWhere(strikesTwice)).toEqual([]);
  });
});
