import { range } from '../../src/music/numbers';
import { ideaWith } from '../../test/ideas';
import { launchIdeas, settle } from '../../test/launchIdeas';
import { fakeStorage } from '../../test/storage.fake';
import { storedRecords } from '../../test/storedRecords';

const READ_LIMIT_BYTES = 2_000_000;

const sketch = ideaWith([[60, 0]], { id: 'sketch', createdAt: 1000 });
const take = ideaWith([[62, 0]], { id: 'take', createdAt: 2000 });
const riff = ideaWith([[64, 0]], { id: 'riff', isSketch: false });
const riffRecord = storedRecords([riff])['idea:riff'];

function storageWithReadLimit(entries) {
  const storage = fakeStorage(entries);
  async function getMany(keys) {
    const texts = await storage.getMany(keys);
    if (Object.values(texts).join('').length > READ_LIMIT_BYTES) {
      throw new Error('Too big to read');
    }
    return texts;
  }
  return { ...storage, getMany };
}

describe('launch', () => {
  it('reads the sketch and no Library record', async () => {
    const storage = fakeStorage(storedRecords([sketch, riff]));
    const getMany = jest.spyOn(storage, 'getMany');

    await launchIdeas(storage, { withLibrary: false });

    expect(getMany.mock.calls).toEqual([[['idea:sketch']]]);
  });

  it('keeps an edit made while the Library loads', async () => {
    const storage = fakeStorage(storedRecords([sketch, riff]));
    const app = await launchIdeas(storage, { withLibrary: false });

    const loading = app.ideas.loadLibrary();
    app.ideas.save({ ...sketch, bpm: 77 });
    await loading;

    expect(app.current().byId.sketch.bpm).toBe(77);
  });
});

describe('a record that cannot be opened', () => {
  it.each([
    ['cut short', riffRecord.slice(0, 100)],
    ['empty', ''],
    ['from a newer version', riffRecord.replace('"version":1', '"version":2')],
    ['in an unknown scale', riffRecord.replace('major', 'bebop')],
    ['out of MIDI range', riffRecord.replace('"1",64', '"1",640')],
    ['under another idea’s key', riffRecord.replace('"riff"', '"sketch"')],
  ])('is counted and left untouched when %s', async (_, text) => {
    const storage = fakeStorage({ 'idea:riff': text });

    const { current } = await launchIdeas(storage, { owned: true });

    expect(current().unreadableCount).toBe(1);
    expect(storage.items.get('idea:riff')).toBe(text);
  });

  it('leaves the other 499 to open, under a 2 MB read limit', async () => {
    const notes = range(0, 99).map(beat => [60 + (beat % 12), beat]);
    const sungCurve = [range(0, 400).map(step => [step / 4, 60.25])];
    const library = range(1, 500).map(number =>
      ideaWith(notes, { id: `${number}`, isSketch: false, sungCurve }),
    );
    const entries = { ...storedRecords(library), 'idea:250': '{"versi' };
    const storage = storageWithReadLimit(entries);

    const { current, libraryIds } = await launchIdeas(storage, { owned: true });

    expect(libraryIds()).toHaveLength(499);
    expect(current().unreadableCount).toBe(1);
    expect(storage.items.get('idea:250')).toBe('{"versi');
  });

  it('does not hide the records read with it when storage refuses it', async () => {
    const storage = storageWithReadLimit({
      'idea:huge': ' '.repeat(READ_LIMIT_BYTES + 1),
      'idea:riff': riffRecord,
    });

    const { current, libraryIds } = await launchIdeas(storage, { owned: true });

    expect(libraryIds()).toEqual(['riff']);
    expect(current().unreadableCount).toBe(1);
  });
});

describe('a damaged sketch', () => {
  const damaged = { ...storedRecords([sketch]), 'idea:sketch': '{"versi' };

  it('is reported at one launch, not at every one', async () => {
    const storage = fakeStorage(damaged);

    expect((await launchIdeas(storage)).notices).toEqual(['sketchUnreadable']);
    expect((await launchIdeas(storage)).notices).toEqual([]);
  });

  it('is not overwritten by a new take', async () => {
    const storage = fakeStorage(damaged);
    const { ideas } = await launchIdeas(storage);

    ideas.addTake(take);
    await settle();

    expect(storage.items.get('idea:sketch')).toBe('{"versi');
  });
});

describe('a failed read', () => {
  async function launchWithFailedReads() {
    const storage = fakeStorage(storedRecords([sketch, riff]));
    storage.faults.reads = true;
    const app = await launchIdeas(storage);
    storage.faults.reads = false;
    return { ...app, storage };
  }

  it('is reported, not taken for an empty Library or a missing sketch', async () => {
    const { current, notices } = await launchWithFailedReads();

    expect(current().libraryStatus).toBe('failed');
    expect(notices).toEqual(['sketchUnreadable']);
  });

  it('finds everything when tried again', async () => {
    const { ideas, current } = await launchWithFailedReads();

    await ideas.loadLibrary();

    expect(current()).toMatchObject({
      libraryStatus: 'ready',
      sketchId: 'sketch',
      byId: { sketch, riff },
    });
  });

  it('does not let a new take replace the unseen sketch', async () => {
    const { ideas, storage } = await launchWithFailedReads();

    ideas.addTake(take);
    const { current } = await launchIdeas(storage, { withLibrary: false });

    expect(current().sketchId).toBe('sketch');
    expect(current().pendingTakeId).toBe('take');
  });
});
