import { midiFileName } from '../../src/midi/fileName';

describe('the file name', () => {
  it.each([
    ['Canción 1/2', 'Canción 1-2.mid'],
    ['Cancio\u0301n', 'Canción.mid'],
    ['7 Jan, 22:35', '7 Jan, 22-35.mid'],
    ['🎸 {{riff}}', '🎸 {{riff}}.mid'],
    ['"Why?" <live>', 'Why live.mid'],
    ['tab\tand\0null', 'tab and null.mid'],
    ['../../notes\\riff', 'notes-riff.mid'],
    ['.hidden', 'hidden.mid'],
    ['Fade out... ', 'Fade out.mid'],
    ['v1.2', 'v1.2.mid'],
    ['riff.mid', 'riff.mid'],
    ['riff.MIDI.mid', 'riff.mid'],
    ['con', 'Zunzun con.mid'],
    ['AUX.1', 'Zunzun AUX.1.mid'],
    ['Con alma', 'Con alma.mid'],
    ['???', 'Zunzun.mid'],
    ['..', 'Zunzun.mid'],
    ['.mid', 'Zunzun.mid'],
  ])('for %j is %j', (title, fileName) => {
    expect(midiFileName(title)).toBe(fileName);
  });

  it('fits in 255 bytes for the longest title', () => {
    const fileName = midiFileName('🎸'.repeat(60));
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
