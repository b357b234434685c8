import { useState } from 'react';
import { useSketchbook } from '../../context/SketchbookContext';
import type { Edited } from '../../ideas/edit';
import type { Editor } from '../../ideas/editor';
import type { Idea, NoteEvent } from '../../ideas/idea';
import {
  ADDED_NOTE_VELOCITY,
  addNote,
  freeCellAfter,
  nextNoteId,
  placeNote,
  type Cell,
  type Direction,
  type Place,
} from '../../ideas/noteEdits';
import { modulo } from '../../music/numbers';
import type { TryEdit } from './useEditing';

export type Selection = ReturnType<typeof useSelection>;

type Change = (idea: Idea, note: NoteEvent) => Edited;

/** The selected note, and what is done to it. It sounds when chosen or repitched. */
export function useSelection(idea: Idea, editor: Editor, tryEdit: TryEdit) {
  const { playback } = useSketchbook();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const index = idea.notes.findIndex(note => note.id === selectedId);
  const selected = index < 0 ? null : idea.notes[index];

  // Gestures call back from the UI thread, at times ahead of the next render.
  const latest = () => editor.current() ?? idea;
  const find = (id: string | null) =>
    latest().notes.find(note => note.id === id);

  function hear(pitch: number, velocity = ADDED_NOTE_VELOCITY) {
    playback.audition(pitch, idea.soundId, velocity);
  }

  function select(id: string | null) {
    const note = find(id);
    if (note) hear(note.pitch, note.velocity);
    setSelectedId(id);
  }

  function changeNote(id: string | null, change: Change) {
    const note = find(id);
    if (note) tryEdit(current => change(current, note));
  }

  function changeSelected(change: Change) {
    const pitchBefore = find(selectedId)?.pitch;
    changeNote(selectedId, change);
    const note = find(selectedId);
    if (note && note.pitch !== pitchBefore) hear(note.pitch, note.velocity);
  }

  function add(cell: Cell) {
    const id = nextNoteId(latest());
    if (tryEdit(current => addNote(current, cell))) select(id);
  }

  return {
    note: selected,
    index,
    hear,
    select,
    add,
    addNext: () => add(freeCellAfter(idea, selected ?? undefined)),
    change: changeSelected,
    place: (id: string, place: Place) =>
      changeNote(id, (current, note) => placeNote(current, note, place)),

    /** Goes round at either end. With nothing selected it starts from an end. */
    selectNeighbour(direction: Direction) {
      const { notes } = idea;
      if (notes.length === 0) return;
      const from = selected || direction > 0 ? index : notes.length;
      select(notes[modulo(from + direction, notes.length)].id);
    },
  };
}
