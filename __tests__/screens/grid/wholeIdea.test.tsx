import { fireEvent, screen } from '@testing-library/react-native';
import { ideaWith } from '../../../test/ideas';
import { openGrid } from '../../../test/openGrid';
import { tap } from '../../../test/renderApp';

const lineOf = (pitches, changes = {}) =>
  ideaWith(
    pitches.map((pitch, beat) => [pitch, beat]),
    changes,
  );
const tune = lineOf([60, 62, 64, 69, 67, 60]);
const dorianTune = lineOf([62, 65, 69, 71, 71, 72, 62], {
  keyRoot: 2,
  scaleId: 'minor',
});

it('renames the idea from its title', async () => {
  const { saved } = await openGrid(tune);
  await tap('Morning tune');
  await fireEvent.changeText(screen.getByLabelText('Title'), ' Canción ');
  await tap('Save');
  expect(saved()).toMatchObject({ title: 'Canción', isSketch: true });
});

describe('the key', () => {
  it.each([
    ['Transpose', 62],
    ['Keep notes', 60],
  ])(
    'asks “Transpose notes?”, and “%s” starts D major on %d',
    async (answer, pitch) => {
      const { saved } = await openGrid(tune);
      await tap('C major');
      await tap('D', 'radio');
      expect(screen.getByText('Transpose notes?')).toBeOnTheScreen();
      await tap(answer);
      expect([saved().keyRoot, saved().notes[0].pitch]).toEqual([2, pitch]);
    },
  );

  it('changes scale without a question and moves no notes', async () => {
    const { saved } = await openGrid(tune);
    await tap('C major');
    await tap('Minor', 'radio');
    expect(saved()).toMatchObject({ scaleId: 'minor', notes: tune.notes });
  });

  it('takes a suggested key and moves no notes', async () => {
    const { saved } = await openGrid(tune);
    await tap('C major');
    await tap('A minor');
    expect(saved()).toMatchObject({
      keyRoot: 9,
      scaleId: 'minor',
      notes: tune.notes,
    });
  });

  it('suggests a mode to a Pro user', async () => {
    const { saved } = await openGrid(dorianTune, { pro: true });
    await tap('D minor');
    await tap('D Dorian');
    expect(saved().scaleId).toBe('dorian');
  });

  it('suggests no mode to a free user', async () => {
    await openGrid(dorianTune);
    await tap('D minor');
    expect(screen.queryByText('D Dorian')).toBeNull();
  });

  it('opens Upgrade for a Pro scale and keeps the scale', async () => {
    const { saved } = await openGrid(tune);
    await tap('C major');
    await tap('Dorian, needs Pro', 'radio');
    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(saved().scaleId).toBe('major');
  });
});

describe('the tempo', () => {
  it.each([
    ['Faster', 121, [62, 1, 1]],
    ['Half', 60, [62, 0.5, 0.5]],
    ['Double', 240, [62, 2, 2]],
  ])(
    '“%s” gives %d BPM with the second note as %j',
    async (button, bpm, row) => {
      const { saved, savedRows } = await openGrid(tune);
      await tap('120 BPM');
      await tap(button);
      expect([saved().bpm, savedRows()[1]]).toEqual([bpm, row]);
    },
  );

  it('disables Double where it would pass 300 BPM', async () => {
    await openGrid({ ...tune, bpm: 160 });
    await tap('160 BPM');
    expect(screen.getByRole('button', { name: 'Double' })).toBeDisabled();
  });

  it('changes the metre', async () => {
    const { saved } = await openGrid(tune);
    await tap('120 BPM');
    await tap('6/8', 'radio');
    expect(saved()).toMatchObject({ timeSig: '6/8', durationBeats: 6 });
  });
});

it('changes the sound', async () => {
  const { saved } = await openGrid(tune);
  await tap('Piano');
  await tap('Pad', 'radio');
  expect(saved().soundId).toBe('pad');
});

it.each([
  ['Up an octave', 73],
  ['Down an octave', 49],
  ['Snap to scale', 60],
])('“%s” takes C♯4 to %d', async (action, pitch) => {
  const { savedRows } = await openGrid(lineOf([61]));
  await tap('More');
  await tap(action);
  expect(savedRows()).toEqual([[pitch, 0, 1]]);
});
