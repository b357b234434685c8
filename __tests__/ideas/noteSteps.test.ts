import { stepLength, stepPitch, stepStart } from '../../src/ideas/noteEdits';
import { rowsOf } from '../../test/edits';
import { ideaWith } from '../../test/ideas';

it.each([
  ['up a semitone', stepPitch, 1, [61, 1, 1]],
  ['down a semitone', stepPitch, -1, [59, 1, 1]],
  ['a sixteenth later', stepStart, 1, [60, 1.25, 1]],
  ['a sixteenth earlier', stepStart, -1, [60, 0.75, 1]],
  ['a sixteenth longer', stepLength, 1, [60, 1, 1.25]],
  ['a sixteenth shorter', stepLength, -1, [60, 1, 0.75]],
] as const)('steps a note %s', (_, step, direction, row) => {
  const idea = ideaWith([[60, 1]]);
  expect(rowsOf(step(idea, idea.notes[0], direction))).toEqual([row]);
});

it('steps a note that is off the grid back onto it', () => {
  const idea = ideaWith([[60, 1.125]]);
  expect(rowsOf(stepStart(idea, idea.notes[0], -1))).toEqual([[60, 1, 1]]);
});

it('steps over another note of a chord without swallowing it', () => {
  const idea = ideaWith([
    [60, 0],
    [61, 0],
  ]);
  const pitches = rowsOf(stepPitch(idea, idea.notes[0], 1)).map(
    ([pitch]) => pitch,
  );
  expect(pitches).toEqual([61, 62]);
});

it('refuses to step onto the start of another note', () => {
  const idea = ideaWith([
    [60, 0, 0.25],
    [60, 0.25],
  ]);
  expect(stepStart(idea, idea.notes[0], 1)).toBe('noRoom');
});

it('refuses to lengthen a note into the next one of its pitch', () => {
  const idea = ideaWith([
    [60, 0],
    [60, 1],
  ]);
  expect(stepLength(idea, idea.notes[0], 1)).toBe('noRoom');
});

it('refuses to shorten a sixteenth', () => {
  const idea = ideaWith([[60, 0, 0.25]]);
  expect(stepLength(idea, idea.notes[0], -1)).toBe('noteTooShort');
});
