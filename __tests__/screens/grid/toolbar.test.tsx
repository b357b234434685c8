import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_NOTES } from '../../../src/ideas/idea';
import { eighthNotes } from '../../../test/edits';
import { ideaWith } from '../../../test/ideas';
import { openGrid, theRoll } from '../../../test/openGrid';
import { tap } from '../../../test/renderApp';

const tune = ideaWith([
  [60, 1],
  [64, 2],
]);

async function withFirstNoteSelected(idea = tune) {
  const grid = await openGrid(idea);
  await tap('Edit notes');
  return grid;
}

it.each([
  ['Up a semitone', [61, 1, 1]],
  ['Down a semitone', [59, 1, 1]],
  ['Move earlier', [60, 0.75, 1]],
  ['Move later', [60, 1.25, 1]],
  ['Shorten', [60, 1, 0.75]],
  ['Lengthen', [60, 1, 1.25]],
  ['Split note', [60, 1, 0.5]],
  ['Merge with next note', [60, 1, 2]],
  ['Delete note', [64, 2, 1]],
])('“%s” leaves the first note as %j', async (button, row) => {
  const { savedRows } = await withFirstNoteSelected();
  await tap(button);
  expect(savedRows()[0]).toEqual(row);
});

it('sounds a note when its pitch changes, but not when its timing does', async () => {
  const { heard } = await withFirstNoteSelected();
  await tap('Up a semitone');
  await tap('Move later');
  expect(heard()).toEqual([60, 61]);
});

it('goes from note to note, and round to the first', async () => {
  const { heard } = await withFirstNoteSelected();
  await tap('Next note');
  await tap('Next note');
  expect(heard()).toEqual([60, 64, 60]);
});

it('undoes and redoes a deletion', async () => {
  const { savedRows } = await withFirstNoteSelected();
  await tap('Delete note');
  await tap('Undo');
  expect(savedRows()).toHaveLength(2);
  await tap('Redo');
  expect(savedRows()).toHaveLength(1);
});

it('lets a screen reader swipe to a note and hear where it is', async () => {
  await openGrid(tune);
  const swipeDown = { nativeEvent: { actionName: 'decrement' } };
  await fireEvent(theRoll(), 'accessibilityAction', swipeDown);
  expect(theRoll()).toHaveAccessibilityValue({
    text: 'E4, bar 1, beat 3, 4 sixteenths long. Note 2 of 2.',
  });
});

it('adds a note after the selected one from the menu', async () => {
  const { savedRows } = await withFirstNoteSelected();
  await tap('More');
  await tap('Add note');
  expect(savedRows()).toContainEqual([60, 2, 1]);
});

it('names the limit when the idea is full', async () => {
  await openGrid(ideaWith(eighthNotes(MAX_NOTES)));
  await tap('Add note');
  expect(
    screen.getByText('An idea holds up to 2,000 notes.'),
  ).toBeOnTheScreen();
});

it('names the limit when a note would pass the last beat', async () => {
  await withFirstNoteSelected(ideaWith([[60, 1023]]));
  await tap('Lengthen');
  expect(
    screen.getByText('An idea lasts up to 1,024 beats.'),
  ).toBeOnTheScreen();
});

it('shows an error and keeps the edit when it cannot be saved', async () => {
  const { storage } = await withFirstNoteSelected();
  storage.faults.writes = true;
  await tap('Down a semitone');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('B3')).toBeOnTheScreen();
});

describe('an idea with no notes', () => {
  it('says how to add one', async () => {
    await openGrid(ideaWith([]));
    expect(screen.getByText(/^Double-tap/)).toBeOnTheScreen();
  });

  it.each(['Play', 'Export .mid'])('disables “%s”', async name => {
    await openGrid(ideaWith([]), { pro: true });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('takes a first note without any aiming', async () => {
    const { savedRows } = await openGrid(ideaWith([]));
    await tap('Add note');
    expect(savedRows()).toEqual([[60, 0, 1]]);
  });
});
