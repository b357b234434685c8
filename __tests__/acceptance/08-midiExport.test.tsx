import { ideaWith } from '../../test/ideas';
import { openLibrary } from '../../test/libraryScreen';
import { readMidiFile } from '../../test/readMidiFile';
import { tap } from '../../test/renderApp';

describe('Acceptance 8: MIDI export', () => {
  it('shares a file that reads back with 4 notes at tempo 100', async () => {
    const pitches = [60, 62, 64, 65];
    const idea = ideaWith(
      pitches.map((pitch, beat) => [pitch, beat]),
      { title: 'Riff', bpm: 100, isSketch: false },
    );
    const { shareSheet } = await openLibrary([idea]);
    await tap(/^Riff,/);

    await tap('Export .mid');

    expect(shareSheet.files).toMatchObject([{ fileName: 'Riff.mid' }]);
    const { notes, bpm } = readMidiFile(shareSheet.files[0].bytes);
    expect(notes.map(note => note.pitch)).toEqual(pitches);
    expect(bpm).toBe(100);
  });
});
