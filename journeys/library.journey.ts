import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { readMidiFile } from '../test/readMidiFile';
import { openPhone } from './phone';

const DEMO_HUM_MS = 6000;

async function swipeLeft(phone, name: RegExp) {
  const card = await phone.page.getByRole('button', { name }).boundingBox();
  const y = card.y + card.height / 2;
  await phone.touch('Start', [{ x: 280, y }]);
  for (let x = 260; x >= 60; x -= 20) await phone.touch('Move', [{ x, y }]);
  // Chromium spends the tap after a flick on stopping it, so the finger rests first.
  await phone.page.waitForTimeout(300);
  await phone.touch('End');
}

test('a hum is kept by buying Pro, then renamed, copied and exported', async t => {
  const phone = await openPhone();
  t.after(phone.close);
  const { page, tap } = phone;
  const cards = page.getByRole('button', { name: /BPM, Today$/ });

  await tap('Record');
  await page.waitForTimeout(DEMO_HUM_MS);
  await tap('Finish recording');
  await tap('Export .mid, needs Pro');
  await tap('Buy · $4.99');
  await tap('Back');

  await tap('Library', 'tab');
  await swipeLeft(phone, /BPM, Today$/);
  await tap('Rename');
  await page.getByLabel('Title').fill('Canción 1/2');
  await tap('Save');

  await swipeLeft(phone, /^Canción 1\/2,/);
  await tap('Duplicate');
  await cards.nth(1).waitFor();
  await swipeLeft(phone, /^Canción 1\/2 \(2\),/);
  await tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await page.getByText('Idea deleted.').waitFor();

  await page.reload();
  await tap('Library', 'tab');
  await page.getByRole('searchbox').fill(' CANCION ');
  await cards.first().waitFor();
  assert.equal(await cards.count(), 1);

  await cards.tap();
  const downloading = page.waitForEvent('download');
  await tap('Export .mid');
  const download = await downloading;
  const { notes, bpm } = readMidiFile(await readFile(await download.path()));

  assert.equal(download.suggestedFilename(), 'Canción 1-2.mid');
  await page.getByLabel(`Idea grid, ${notes.length} notes`).waitFor();
  await page.getByRole('button', { name: `${Math.round(bpm)} BPM` }).waitFor();
});
