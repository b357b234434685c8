import { fakeBilling } from '../../dev/billing.fake';
import { createEditor } from '../../src/ideas/editor';
import { MAX_UNDO_STEPS } from '../../src/ideas/history';
import { setBpm, setKey, setTitle, transpose } from '../../src/ideas/ideaEdits';
import { createIdeas } from '../../src/ideas/ideas';
import { createPro } from '../../src/pro/pro';
import { ideaWith } from '../../test/ideas';
import { fakeStorage } from '../../test/storage.fake';

const up = idea => transpose(idea, 1);
const toDorian = idea => setKey(idea, { keyRoot: 2, scaleId: 'dorian' });

async function openEditor({
  owned = false,
  sketch = ideaWith([[60, 0]]),
} = {}) {
  const storage = fakeStorage();
  const notify = jest.fn();
  const pro = createPro({
    billing: fakeBilling('success', { owned }),
    storage,
    notify,
  });
  await pro.refresh();
  const launch = () =>
    createIdeas({ storage, pro, newId: () => 'copy', notify });
  const ideas = launch();
  ideas.addTake(sketch);
  const editor = createEditor({ ideaId: sketch.id, ideas, pro });
  const pitch = () => editor.current().notes[0].pitch;
  return { editor, ideas, launch, pitch };
}

it('saves an edit so that it survives a restart', async () => {
  const { editor, ideas, launch } = await openEditor();
  editor.apply(up);
  await ideas.flush();

  const restarted = launch();
  await restarted.loadSketch();

  expect(restarted.state.getState().byId['idea-1'].notes[0].pitch).toBe(61);
});

it('returns a refusal and leaves nothing to undo', async () => {
  const { editor } = await openEditor();
  expect(editor.apply(idea => setBpm(idea, 999))).toBe('bpmOutOfRange');
  expect(editor.state.getState().done).toEqual([]);
});

it('does not bring back an idea that was deleted while open', async () => {
  const { editor, ideas } = await openEditor({ owned: true });
  editor.apply(up);
  ideas.remove('idea-1');

  editor.undo();

  expect(editor.current()).toBeUndefined();
});

describe('undo and redo', () => {
  it('undoes one edit at a time', async () => {
    const { editor, pitch } = await openEditor();
    editor.apply(up);
    editor.apply(up);
    editor.undo();
    expect(pitch()).toBe(61);
  });

  it('redoes what was undone', async () => {
    const { editor, pitch } = await openEditor();
    editor.apply(up);
    editor.undo();
    editor.redo();
    expect(pitch()).toBe(61);
  });

  it('has nothing to redo after a new edit', async () => {
    const { editor, pitch } = await openEditor();
    editor.apply(up);
    editor.undo();
    editor.apply(idea => transpose(idea, 12));
    editor.redo();
    expect(pitch()).toBe(72);
  });

  it('spends no step on an edit that changes nothing', async () => {
    const { editor } = await openEditor();
    editor.apply(idea => setBpm(idea, idea.bpm));
    expect(editor.state.getState().done).toEqual([]);
  });

  it('undoes a run of BPM steps at once', async () => {
    const { editor } = await openEditor();
    [121, 122, 123].forEach(bpm => editor.apply(idea => setBpm(idea, bpm)));
    editor.undo();
    expect(editor.current().bpm).toBe(120);
  });

  it('forgets the oldest steps of a very long history', async () => {
    const { editor } = await openEditor();
    for (let count = 0; count <= MAX_UNDO_STEPS; count++) {
      editor.apply(idea => setTitle(idea, `Take ${count}`));
    }
    expect(editor.state.getState().done).toHaveLength(MAX_UNDO_STEPS);
  });

  it('never undoes filing', async () => {
    const { editor, ideas } = await openEditor({ owned: true });
    editor.apply(up);
    ideas.fileInLibrary('idea-1', 'Chorus');

    editor.undo();

    expect(editor.current()).toMatchObject({
      isSketch: false,
      title: 'Chorus',
      notes: [{ pitch: 60 }],
    });
  });

  it('undoes its own renaming', async () => {
    const { editor } = await openEditor();
    editor.apply(idea => setTitle(idea, 'Verse'));
    editor.undo();
    expect(editor.current().title).toBe('Morning tune');
  });

  it('skips its own renaming once the idea is filed', async () => {
    const { editor } = await openEditor({ owned: true });
    editor.apply(up);
    editor.apply(idea => setTitle(idea, 'Verse'));
    editor.fileInLibrary('Chorus');

    editor.undo();

    expect(editor.current()).toMatchObject({
      title: 'Chorus',
      notes: [{ pitch: 60 }],
    });
  });
});

describe('Pro scales', () => {
  it('refuses one to a free user, and changes nothing', async () => {
    const { editor } = await openEditor();
    expect(editor.apply(toDorian)).toBe('proScale');
    expect(editor.current()).toMatchObject({ keyRoot: 0, scaleId: 'major' });
  });

  it('gives one to a Pro user', async () => {
    const { editor } = await openEditor({ owned: true });
    editor.apply(toDorian);
    expect(editor.current().scaleId).toBe('dorian');
  });

  it('lets a free user go on editing an idea that has one', async () => {
    const sketch = ideaWith([[60, 0]], { scaleId: 'dorian' });
    const { editor, pitch } = await openEditor({ sketch });
    editor.apply(up);
    expect(pitch()).toBe(61);
  });
});
