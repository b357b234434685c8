import { createSettings } from '../../src/settings/settings';
import { fakeStorage } from '../../test/storage.fake';

const settle = () => new Promise(setImmediate);

async function loadSettings(storage) {
  const notices = [];
  const settings = createSettings({
    storage,
    notify: notice => notices.push(notice),
  });
  await settings.load();
  return { settings, notices };
}

it('keeps a change across a restart', async () => {
  const storage = fakeStorage();
  (await loadSettings(storage)).settings.change({ a4Hz: 442 });
  await settle();

  const { settings } = await loadSettings(storage);

  expect(settings.state.getState().a4Hz).toBe(442);
});

it('replaces one bad value and keeps the rest', async () => {
  const row = { version: 1, values: { midiChannel: 99, language: 'es' } };

  const { settings } = await loadSettings(
    fakeStorage({ settings: JSON.stringify(row) }),
  );

  expect(settings.state.getState()).toMatchObject({
    midiChannel: 1,
    language: 'es',
  });
});

it('reports a row that cannot be read', async () => {
  const { notices } = await loadSettings(fakeStorage({ settings: '{' }));

  expect(notices).toEqual(['loadFailed']);
});

it('reports a failed write and keeps the change in memory', async () => {
  const storage = fakeStorage();
  const { settings, notices } = await loadSettings(storage);
  storage.faults.writes = true;

  settings.change({ countIn: true });
  await settle();

  expect(notices).toEqual(['saveFailed']);
  expect(settings.state.getState().countIn).toBe(true);
});

it('keeps the stored settings when one is changed after a failed read', async () => {
  const storage = fakeStorage({
    settings: JSON.stringify({ version: 1, values: { a4Hz: 442 } }),
  });
  storage.faults.reads = true;
  const failed = await loadSettings(storage);
  storage.faults.reads = false;

  failed.settings.change({ countIn: true });
  await settle();

  const { settings } = await loadSettings(storage);
  expect(settings.state.getState()).toMatchObject({ a4Hz: 442, countIn: true });
});
