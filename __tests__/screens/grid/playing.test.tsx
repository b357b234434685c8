import { screen } from '@testing-library/react-native';
import { ideaWith } from '../../../test/ideas';
import { openGrid } from '../../../test/openGrid';
import { tap, wait } from '../../../test/renderApp';
import {
  drawnNoteNames,
  rulerMarks,
  scrollBy,
  spot,
  tapAt,
} from '../../../test/roll';

const BAR_MS = 2000;
const oneBar = ideaWith([60, 62, 64, 65].map((pitch, beat) => [pitch, beat]));
const withLateLeap = ideaWith([
  [60, 0],
  [84, 9, 4],
  [60, 60],
]);

it('plays the idea once and is ready to play again', async () => {
  const { heard } = await openGrid(oneBar);
  await tap('Play');
  await wait(BAR_MS + 500);
  expect(heard()).toEqual([60, 62, 64, 65]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it.each(['Stop', 'Back', 'Open in Play'])(
  'falls silent on “%s”',
  async button => {
    const { player } = await openGrid(ideaWith([[60, 0, 8]]));
    await tap('Play');
    await wait(300);
    expect(player.soundingPitches()).toEqual([60]);
    await tap(button);
    expect(player.soundingPitches()).toEqual([]);
  },
);

it('loops', async () => {
  const { heard } = await openGrid(oneBar);
  await tap('Loop', 'switch');
  await tap('Play');
  await wait(2 * BAR_MS);
  expect(heard().slice(0, 8)).toEqual([60, 62, 64, 65, 60, 62, 64, 65]);
});

it('clicks along', async () => {
  const { player } = await openGrid(oneBar);
  await tap('Click', 'switch');
  await tap('Play');
  await wait(BAR_MS);
  expect(player.clicks).toHaveLength(4);
});

it('starts from the beat that was tapped on the ruler', async () => {
  const { heard } = await openGrid(oneBar);
  await tapAt({ ...spot('C4', 2.2), y: 12 });
  await tap('Play');
  await wait(BAR_MS);
  expect(heard()).toEqual([64, 65]);
});

it('plays an edit that is made while it plays', async () => {
  const { heard } = await openGrid(oneBar);
  await tap('Play');
  await tap('More');
  await tap('Up an octave');
  await wait(BAR_MS);
  expect(heard().at(-1)).toBe(77);
});

it('follows the playhead to notes that are later and higher', async () => {
  await openGrid(withLateLeap);
  await tap('Play');
  await wait(2.25 * BAR_MS);
  expect(drawnNoteNames()).toEqual(['C6']);
});

it('stays where the user has scrolled to while it plays', async () => {
  await openGrid(withLateLeap);
  await tap('Play');
  await wait(300);
  await scrollBy(1500);
  const before = rulerMarks();
  await wait(BAR_MS);
  expect(rulerMarks()).toEqual(before);
});
