import { ideaWith } from '../../test/ideas';
import { launchIdeas, settle } from '../../test/launchIdeas';
import { fakeStorage } from '../../test/storage.fake';
import { storedRecords } from '../../test/storedRecords';

const sketch = ideaWith([[60, 0]], { id: 'sketch' });
const riff = ideaWith([[64, 0]], {
  id: 'riff',
  title: 'Riff',
  isSketch: false,
  createdAt: 1000,
  updatedAt: 1000,
});

async function openLibrary({ owned = true } = {}) {
  const storage = fakeStorage(storedRecords([sketch, riff]));
  return { ...(await launchIdeas(storage, { owned })), storage };
}

describe('Save to Library', () => {
  it('names the sketch and files it', async () => {
    const { ideas, storage } = await openLibrary();

    ideas.fileInLibrary('sketch', '  Bus stop  chorus ');
    const { current, libraryIds } = await launchIdeas(storage);

    expect(libraryIds()).toEqual(['sketch', 'riff']);
    expect(current().byId.sketch.title).toBe('Bus stop chorus');
    expect(current().sketchId).toBeNull();
  });

  it('refuses an empty title', async () => {
    const { ideas, libraryIds } = await openLibrary();

    expect(ideas.fileInLibrary('sketch', '  ')).toBe('empty');
    expect(libraryIds()).toEqual(['riff']);
  });

  it('claims no success when the write fails', async () => {
    const { ideas, storage, notices } = await openLibrary();
    storage.faults.writes = true;

    ideas.fileInLibrary('sketch', 'Chorus');
    await settle();

    expect(notices).toEqual(['saveFailed']);
  });

  it('is not undone by saving an older copy of the sketch', async () => {
    const { ideas, libraryIds } = await openLibrary();
    ideas.fileInLibrary('sketch', 'Chorus');

    ideas.save(sketch);

    expect(libraryIds()).toContain('sketch');
  });
});

describe('a Library idea', () => {
  it('keeps a new name after a restart', async () => {
    const { ideas, storage } = await openLibrary();

    ideas.rename('riff', 'Canción 🎸');
    const { current } = await launchIdeas(storage);

    expect(current().byId.riff.title).toBe('Canción 🎸');
  });

  it('keeps its name when the new one is too long', async () => {
    const { ideas, current } = await openLibrary();

    expect(ideas.rename('riff', 'a'.repeat(61))).toBe('tooLong');
    expect(current().byId.riff.title).toBe('Riff');
  });

  it('records when it was last edited', async () => {
    const { ideas, current } = await openLibrary();
    const before = Date.now();

    ideas.save({ ...riff, bpm: 90 });

    expect(current().byId.riff.updatedAt).toBeGreaterThanOrEqual(before);
  });

  it('is duplicated to the top, with notes of its own', async () => {
    const { ideas, current, libraryIds } = await openLibrary();

    ideas.duplicate('riff');

    const [copyId] = libraryIds();
    expect(current().byId[copyId]).toMatchObject({
      title: 'Riff (2)',
      notes: [{ pitch: 64, ideaId: copyId }],
    });
  });

  it('is not brought back by a late edit once deleted', async () => {
    const { ideas, storage } = await openLibrary();
    ideas.remove('riff');

    ideas.save(riff);
    const { libraryIds } = await launchIdeas(storage);

    expect(libraryIds()).toEqual([]);
  });
});

describe('a free user', () => {
  it.each([
    ['file the sketch', ideas => ideas.fileInLibrary('sketch', 'Chorus')],
    ['rename a filed idea', ideas => ideas.rename('riff', 'Chorus')],
    ['duplicate', ideas => ideas.duplicate('sketch')],
    ['delete a filed idea', ideas => ideas.remove('riff')],
  ])('cannot %s', async (_, action) => {
    const { ideas, current } = await openLibrary({ owned: false });

    expect(action(ideas)).toBe('locked');
    expect(current().byId).toEqual({ sketch, riff });
  });

  it('can rename the sketch', async () => {
    const { ideas, current } = await openLibrary({ owned: false });

    ideas.rename('sketch', 'Chorus');

    expect(current().byId.sketch.title).toBe('Chorus');
  });
});
