import { createStore } from 'zustand/vanilla';
import type { Key } from '../music/scales';
import type { Pro } from '../pro/pro';
import { isRefusal, type Edit, type Refusal } from './edit';
import {
  afterRedo,
  afterUndo,
  NO_HISTORY,
  stepBetween,
  withoutRenames,
  withStep,
} from './history';
import type { Idea } from './idea';
import type { Ideas } from './ideas';

export type Editor = ReturnType<typeof createEditor>;

interface Needs {
  ideaId: string;
  ideas: Pick<Ideas, 'state' | 'save' | 'fileInLibrary'>;
  pro: Pick<Pro, 'allowsScale'>;
}

/** Edits one idea, saving every change. Its state is the undo history. */
export function createEditor({ ideaId, ideas, pro }: Needs) {
  const state = createStore(() => NO_HISTORY);

  function current(): Idea | undefined {
    return ideas.state.getState().byId[ideaId];
  }

  function save(changes: Partial<Idea>): void {
    const idea = current();
    if (idea) ideas.save({ ...idea, ...changes });
  }

  /** An idea keeps the Pro scale it has, even when Pro has ended. */
  function takesLockedScale(before: Key, after: Key): boolean {
    return after.scaleId !== before.scaleId && !pro.allowsScale(after.scaleId);
  }

  return {
    state,
    current,

    /** Returns why the edit was refused, or null. */
    apply(edit: Edit): Refusal | null {
      const idea = current();
      if (!idea) return null;

      const edited = edit(idea);
      if (isRefusal(edited)) return edited;
      if (takesLockedScale(idea, edited)) return 'proScale';

      const step = stepBetween(idea, edited);
      if (step) {
        state.setState(history => withStep(history, step));
        save(step.after);
      }
      return null;
    },

    undo(): void {
      const step = state.getState().done.at(-1);
      if (!step) return;
      state.setState(afterUndo);
      save(step.before);
    },

    redo(): void {
      const step = state.getState().undone.at(-1);
      if (!step) return;
      state.setState(afterRedo);
      save(step.after);
    },

    /** Filing cannot be undone, so no undo may bring back an earlier title. */
    fileInLibrary(title: string): void {
      if (ideas.fileInLibrary(ideaId, title) === 'done')
        state.setState(withoutRenames);
    },
  };
}
