import { screen } from '@testing-library/react-native';
import { ideaWith } from '../../../test/ideas';
import { openGrid, theRoll } from '../../../test/openGrid';
import { tap, wait } from '../../../test/renderApp';
import {
  doubleTapAt,
  drag,
  drawnNoteNames,
  spot,
  startDrag,
  tapAt,
} from '../../../test/roll';

const tune = ideaWith([
  [60, 0],
  [64, 1],
  [67, 2],
]);

describe('tapping', () => {
  it('selects and sounds a note', async () => {
    const { heard } = await openGrid(tune);
    await tapAt(spot('E4', 1.5));
    expect(theRoll()).toHaveAccessibilityValue({ text: /^E4, bar 1, beat 2,/ });
    expect(heard()).toEqual([64]);
  });

  it('lets go of the note on empty space', async () => {
    await openGrid(tune);
    await tapAt(spot('E4', 1.5));
    await tapAt(spot('C4', 2.5));
    expect(screen.queryByRole('button', { name: 'Delete note' })).toBeNull();
  });

  it('adds a note on a double tap', async () => {
    const { savedRows } = await openGrid(tune);
    await doubleTapAt(spot('D4', 2.3));
    expect(savedRows().at(-1)).toEqual([62, 2.25, 1]);
  });

  it('adds nothing on a double tap on a note', async () => {
    const { savedRows } = await openGrid(tune);
    await doubleTapAt(spot('E4', 1.5));
    expect(savedRows()).toHaveLength(3);
  });

  it('adds nothing on two quick taps far apart', async () => {
    const { savedRows } = await openGrid(tune);
    await tapAt(spot('D4', 2.3), spot('F4', 0.3));
    expect(savedRows()).toHaveLength(3);
  });

  it('adds nothing on two slow taps in one cell', async () => {
    const { savedRows } = await openGrid(tune);
    await tapAt(spot('D4', 2.3));
    await tapAt(spot('D4', 2.3));
    expect(savedRows()).toHaveLength(3);
  });

  it('keeps a note selected that is tapped just after empty space', async () => {
    await openGrid(tune);
    await tapAt(spot('C4', 2.5), spot('E4', 1.5));
    expect(theRoll()).toHaveAccessibilityValue({ text: /^E4/ });
  });

  it('sounds a row when its name is tapped', async () => {
    const { heard } = await openGrid(tune);
    await tapAt({ ...spot('F4', 0), x: 20 });
    expect(heard()).toEqual([65]);
  });
});

describe('a selected E4 dragged up one row, then a drag on empty space', () => {
  async function dragBoth() {
    const grid = await openGrid(tune);
    await tapAt(spot('E4', 1.4));
    await drag(spot('E4', 1.4), spot('F4', 1.4));
    const from = spot('D4', 2.5);
    await drag(from, { x: from.x - 40, y: from.y - 20 });
    return { ...grid, from };
  }

  it('becomes F4 with its timing unchanged', async () => {
    const { savedRows } = await dragBoth();
    expect(savedRows()).toEqual([
      [60, 0, 1],
      [65, 1, 1],
      [67, 2, 1],
    ]);
  });

  it('scrolls the roll with the second drag', async () => {
    const { from } = await dragBoth();
    expect(spot('D4', 2.5).x).toBeCloseTo(from.x - 40);
    expect(spot('D4', 2.5).y).toBeCloseTo(from.y - 20);
  });

  it('is E4 again after one undo', async () => {
    const { savedRows } = await dragBoth();
    await tap('Undo');
    expect(savedRows()[1]).toEqual([64, 1, 1]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('dragging', () => {
  it('moves a selected sixteenth by its middle, on a 360 dp screen', async () => {
    const { savedRows } = await openGrid(
      ideaWith([
        [64, 1, 0.25],
        [60, 30],
      ]),
    );
    await tapAt(spot('E4', 1.125));
    await drag(spot('E4', 1.125), spot('E4', 1.375));
    expect(savedRows()[0]).toEqual([64, 1.25, 0.25]);
  });

  it('resizes a note by its end', async () => {
    const { savedRows } = await openGrid(tune);
    await drag(spot('C4', 0.95), spot('C4', 1.45));
    expect(savedRows()[0]).toEqual([60, 0, 1.5]);
  });

  it('shows and sounds the new pitch before anything is saved', async () => {
    const { heard, saved } = await openGrid(tune);
    await startDrag(spot('E4', 1.4), spot('F4', 1.4));
    expect(drawnNoteNames()).toEqual(['C4', 'F4', 'G4']);
    expect(heard()).toEqual([64, 65]);
    expect(saved()).toEqual(tune);
  });

  it('does not sound the note again as it is let go', async () => {
    const { heard } = await openGrid(tune);
    await drag(spot('E4', 1.4), spot('F4', 1.4));
    expect(heard()).toEqual([64, 65]);
  });

  it('puts the note back when the touch is cancelled', async () => {
    const { saved } = await openGrid(tune);
    const finger = await startDrag(spot('E4', 1.4), spot('F4', 1.4));
    await finger.cancel();
    expect(drawnNoteNames()).toEqual(['C4', 'E4', 'G4']);
    expect(saved()).toEqual(tune);
  });

  it('carries a note held at the edge past what was in view', async () => {
    const { saved } = await openGrid(tune);
    const from = spot('E4', 1.4);
    const finger = await startDrag(from, { ...from, x: 359 });
    await wait(2000);
    await finger.lift();
    expect(saved().notes.at(-1).startBeat).toBeGreaterThan(5);
  });
});
