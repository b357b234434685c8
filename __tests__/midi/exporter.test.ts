import { fakeBilling } from '../../dev/billing.fake';
import { createExporter } from '../../src/midi/exporter';
import { createPro } from '../../src/pro/pro';
import { createSettings } from '../../src/settings/settings';
import { ideaWith } from '../../test/ideas';
import { readMidiFile } from '../../test/readMidiFile';
import { fakeShareSheet } from '../../test/shareSheet.fake';
import { fakeStorage } from '../../test/storage.fake';

const idea = ideaWith([[60, 0]], { title: 'Canción 1/2' });

async function exporterFor({ owned = true, answer = 'shared' } = {}) {
  const needs = { storage: fakeStorage(), notify: () => {} };
  const billing = fakeBilling('success', { owned });
  const pro = createPro({ ...needs, billing });
  await pro.refresh();
  const settings = createSettings(needs);
  const shareSheet = fakeShareSheet(answer);
  const { exportIdea } = createExporter({ shareSheet, pro, settings });
  return { exportIdea, settings, files: shareSheet.files };
}

describe('exporting', () => {
  it('shares a file named after the title', async () => {
    const { exportIdea, files } = await exporterFor();

    expect(await exportIdea(idea)).toBe('shared');
    expect(files).toMatchObject([{ fileName: 'Canción 1-2.mid' }]);
  });

  it('puts the notes on the chosen channel', async () => {
    const { exportIdea, settings, files } = await exporterFor();
    settings.change({ midiChannel: 16 });

    await exportIdea(idea);

    expect(readMidiFile(files[0].bytes).notes).toMatchObject([{ channel: 16 }]);
  });

  it('shares nothing for a free user', async () => {
    const { exportIdea, files } = await exporterFor({ owned: false });

    expect(await exportIdea(idea)).toBe('locked');
    expect(files).toEqual([]);
  });

  it('shares nothing for an idea with no notes', async () => {
    const { exportIdea, files } = await exporterFor();

    expect(await exportIdea(ideaWith([]))).toBe('empty');
    expect(files).toEqual([]);
  });

  it.each([
    ['dismissed', 'dismissed'],
    ['broken', 'failed'],
  ])('through a %s sheet gives "%s"', async (answer, outcome) => {
    const { exportIdea } = await exporterFor({ answer });
    expect(await exportIdea(idea)).toBe(outcome);
  });
});
