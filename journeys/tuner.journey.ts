import { it } from 'node:test';
import { tone } from '../test/tones';
import { openPhone } from './phone';
import { temporaryWav } from './wavFile';

/** Two minutes of 440 Hz, enough for the slowest machine. */
const CONCERT_A = tone(69, 120, { harmonics: [1] });

it('tunes to a reference and in a language that survive a reload', async test => {
  const { page, tap, close } = await openPhone({
    wavPath: temporaryWav(test, CONCERT_A),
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
