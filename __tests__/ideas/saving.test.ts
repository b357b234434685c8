import fc from 'fast-check';
import { ideaWith } from '../../test/ideas';
import { launchIdeas, settle } from '../../test/launchIdeas';
import { fakeStorage } from '../../test/storage.fake';
import { storedRecords } from '../../test/storedRecords';

const sketch = ideaWith([[60, 0]], { id: 'sketch', createdAt: 1000 });
const take = ideaWith([[62, 0]], { id: 'take', createdAt: 2000 });
const riff = ideaWith([[64, 0]], { id: 'riff', isSketch: false });

async function launch(options?) {
  const storage = fakeStorage(storedRecords([sketch, riff]));
  return { ...(await launchIdeas(storage, options)), storage };
}

describe('saving', () => {
  it('writes one record for an edit', async () => {
    const { ideas, storage } = await launch();
    const setMany = jest.spyOn(storage, 'setMany');

    ideas.save({ ...sketch, bpm: 90 });
    await settle();

    expect(setMany.mock.calls).toEqual([
      [{ 'idea:sketch': expect.any(String) }],
    ]);
  });

  it('reports a failed write and keeps the edit in memory', async () => {
    const { ideas, storage, notices, current } = await launch();
    storage.faults.writes = true;

    ideas.save({ ...sketch, bpm: 90 });
    await settle();

    expect(notices).toEqual(['saveFailed']);
    expect(current().byId.sketch.bpm).toBe(90);
  });

  it('retries a failed write with the next one, of any idea', async () => {
    const { ideas, storage } = await launch({ owned: true });
    storage.faults.writes = true;
    ideas.save({ ...sketch, bpm: 90 });
    await settle();

    storage.faults.writes = false;
    ideas.rename('riff', 'Chorus');
    const { current } = await launchIdeas(storage);

    expect(current().byId.sketch.bpm).toBe(90);
  });

  it('keeps a replaced sketch until the take that replaces it is stored', async () => {
    const { ideas, storage } = await launch();
    storage.setMany = () => Promise.reject(new Error('The disk is full'));
    ideas.addTake(take);
    await settle();

    ideas.answerTake('replace');
    const { current } = await launchIdeas(storage);

    expect(current().byId.sketch).toEqual(sketch);
  });

  it('ends up storing what is in memory, however writes stall and fail', async () => {
    const moves = [
      ({ ideas }, idea, n) => ideas.save({ ...idea, bpm: 60 + n }),
      ({ ideas }, idea, n) => ideas.rename(idea.id, `Name ${n}`),
      ({ ideas }, idea) => ideas.fileInLibrary(idea.id, 'Filed'),
      ({ ideas }, idea) => ideas.duplicate(idea.id),
      ({ ideas }, idea) => ideas.remove(idea.id),
      ({ ideas }, _, n) => ideas.addTake(ideaWith([[60, 0]], { id: `t${n}` })),
      ({ ideas }) => ideas.answerTake('replace'),
      ({ pro }) => pro.buy(),
      ({ billing }) => billing.refund(),
      ({ storage }) => (storage.faults.writes = !storage.faults.writes),
      ({ scheduler }) => scheduler.count() > 0 && scheduler.waitNext(1),
    ];
    const sessions = fc.array(fc.tuple(fc.constantFrom(...moves), fc.nat()), {
      minLength: 10,
      maxLength: 30,
    });

    async function storesMemory(session, scheduler) {
      const app = { ...(await launch({ owned: true })), scheduler };
      const { storage, ideas, current } = app;
      for (const method of ['setMany', 'removeMany']) {
        const write = storage[method];
        storage[method] = changes =>
          scheduler.schedule(Promise.resolve()).then(() => write(changes));
      }

      for (const [n, [move, pick]] of session.entries()) {
        const all = Object.values(current().byId);
        await move(app, all[pick % all.length] ?? sketch, n);
        await settle();
      }
      storage.faults.writes = false;
      await scheduler.waitFor(ideas.flush());

      const disk = fakeStorage(Object.fromEntries(storage.items));
      expect((await launchIdeas(disk)).current()).toEqual(current());
    }

    await fc.assert(fc.asyncProperty(sessions, fc.scheduler(), storesMemory), {
      seed: 1,
      numRuns: 300,
    });
  });
});
