import { fireEvent, screen } from '@testing-library/react-native';
import { ideaWith } from '../../../test/ideas';
import { openGrid } from '../../../test/openGrid';
import { readMidiFile } from '../../../test/readMidiFile';
import { tap } from '../../../test/renderApp';
import { drag, spot } from '../../../test/roll';

const tune = ideaWith([[60, 0]]);

async function saveToLibraryAs(title: string) {
  await tap('Save to Library');
  await fireEvent.changeText(screen.getByLabelText('Title'), title);
  await tap('Save');
}

it.each(['Save to Library', 'Export .mid'])(
  '“%s” opens Upgrade for a free user',
  async action => {
    const { saved, shareSheet } = await openGrid(tune);
    await tap(`${action}, needs Pro`);
    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect([saved(), shareSheet.files]).toEqual([tune, []]);
  },
);

it('names a sketch and files it in the Library', async () => {
  const { saved } = await openGrid(tune, { pro: true });
  await saveToLibraryAs('Chorus');
  expect(saved()).toMatchObject({ title: 'Chorus', isSketch: false });
  expect(screen.getByText('In the Library')).toBeOnTheScreen();
});

it('keeps an idea filed when an earlier edit is undone', async () => {
  const { saved } = await openGrid(tune, { pro: true });
  await tap('Add note');
  await saveToLibraryAs('Chorus');
  await tap('Undo');
  expect(saved()).toMatchObject({
    title: 'Chorus',
    isSketch: false,
    notes: tune.notes,
  });
});

it('trims a C4 that another is dragged over, in the grid and in the file', async () => {
  const overlapping = ideaWith([
    [60, 0, 2],
    [62, 1, 2],
  ]);
  const { savedRows, shareSheet } = await openGrid(overlapping, { pro: true });

  await drag(spot('D4', 2), spot('C4', 2));
  await tap('Export .mid');

  const { events } = readMidiFile(shareSheet.files[0].bytes);
  const noteEvents = events.filter(event => event.type.startsWith('note'));
  expect(savedRows()).toEqual([
    [60, 0, 1],
    [60, 1, 2],
  ]);
  expect(noteEvents.map(({ type, tick }) => `${type} ${tick}`)).toEqual([
    'noteOn 0',
    'noteOff 480',
    'noteOn 480',
    'noteOff 1440',
  ]);
});

it('says so when the file cannot be shared', async () => {
  const shareSheet = {
    shareMidiFile: () => Promise.reject(new Error('No space')),
  };
  await openGrid(tune, { pro: true, shareSheet });
  await tap('Export .mid');
  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});

it('opens Play with the idea’s key, scale and sound', async () => {
  await openGrid({ ...tune, keyRoot: 9, scaleId: 'minor', soundId: 'ePiano' });
  await tap('Open in Play');
  expect(screen.getByRole('tab', { name: 'Play' })).toBeSelected();
  expect(screen.getByText('A minor')).toBeOnTheScreen();
  expect(screen.getByText('E-Piano')).toBeOnTheScreen();
});

it('leads a free user to Upgrade when Play would need a Pro scale', async () => {
  await openGrid({ ...tune, scaleId: 'dorian' });
  await tap('Open in Play, needs Pro');
  expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});
