import {
  keptInBounds,
  revealing,
  scrolledBy,
  zoomedBy,
} from '../../../src/components/grid/roll/framing';
import { framedOn } from '../../../src/components/grid/roll/opening';
import {
  beatToX,
  cellAt,
  noteBox,
  pitchToY,
  showsBeat,
  visibleNotes,
} from '../../../src/components/grid/roll/viewport';
import { eighthNotes } from '../../../test/edits';
import { ideaWith } from '../../../test/ideas';

const SIZE = { width: 360, height: 400 };
const fiveNotes = ideaWith(
  [60, 62, 64, 65, 67].map((pitch, beat) => [pitch, beat]),
);
const view = framedOn(fiveNotes, SIZE, 0);

describe('the mapping', () => {
  it.each([0.3, 1, 2.7])(
    'finds a cell where it is drawn, zoomed by %d',
    scale => {
      const moved = scrolledBy(
        zoomedBy(view, scale, { x: 90, y: 170 }),
        33.3,
        -71.7,
      );
      const point = { x: beatToX(moved, 2.3), y: pitchToY(moved, 59) };
      expect(cellAt(moved, point)).toEqual({ pitch: 59, startBeat: 2.25 });
    },
  );

  it('gives a row from its top edge to its bottom edge', () => {
    const { x, y, height } = noteBox(view, fiveNotes.notes[0]);
    const rows = [-1, 1, height - 1, height + 1].map(
      down => cellAt(view, { x, y: y + down }).pitch,
    );
    expect(rows).toEqual([61, 60, 60, 59]);
  });

  it('picks the few notes in view out of 2,000', () => {
    const long = ideaWith(eighthNotes(2000));
    const middle = {
      ...framedOn(long, SIZE, 0),
      beatWidth: 79,
      scrollX: 500.25 * 79,
    };
    const starts = visibleNotes(middle, long.notes).map(note => note.startBeat);
    expect([starts[0], starts.at(-1), starts.length]).toEqual([500, 504, 9]);
  });

  it('shows a long note that began before the view', () => {
    const { notes } = ideaWith([[64, 0, 100]]);
    expect(visibleNotes(scrolledBy(view, 2000, 0), notes)).toEqual(notes);
  });
});

describe('opening', () => {
  it('shows a short melody whole', () => {
    expect(visibleNotes(view, fiveNotes.notes)).toHaveLength(5);
    expect(showsBeat(view, 5)).toBe(true);
  });

  it.each([
    ['very low', ideaWith([[0, 0]])],
    ['very high', ideaWith([[127, 0]])],
    ['late', ideaWith([[60, 40]])],
    [
      'far from the others',
      ideaWith([
        [40, 0],
        [90, 1],
      ]),
    ],
  ])('shows a first note that is %s', (_, idea) => {
    expect(visibleNotes(framedOn(idea, SIZE, 0), idea.notes)).toContain(
      idea.notes[0],
    );
  });

  it('centres an empty idea on its tonic', () => {
    const empty = framedOn(ideaWith([], { keyRoot: 7 }), SIZE, 0);
    expect(cellAt(empty, { x: 45, y: 216 })).toEqual({
      pitch: 67,
      startBeat: 0,
    });
  });
});

describe('moving the view', () => {
  it('keeps what is between the fingers in place while zooming', () => {
    const focus = { x: 250, y: 120 };
    expect(cellAt(zoomedBy(view, 1.8, focus), focus)).toEqual(
      cellAt(view, focus),
    );
  });

  it('does not scroll before the first beat', () => {
    expect(keptInBounds(scrolledBy(view, -500, 0), 8).scrollX).toBe(0);
  });

  it('scrolls as far as the last beat that an idea may have', () => {
    expect(showsBeat(keptInBounds(scrolledBy(view, 1e9, 0), 1024), 1024)).toBe(
      true,
    );
  });

  it('stays still for a note that is already in sight', () => {
    expect(revealing(view, fiveNotes.notes[2], 100)).toEqual(view);
  });

  it.each([55, 0])('lifts pitch %d clear of the toolbar', pitch => {
    const note = { pitch, startBeat: 0, lengthBeats: 1 };
    const box = noteBox(keptInBounds(revealing(view, note, 120), 8), note);
    expect(box.y + box.height).toBeLessThanOrEqual(SIZE.height - 120);
  });
});
