import { range } from '../../src/music/numbers';
import { ideaWith } from '../../test/ideas';
import { launchIdeas, settle } from '../../test/launchIdeas';
import { fakeStorage } from '../../test/storage.fake';
import { storedRecords } from '../../test/storedRecords';

const named = (id, createdAt, isSketch = true) =>
  ideaWith([[60, 0]], { id, title: id, createdAt, isSketch });
const riff = named('riff', 1000, false);
const sketch = named('sketch', 2000);
const take = named('take', 3000);

const ALONE = [riff, sketch];
const ASKING = [riff, sketch, take];

// prettier-ignore
const ACTIONS = [
  ['an edit',         ALONE,  false, ({ ideas }) => ideas.save({ ...sketch, bpm: 90 })],
  ['a free take',     ALONE,  false, ({ ideas }) => ideas.addTake(take)],
  ['a Pro take',      ALONE,  true,  ({ ideas }) => ideas.addTake(take)],
  ['Save to Library', ALONE,  true,  ({ ideas }) => ideas.fileInLibrary('sketch', 'Chorus')],
  ['rename',          ALONE,  true,  ({ ideas }) => ideas.rename('riff', 'Chorus')],
  ['duplicate',       ALONE,  true,  ({ ideas }) => ideas.duplicate('riff')],
  ['delete',          ALONE,  true,  ({ ideas }) => ideas.remove('riff')],
  ['Replace',         ASKING, false, ({ ideas }) => ideas.answerTake('replace')],
  ['Keep current',    ASKING, false, ({ ideas }) => ideas.answerTake('keepCurrent')],
  ['an upgrade',      ALONE,  false, ({ pro }) => pro.buy()],
  ['Keep both',       ASKING, false, ({ pro }) => pro.buy()],
];

const refuse = () => Promise.reject(new Error('The disk is full'));
const neverAnswer = () => new Promise(() => {});

/** From write number `firstFaulty` on, `fault` answers in place of storage. */
function breakWrites(storage, firstFaulty, fault) {
  const writes = { count: 0, firstFaulty };
  for (const method of ['setMany', 'removeMany']) {
    const write = storage[method];
    storage[method] = changes =>
      ++writes.count >= writes.firstFaulty ? fault() : write(changes);
  }
  return writes;
}

function summaryOf({ byId }) {
  return Object.values(byId)
    .map(({ title, bpm, isSketch }) => `${title} ${bpm} ${isSketch}`)
    .sort();
}

describe.each(ACTIONS)('%s', (_, saved, owned, action) => {
  async function attempt(firstFaulty = Infinity, fault = refuse) {
    const storage = fakeStorage(storedRecords(saved));
    const app = await launchIdeas(storage, { owned });
    const before = summaryOf(app.current());
    const writes = breakWrites(storage, firstFaulty, fault);
    await action(app);
    await settle();

    async function restart() {
      const disk = fakeStorage(Object.fromEntries(storage.items));
      return summaryOf((await launchIdeas(disk, { owned })).current());
    }
    return { ...app, before, after: summaryOf(app.current()), writes, restart };
  }

  async function attemptsWithEachWrite(fault) {
    const { writes } = await attempt();
    return Promise.all(range(1, writes.count).map(n => attempt(n, fault)));
  }

  it('is there after a restart', async () => {
    const { before, after, restart } = await attempt();

    expect(after).not.toEqual(before);
    expect(await restart()).toEqual(after);
  });

  it.each([
    ['fails', refuse],
    ['is cut off', neverAnswer],
  ])('happens wholly or not at all when any write %s', async (_, fault) => {
    for (const run of await attemptsWithEachWrite(fault)) {
      expect([run.before, run.after]).toContainEqual(await run.restart());
    }
  });

  it('is completed by a retry after any write fails', async () => {
    for (const run of await attemptsWithEachWrite(refuse)) {
      run.writes.firstFaulty = Infinity;
      await run.ideas.flush();

      expect(await run.restart()).toEqual(run.after);
    }
  });
});
