import type { Idea } from './idea';

export const MAX_UNDO_STEPS = 500;

/**
 * Only the fields that an edit changed, so that undoing it leaves alone what
 * happened to the idea elsewhere, such as being filed in the Library.
 */
export interface Step {
  before: Partial<Idea>;
  after: Partial<Idea>;
}

/** In both lists the step to take next is last. */
export interface History {
  done: Step[];
  undone: Step[];
}

export const NO_HISTORY: History = { done: [], undone: [] };

function fieldsOf(idea: Idea, names: (keyof Idea)[]): Partial<Idea> {
  return Object.fromEntries(names.map(name => [name, idea[name]]));
}

/** Null when nothing changed. */
export function stepBetween(before: Idea, after: Idea): Step | null {
  const names = Object.keys(after) as (keyof Idea)[];
  const changed = names.filter(name => before[name] !== after[name]);
  if (changed.length === 0) return null;
  return { before: fieldsOf(before, changed), after: fieldsOf(after, changed) };
}

function changesOnlyBpm(step: Step): boolean {
  return Object.keys(step.after).every(name => name === 'bpm');
}

/** Holding the BPM stepper makes dozens of edits, which undo as one. */
export function withStep({ done }: History, step: Step): History {
  const last = done.at(-1);
  const steps =
    last && changesOnlyBpm(last) && changesOnlyBpm(step)
      ? [...done.slice(0, -1), { before: last.before, after: step.after }]
      : [...done, step];
  return { done: steps.slice(-MAX_UNDO_STEPS), undone: [] };
}

export function afterUndo({ done, undone }: History): History {
  return { done: done.slice(0, -1), undone: [...undone, ...done.slice(-1)] };
}

export function afterRedo({ done, undone }: History): History {
  return { done: [...done, ...undone.slice(-1)], undone: undone.slice(0, -1) };
}

export function withoutRenames({ done, undone }: History): History {
  const keepsTitle = (step: Step) => step.after.title === undefined;
  return { done: done.filter(keepsTitle), undone: undone.filter(keepsTitle) };
}
