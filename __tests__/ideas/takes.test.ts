import { fakeBilling } from '../../dev/billing.fake';
import { createIdeas } from '../../src/ideas/ideas';
import { createPro } from '../../src/pro/pro';
import { ideaWith } from '../../test/ideas';
import { launchIdeas, settle } from '../../test/launchIdeas';
import { fakeStorage } from '../../test/storage.fake';

const first = ideaWith([[60, 0]], { id: 'first', createdAt: 1000 });
const second = ideaWith([[67, 0]], { id: 'second', createdAt: 2000 });

async function afterTakes(takes, options?) {
  const storage = fakeStorage();
  const app = await launchIdeas(storage, options);
  takes.forEach(app.ideas.addTake);
  await settle();
  return { ...app, storage };
}

describe('a free user’s take', () => {
  it('becomes the sketch and survives a restart', async () => {
    const { storage } = await afterTakes([first]);

    const { current } = await launchIdeas(storage, { withLibrary: false });

    expect(current()).toMatchObject({ sketchId: 'first', byId: { first } });
  });

  it('waits for an answer when there is a sketch, also after a restart', async () => {
    const { storage } = await afterTakes([first, second]);

    const { current } = await launchIdeas(storage, { withLibrary: false });

    expect(current().sketchId).toBe('first');
    expect(current().pendingTakeId).toBe('second');
  });

  it('is the pending one even if the clock was set back', async () => {
    const { current } = await afterTakes([second, first]);
    expect(current().pendingTakeId).toBe('first');
  });

  it.each([
    ['replace', 'second'],
    ['keepCurrent', 'first'],
  ])('answered with %s leaves only the %s', async (answer, keptId) => {
    const { ideas, storage } = await afterTakes([first, second]);

    ideas.answerTake(answer);
    const { current } = await launchIdeas(storage);

    expect(Object.keys(current().byId)).toEqual([keptId]);
    expect(current()).toMatchObject({ sketchId: keptId, pendingTakeId: null });
  });

  it('is not deleted by a double tap on Replace', async () => {
    const { ideas, current } = await afterTakes([first, second]);

    ideas.answerTake('replace');
    ideas.answerTake('replace');

    expect(current().sketchId).toBe('second');
  });
});

describe('a Pro user’s take', () => {
  it('moves the earlier sketch to the Library, and says so', async () => {
    const app = await afterTakes([first, second], { owned: true });

    expect(app.current().sketchId).toBe('second');
    expect(app.libraryIds()).toEqual(['first']);
    expect(app.notices).toEqual(['earlierSketchFiled']);
  });

  it('stays the sketch when the cached entitlement loads after it', async () => {
    const { storage } = await afterTakes([first], { owned: true });
    const billing = fakeBilling('success', { owned: true });
    const notify = () => {};
    const pro = createPro({ billing, storage, notify });
    const ideas = createIdeas({ storage, pro, notify, newId: () => 'unused' });

    await ideas.loadSketch();
    await pro.load();
    await pro.refresh();

    expect(ideas.state.getState().sketchId).toBe('first');
  });
});

describe('gaining and losing Pro', () => {
  it('keeps the sketch as the first idea of the Library', async () => {
    const { pro, libraryIds } = await afterTakes([first]);

    await pro.buy();

    expect(libraryIds()).toEqual(['first']);
  });

  it('keeps both the sketch and a pending take', async () => {
    const { pro, current, libraryIds } = await afterTakes([first, second]);

    await pro.buy();

    expect(libraryIds()).toEqual(['first']);
    expect(current().sketchId).toBe('second');
    expect(current().pendingTakeId).toBeNull();
  });

  it('says that it was the earlier sketch that moved, not the pending take', async () => {
    const { pro, ideas, notices } = await afterTakes([first, second]);

    await pro.buy();
    await ideas.flush();

    expect(notices).toContain('earlierSketchFiled');
  });

  it('deletes nothing on a refund', async () => {
    const app = await afterTakes([first, second], { owned: true });

    await app.billing.refund();
    const { current, libraryIds } = await launchIdeas(app.storage);

    expect(libraryIds()).toEqual(['first']);
    expect(current().sketchId).toBe('second');
  });
});
