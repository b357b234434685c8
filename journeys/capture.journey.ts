import assert from 'node:assert/strict';
import { it } from 'node:test';
import { evenNotes, hum } from '../test/hums';
import { openPhone } from './phone';
import { temporaryWav } from './wavFile';

// It ends in a rest, because Chromium keeps repeating a file's last moment.
const D_MAJOR_TUNE = evenNotes([null, null, 62, 66, 69, 66, 62, null], 0.6);

it('brings a hum from the browser’s microphone to the grid in its key', async test => {
  const phone = await openPhone({
    wavPath: temporaryWav(test, hum(D_MAJOR_TUNE)),
  });
  test.after(phone.close);

  await phone.tap('Record');
  await phone.page.getByText(/^0:0[5-9]$/).waitFor();
  await phone.tap('Finish recording');

  const key = phone.page.getByRole('button', { name: /^\S+ (major|minor)$/ });
  assert.equal(await key.textContent(), 'D major');
});
