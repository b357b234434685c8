import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import assert from 'node:assert/strict';
import { WaveFile } from 'wavefile';
import { evenNotes, hum, SAMPLE_RATE } from '../test/hums';
import { openPhone } from './phone';

function writeWav(samples: Float32Array) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', samples);
  wav.toBitDepth('16');
  const path = join(mkdtempSync(join(tmpdir(), 'zunzun-')), 'hum.wav');
  writeFileSync(path, wav.toBuffer());
  return path;
}

test('a hum into the browser’s microphone arrives in the grid in its key', async t => {
  const phone = await openPhone({
    wavPath: writeWav(
      hum(evenNotes([null, null, 62, 66, 69, 66, 62, null], 0.6)),
    ),
  });
  t.after(phone.close);

  await phone.tap('Record');
  await phone.page.getByText(/^0:0[5-9]$/).waitFor();
  await phone.tap('Finish recording');

  const key = phone.page.getByRole('button', { name: /^\S+ (major|minor)$/ });
  assert.equal(await key.textContent(), 'D major');
});
