import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE } from '../test/hums';

/** Writes a WAV file that lasts until the test ends, and gives its path. */
export function temporaryWav(test: TestContext, samples: Float32Array) {
  const folder = mkdtempSync(path.join(tmpdir(), 'zunzun-'));
  test.after(() => rmSync(folder, { recursive: true }));
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '32f', samples);
  const file = path.join(folder, 'sound.wav');
  writeFileSync(file, wav.toBuffer());
  return file;
}
