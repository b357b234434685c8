import {
  draggedPlace,
  edgePull,
} from '../../../src/components/grid/roll/dragging';
import { framedOn } from '../../../src/components/grid/roll/opening';
import { grabAt, targetAt } from '../../../src/components/grid/roll/touches';
import { beatToX, pitchToY } from '../../../src/components/grid/roll/viewport';
import { ideaWith } from '../../../test/ideas';

const idea = ideaWith([
  [60, 0, 2],
  [64, 2, 0.25],
  [65, 2.125, 1],
]);
const { notes } = idea;
const [long, sixteenth, offGrid] = notes;
const view = {
  ...framedOn(idea, { width: 360, height: 400 }, 0),
  beatWidth: 48,
};

const at = (pitch, beat) => ({
  x: beatToX(view, beat),
  y: pitchToY(view, pitch),
});
const dragged = (from, to) =>
  draggedPlace(view, grabAt(view, notes, null, from), to);

describe('a tap', () => {
  it.each([
    ['a note', at(60, 1), { kind: 'note', noteId: long.id }],
    ['the ruler', { x: beatToX(view, 3), y: 10 }, { kind: 'ruler', beat: 3 }],
    [
      'a row’s name',
      { x: 10, y: pitchToY(view, 62) },
      { kind: 'rowName', pitch: 62 },
    ],
    [
      'an empty cell',
      at(62, 4.1),
      { cell: { pitch: 62, startBeat: 4 }, nearbyNoteId: null },
    ],
    [
      'a note that it just misses',
      at(64, 1.8),
      { kind: 'empty', nearbyNoteId: sixteenth.id },
    ],
  ])('finds %s', (_, point, target) => {
    expect(targetAt(view, notes, point)).toMatchObject(target);
  });
});

describe('the start of a drag', () => {
  it.each([
    ['the middle of a note', null, at(60, 1), long, 'body'],
    ['the end of a note', null, at(60, 1.9), long, 'end'],
    [
      'the middle of a selected sixteenth',
      sixteenth,
      at(64, 2.125),
      sixteenth,
      'body',
    ],
    [
      'a selected sixteenth from just before it',
      sixteenth,
      at(64, 1.8),
      sixteenth,
      'body',
    ],
    [
      'the grip beside a selected sixteenth',
      sixteenth,
      at(64, 2.6),
      sixteenth,
      'end',
    ],
    [
      'a neighbour of the selected note',
      sixteenth,
      at(65, 2.2),
      offGrid,
      'body',
    ],
  ])('takes %s', (_, selected, point, note, part) => {
    expect(grabAt(view, notes, selected, point)).toMatchObject({ note, part });
  });

  it('takes nothing beside a note that is not selected', () => {
    expect(grabAt(view, notes, null, at(64, 1.8))).toBeNull();
  });

  it('takes no note that is hidden under the row names', () => {
    const scrolled = { ...view, scrollX: 40 };
    expect(
      grabAt(scrolled, notes, long, { x: 20, y: pitchToY(view, 60) }),
    ).toBeNull();
  });
});

describe('a drag', () => {
  it('moves by whole rows and sixteenths', () => {
    expect(dragged(at(60, 1), at(62.2, 1.55))).toEqual({
      pitch: 62,
      startBeat: 0.5,
      lengthBeats: 2,
    });
  });

  it('keeps the timing of an off-grid note that only changes row', () => {
    expect(dragged(at(65, 2.5), at(66, 2.55))).toMatchObject({
      pitch: 66,
      startBeat: 2.125,
    });
  });

  it('stops at the first beat', () => {
    expect(dragged(at(60, 1), at(60, -3)).startBeat).toBe(0);
  });

  it('resizes without changing the pitch', () => {
    expect(dragged(at(60, 1.9), at(63, 2.9))).toEqual({
      pitch: 60,
      startBeat: 0,
      lengthBeats: 3,
    });
  });

  it('shrinks a note no further than a sixteenth', () => {
    expect(dragged(at(60, 1.9), at(60, -2)).lengthBeats).toBe(0.25);
  });
});

describe('a note carried near an edge', () => {
  it('pulls the view that way', () => {
    const grab = grabAt(view, notes, null, at(60, 1));
    expect(edgePull(view, grab, { ...grab.point, x: 358 }).x).toBeGreaterThan(
      0,
    );
  });

  it('pulls nothing if that is where it was picked up', () => {
    const grab = grabAt(view, notes, null, at(60, 0.1));
    expect(edgePull(view, grab, at(61, 0.05))).toEqual({ x: 0, y: 0 });
  });
});
