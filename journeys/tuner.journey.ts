import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE } from '../test/hums';
import { tone } from '../test/tones';
import { openPhone } from './phone';

/** Two minutes of 440 Hz, enough for the slowest machine. */
function writeConcertA(folder: string): string {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', tone(69, 120, { harmonics: [1] }));
  const file = path.join(folder, 'a4.wav');
  writeFileSync(file, wav.toBuffer());
  return file;
}

it('tunes to a reference and in a language that survive a reload', async test => {
  const folder = mkdtempSync(path.join(tmpdir(), 'zunzun-'));
  test.after(() => rmSync(folder, { recursive: true }));
  const { page, tap, close } = await openPhone({
    wavPath: writeConcertA(folder),
  });
  test.after(close);

  await tap('Tuner', 'tab');
  await page.getByText('In tune').waitFor();
  await page.getByLabel('440.0 Hz').waitFor();

  await tap('Raise the reference');
  await tap('Raise the reference');
  await page.getByText('Flat · tune up').waitFor();

  await tap('Settings');
  await tap('Language, System');
  await tap('Español', 'radio');
  await page.getByRole('heading', { name: 'Ajustes' }).waitFor();

  await page.reload();
  await tap('Afinador', 'tab');
  await page.getByText('La4 = 442 Hz').waitFor();
  await page.getByLabel('−8 cents').waitFor();
});
