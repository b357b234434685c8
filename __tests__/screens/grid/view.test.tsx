import { act, screen } from '@testing-library/react-native';
import { range } from '../../../src/music/numbers';
import { fakeDevice } from '../../../test/device.fake';
import { ideaWith } from '../../../test/ideas';
import { openGrid, theRoll } from '../../../test/openGrid';
import { readMidiFile } from '../../../test/readMidiFile';
import { tap, wait } from '../../../test/renderApp';
import {
  doubleTapAt,
  drawnBeatWidth,
  drawnNoteNames,
  pinch,
  rulerMarks,
  scrollBy,
  settle,
  spot,
  startDrag,
  tapAt,
} from '../../../test/roll';

const thirtyBars = ideaWith(
  range(0, 119).map(beat => [beat % 2 ? 64 : 60, beat]),
);

it('gives B3 and C4 in labels, playback and file after zooming and scrolling', async () => {
  const { heard, shareSheet } = await openGrid(ideaWith([]), { pro: true });
  await doubleTapAt(spot('B3', 0.1));
  await pinch(0.7, spot('C4', 1));
  await scrollBy(9, 37);
  await doubleTapAt(spot('C4', 1.1));
  await tap('Export .mid');
  await tap('Play');
  await wait(1000);

  const file = readMidiFile(shareSheet.files[0].bytes);
  expect(drawnNoteNames()).toEqual(['B3', 'C4']);
  expect(heard()).toEqual([59, 60, 59, 60]);
  expect(file.notes.map(note => note.pitch)).toEqual([59, 60]);
});

it('reaches the last and first notes of 30 bars, and changes none', async () => {
  const { saved } = await openGrid(thirtyBars);

  await scrollBy(116 * drawnBeatWidth());
  await tapAt(spot('E4', 119.5));
  expect(theRoll()).toHaveAccessibilityValue({ text: /Note 120 of 120/ });

  await scrollBy(-100_000);
  await tapAt(spot('C4', 0.5));
  expect(theRoll()).toHaveAccessibilityValue({ text: /Note 1 of 120/ });
  expect(saved()).toEqual(thirtyBars);
});

it('keeps the last note in view when scrolled as far as it goes', async () => {
  await openGrid(thirtyBars);
  await scrollBy(100_000);
  expect(drawnNoteNames().at(-1)).toBe('E4');
});

it('zooms with a pinch', async () => {
  await openGrid(thirtyBars);
  const before = drawnBeatWidth();
  await pinch(2, spot('C4', 1));
  expect(drawnBeatWidth()).toBeCloseTo(2 * before);
});

it('coasts on after a flick', async () => {
  await openGrid(thirtyBars);
  const finger = await startDrag({ x: 300, y: 10 }, { x: 280, y: 10 });
  await finger.lift(-2000);
  expect(rulerMarks()[0].beat).toBeGreaterThan(1);
});

it('scrolls to a note that is selected out of sight', async () => {
  await openGrid(thirtyBars);
  await tap('Edit notes');
  await tap('Previous note');
  await settle();
  expect(rulerMarks().map(mark => mark.text)).toContain('30.4');
});

it('keeps the melody in view when it moves an octave', async () => {
  await openGrid(ideaWith([[60, 0]]));
  await tap('More');
  await tap('Up an octave');
  await settle();
  expect(drawnNoteNames()).toEqual(['C5']);
});

it.each([
  ['en', 'B♭4', 'Edit notes', 'Previous note'],
  ['es', 'Si♭4', 'Editar notas', 'Nota anterior'],
])(
  'in %s spells the fourth note of F major %s',
  async (language, name, edit, previous) => {
    const scale = [65, 67, 69, 70].map((pitch, beat) => [pitch, beat]);
    const device = { ...fakeDevice(), languageTags: () => [language] };
    await openGrid(ideaWith(scale, { keyRoot: 5 }), { device });
    await tap(edit);
    await tap(previous);
    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

describe('the hint about a take that was hard to hear', () => {
  it('shows until it is dismissed', async () => {
    await openGrid(ideaWith([[60, 0]], { detectedConfidence: 0.1 }));
    expect(screen.getByText(/hard to hear/)).toBeOnTheScreen();
    await tap('Dismiss hint');
    expect(screen.queryByText(/hard to hear/)).toBeNull();
  });

  it('stays away from a clear take', async () => {
    await openGrid(ideaWith([[60, 0]]));
    expect(screen.queryByText(/hard to hear/)).toBeNull();
  });
});

it('shows a sign once USB MIDI is connected', async () => {
  const { midiOut } = await openGrid(ideaWith([[60, 0]]), { pro: true });
  expect(screen.queryByLabelText('MIDI: connected')).toBeNull();
  await act(() => midiOut.plugIn());
  expect(screen.getByLabelText('MIDI: connected')).toBeOnTheScreen();
});

it('shows no USB sign to a free user, whose notes never reach the cable', async () => {
  const { midiOut } = await openGrid(ideaWith([[60, 0]]));
  await act(() => midiOut.plugIn());
  expect(screen.queryByLabelText('MIDI: connected')).toBeNull();
});
