import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeDevice } from '../../test/device.fake';
import {
  cardOf,
  chooseAction,
  filedIdea,
  listedTitles,
  openLibrary,
} from '../../test/libraryScreen';
import { tap, wait } from '../../test/renderApp';
import { fakeStorage } from '../../test/storage.fake';
import { storedRecords } from '../../test/storedRecords';

const riff = filedIdea('Riff', {
  createdAt: +new Date(2027, 2, 10, 0, 5),
  keyRoot: 9,
  scaleId: 'minor',
  bpm: 96,
});
const song = filedIdea('Canción', { createdAt: +new Date(2026, 11, 28) });

const search = typed =>
  fireEvent.changeText(screen.getByLabelText('Search ideas'), typed);

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 10, 9)));

describe('the Library’s list', () => {
  it('puts the newest idea first', async () => {
    await openLibrary([song, riff]);
    expect(listedTitles()).toEqual(['Riff', 'Canción']);
  });

  it('gives each idea’s title, key, tempo and date', async () => {
    await openLibrary([song, riff]);

    expect(cardOf('Riff')).toHaveAccessibleName(
      'Riff, A minor · 96 BPM, Today',
    );
    expect(cardOf('Canción')).toHaveAccessibleName(/28 Dec 2026$/);
  });

  it('writes dates in Spanish', async () => {
    await openLibrary([song], {
      device: fakeDevice({ languageTags: ['es-ES'] }),
    });
    expect(screen.getByText('28 dic 2026')).toBeVisible();
  });

  it('says Yesterday when the user comes back the next day', async () => {
    const { device } = await openLibrary([riff]);

    jest.setSystemTime(new Date(2027, 2, 11, 23));
    await act(device.returnToForeground);

    expect(screen.getByText('Yesterday')).toBeVisible();
  });

  it('finds a title without its case or accents', async () => {
    await openLibrary([song, riff]);

    await search(' CANCION ');

    expect(listedTitles()).toEqual(['Canción']);
  });

  it('offers the whole list when nothing matches', async () => {
    await openLibrary([song, riff]);
    await search('polka');

    await tap('Show all ideas');

    expect(listedTitles()).toEqual(['Riff', 'Canción']);
  });
});

describe('a card’s play button', () => {
  async function playRiff() {
    const services = await openLibrary([song, riff]);
    await tap('Play Riff');
    await wait(250);
    return services;
  }

  it('plays the idea', async () => {
    const { player } = await playRiff();
    expect(player.soundingPitches()).toEqual([60]);
  });

  it.each([
    ['the Library is left', () => tap('Capture', 'tab')],
    ['a search hides the card', () => search('canción')],
    [
      'the idea is deleted',
      () => chooseAction('Riff', 'Delete').then(() => tap('Delete')),
    ],
  ])('stops when %s', async (_, action) => {
    const { player } = await playRiff();

    await action();

    expect(player.soundingPitches()).toEqual([]);
  });
});

describe('a card’s actions', () => {
  it('rename the idea', async () => {
    await openLibrary([riff]);
    await chooseAction('Riff', 'Rename');

    await fireEvent.changeText(screen.getByLabelText('Title'), ' Puente 🌉 ');
    await tap('Save');

    expect(listedTitles()).toEqual(['Puente 🌉']);
  });

  it('are offered to a screen reader', async () => {
    await openLibrary([riff]);
    const { name } = cardOf('Riff').props.accessibilityActions.find(
      action => action.label === 'Duplicate',
    );

    await fireEvent(cardOf('Riff'), 'accessibilityAction', {
      nativeEvent: { actionName: name },
    });
    await wait(0);

    expect(listedTitles()).toEqual(['Riff (2)', 'Riff']);
  });

  it('keep the idea when deleting is cancelled', async () => {
    await openLibrary([riff]);
    await chooseAction('Riff', 'Delete');

    await tap('Cancel');

    expect(listedTitles()).toEqual(['Riff']);
  });

  it.each(['{{title}} {{count}}', '$t(common.save) $& <b>R&B</b>'])(
    'quote the title %s as it was typed',
    async title => {
      await openLibrary([filedIdea(title)]);

      await chooseAction(title, 'Delete');

      expect(screen.getByText(`Delete “${title}”?`)).toBeOnTheScreen();
    },
  );
});

describe('the Library’s other states', () => {
  it('locks a free user’s ideas and says that they are kept', async () => {
    await openLibrary([song, riff], { pro: false });

    expect(listedTitles()).toEqual([]);
    expect(screen.getByText(/Your 2 saved ideas are still/)).toBeVisible();
  });

  it('reports a damaged record beside the ideas that open', async () => {
    const storage = fakeStorage({ ...storedRecords([riff]), 'idea:x': '{' });

    await openLibrary([], { storage });

    expect(listedTitles()).toEqual(['Riff']);
    expect(screen.getByText(/One idea couldn’t be opened/)).toBeVisible();
  });

  it('does not look empty when its only record is damaged', async () => {
    await openLibrary([], { storage: fakeStorage({ 'idea:x': '{' }) });

    expect(screen.getByText('One idea couldn’t be opened.')).toBeVisible();
    expect(screen.queryByText(/No ideas yet/)).toBeNull();
  });

  it('offers to try a failed read again', async () => {
    const storage = fakeStorage(storedRecords([riff]));
    storage.faults.reads = true;
    await openLibrary([], { storage });

    storage.faults.reads = false;
    await tap('Try again');

    expect(listedTitles()).toEqual(['Riff']);
  });

  it('lets the app open while the ideas are still loading', async () => {
    const storage = fakeStorage(storedRecords([riff]));
    storage.getMany = () => new Promise(() => {});

    await openLibrary([], { storage });

    expect(screen.getByText('Opening your ideas…')).toBeVisible();
  });
});
