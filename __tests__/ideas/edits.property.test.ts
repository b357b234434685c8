import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { createEditor } from '../../src/ideas/editor';
import { durationOf, endBeat } from '../../src/ideas/idea';
import * as whole from '../../src/ideas/ideaEdits';
import * as single from '../../src/ideas/noteEdits';
import { fromRecord, toRecord } from '../../src/ideas/record';
import { TIME_SIGS } from '../../src/music/beats';
import { eighthNotes } from '../../test/edits';
import { ideaWith } from '../../test/ideas';

const RUNS = { seed: 2027, numRuns: 300 };
const original = ideaWith(eighthNotes(8));

// Few pitches and beats, so that notes often collide.
const choices = fc.record({
  index: fc.nat(),
  direction: fc.constantFrom(-1, 1),
  place: fc.record({
    pitch: fc.integer({ min: 59, max: 63 }),
    startBeat: fc.integer({ min: -1, max: 16 }).map(steps => steps / 4),
    lengthBeats: fc.integer({ min: 0, max: 12 }).map(steps => steps / 4),
  }),
});

const onNote = edit => (idea, choice) => {
  const note = idea.notes[choice.index % idea.notes.length];
  return note ? edit(idea, note, choice) : idea;
};
const stepping = step =>
  onNote((idea, note, { direction }) => step(idea, note, direction));

const tools = fc.constantFrom(
  (idea, { place }) => single.addNote(idea, place),
  onNote((idea, note, { place }) => single.placeNote(idea, note, place)),
  onNote(single.removeNote),
  onNote(single.splitNote),
  onNote(single.mergeWithNext),
  stepping(single.stepPitch),
  stepping(single.stepStart),
  stepping(single.stepLength),
  whole.snapToScale,
  (idea, { direction }) => whole.transpose(idea, direction),
  (idea, { direction }) => whole.recountTempo(idea, direction > 0 ? 2 : 0.5),
  (idea, { index }) => whole.setBpm(idea, index % 320),
  (idea, { index }) => whole.setTimeSig(idea, TIME_SIGS[index % 4]),
);

const editRuns = fc.array(fc.tuple(tools, choices), {
  maxLength: 40,
  size: 'max',
});

function editorAfter(edits) {
  const state = createStore(() => ({ byId: { [original.id]: original } }));
  const save = idea => state.setState({ byId: { [idea.id]: idea } });
  const editor = createEditor({
    ideaId: original.id,
    ideas: { state, save },
    pro: { allowsScale: () => true },
  });
  edits.forEach(([tool, choice]) => editor.apply(idea => tool(idea, choice)));
  return editor;
}

function afterAnyEdits(check) {
  fc.assert(
    fc.property(editRuns, edits => {
      check(editorAfter(edits));
    }),
    RUNS,
  );
}

it('keeps an idea storable through any edits', () => {
  afterAnyEdits(({ current }) =>
    expect(fromRecord(toRecord(current()))).toEqual(current()),
  );
});

it('keeps the notes in order, with their own ids, in whole bars', () => {
  afterAnyEdits(({ current }) => {
    const { notes, timeSig, durationBeats } = current();
    expect(notes).toEqual([...notes].sort((a, b) => a.startBeat - b.startBeat));
    expect(new Set(notes.map(note => note.id)).size).toBe(notes.length);
    expect(durationBeats).toBe(durationOf(notes, timeSig));
  });
});

it('never lets two notes of one pitch overlap', () => {
  afterAnyEdits(({ current }) => {
    const { notes } = current();
    const overlapping = notes.filter((note, index) =>
      notes
        .slice(index + 1)
        .some(
          later =>
            later.pitch === note.pitch && later.startBeat < endBeat(note),
        ),
    );
    expect(overlapping).toEqual([]);
  });
});

it('undoes any edits back to the original', () => {
  afterAnyEdits(editor => {
    while (editor.state.getState().done.length > 0) editor.undo();
    expect(editor.current()).toEqual(original);
  });
});
