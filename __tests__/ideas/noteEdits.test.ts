import { MAX_BEATS, MAX_NOTES } from '../../src/ideas/idea';
import {
  addNote,
  freeCellAfter,
  mergeWithNext,
  placeNote,
  removeNote,
  splitNote,
} from '../../src/ideas/noteEdits';
import { accepted, eighthNotes, rowsOf } from '../../test/edits';
import { ideaWith } from '../../test/ideas';

describe('adding a note', () => {
  it('puts it in order of start', () => {
    const added = addNote(ideaWith([[60, 2]]), { pitch: 64, startBeat: 0 });
    expect(rowsOf(added)).toEqual([
      [64, 0, 1],
      [60, 2, 1],
    ]);
  });

  it('gives it an id that no other note has', () => {
    const idea = ideaWith([
      [60, 0],
      [62, 1],
    ]);
    const shorter = accepted(removeNote(idea, idea.notes[0]));
    const added = accepted(addNote(shorter, { pitch: 64, startBeat: 2 }));
    expect(added.notes.map(note => note.id)).toEqual(['2', '3']);
  });

  it('lengthens the idea to the next bar line', () => {
    const added = addNote(ideaWith([[60, 0]]), { pitch: 60, startBeat: 4 });
    expect(added).toMatchObject({ durationBeats: 8 });
  });

  it('ends it where the next note of its pitch starts', () => {
    const added = addNote(ideaWith([[60, 0.5]]), { pitch: 60, startBeat: 0 });
    expect(rowsOf(added)).toEqual([
      [60, 0, 0.5],
      [60, 0.5, 1],
    ]);
  });

  it('never replaces a note that fills only part of its cell', () => {
    const idea = ideaWith([[60, 0, 0.125]]);
    expect(addNote(idea, { pitch: 60, startBeat: 0 })).toBe('noRoom');
  });

  it('refuses note 2,001', () => {
    const full = ideaWith(eighthNotes(MAX_NOTES));
    expect(addNote(full, { pitch: 40, startBeat: 0 })).toBe('tooManyNotes');
  });

  it('fits it into the last sixteenth of the longest idea', () => {
    const cell = { pitch: 60, startBeat: MAX_BEATS - 0.25 };
    expect(rowsOf(addNote(ideaWith([]), cell))).toEqual([[60, 1023.75, 0.25]]);
  });

  it('refuses a note after beat 1,024', () => {
    const cell = { pitch: 60, startBeat: MAX_BEATS };
    expect(addNote(ideaWith([]), cell)).toBe('tooManyBeats');
  });

  it('starts an empty idea on its tonic', () => {
    expect(freeCellAfter(ideaWith([], { keyRoot: 9 }))).toEqual({
      pitch: 69,
      startBeat: 0,
    });
  });

  it('finds the first gap after a run of repeated notes', () => {
    const idea = ideaWith([
      [60, 0],
      [60, 1],
      [62, 2],
      [60, 5],
    ]);
    expect(freeCellAfter(idea, idea.notes[0])).toEqual({
      pitch: 60,
      startBeat: 2,
    });
  });
});

describe('placing a note', () => {
  it('trims the earlier of two overlapping notes of one pitch', () => {
    const idea = ideaWith([
      [60, 0, 2],
      [62, 1, 2],
    ]);
    const placed = placeNote(idea, idea.notes[1], { pitch: 60 });
    expect(rowsOf(placed)).toEqual([
      [60, 0, 1],
      [60, 1, 2],
    ]);
  });

  it('lets notes of different pitches overlap', () => {
    const idea = ideaWith([
      [60, 0, 2],
      [64, 2],
    ]);
    const placed = placeNote(idea, idea.notes[1], { startBeat: 1 });
    expect(rowsOf(placed)).toEqual([
      [60, 0, 2],
      [64, 1, 1],
    ]);
  });

  it('never replaces a note that starts in the same cell', () => {
    const idea = ideaWith([
      [62, 0, 0.5],
      [60, 1, 2],
    ]);
    const placed = placeNote(idea, idea.notes[0], { pitch: 60, startBeat: 1 });
    expect(placed).toBe('noRoom');
  });

  it('changes nothing when the note is put back where it was', () => {
    const idea = ideaWith([[60, 0]]);
    expect(placeNote(idea, idea.notes[0], { pitch: 60 })).toBe(idea);
  });

  it.each([
    [{ pitch: 128 }, 'pitchOutOfRange'],
    [{ pitch: -1 }, 'pitchOutOfRange'],
    [{ startBeat: -0.25 }, 'beforeStart'],
    [{ startBeat: 1023.25 }, 'tooManyBeats'],
    [{ lengthBeats: 0 }, 'noteTooShort'],
  ])('refuses %j as %s', (place, refusal) => {
    const idea = ideaWith([[60, 0]]);
    expect(placeNote(idea, idea.notes[0], place)).toBe(refusal);
  });
});

describe('splitting and merging', () => {
  it.each([
    [
      2,
      [
        [60, 1, 1],
        [60, 2, 1],
      ],
    ],
    [
      0.75,
      [
        [60, 1, 0.5],
        [60, 1.5, 0.25],
      ],
    ],
  ])('splits %d beats on the sixteenth nearest the middle', (length, rows) => {
    const idea = ideaWith([[60, 1, length]]);
    expect(rowsOf(splitNote(idea, idea.notes[0]))).toEqual(rows);
  });

  it('refuses to split a sixteenth', () => {
    const idea = ideaWith([[60, 0, 0.25]]);
    expect(splitNote(idea, idea.notes[0])).toBe('noteTooShort');
  });

  it('merges the next note in, at the pitch of the first', () => {
    const idea = ideaWith([
      [60, 0],
      [61, 1.25, 0.75],
      [64, 2],
    ]);
    const merged = mergeWithNext(idea, idea.notes[0]);
    expect(rowsOf(merged)).toEqual([
      [60, 0, 2],
      [64, 2, 1],
    ]);
  });

  it('refuses to merge the last note', () => {
    const idea = ideaWith([[60, 0]]);
    expect(mergeWithNext(idea, idea.notes[0])).toBe('nothingToMerge');
  });
});

it('keeps one empty bar when the only note is removed', () => {
  const idea = ideaWith([[60, 9]]);
  expect(removeNote(idea, idea.notes[0])).toMatchObject({
    notes: [],
    durationBeats: 4,
  });
});
