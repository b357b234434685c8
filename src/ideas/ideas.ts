import type { Pro } from '../pro/pro';
import type { Storage } from '../services/storage';
import type { Idea } from './idea';
import { createShelf, unfiledIdeas, type ShelfNotice } from './shelf';
import type { Step } from './storedIdeas';
import { checkTitle, titleForCopy, type TitleProblem } from './title';

export type IdeasNotice =
  | ShelfNotice
  | 'filed'
  | 'earlierSketchFiled'
  | 'filedOnUpgrade'
  | 'duplicated'
  | 'deleted';

export type TakeAnswer = 'replace' | 'keepCurrent';
export type IdeaOutcome = 'done' | 'locked' | 'missing' | TitleProblem;
export type Ideas = ReturnType<typeof createIdeas>;

interface Needs {
  storage: Storage;
  pro: Pro;
  newId: () => string;
  notify: (notice: IdeasNotice) => void;
}

function asFiled(idea: Idea): Idea {
  return { ...idea, isSketch: false };
}

function touched(idea: Idea): Idea {
  return { ...idea, updatedAt: Date.now() };
}

/** The sketch and the Library, and what free and Pro users may do with them. */
export function createIdeas({ storage, pro, newId, notify }: Needs) {
  const shelf = createShelf(storage, notify);
  const { state } = shelf;
  const find = (id: string): Idea | undefined => state.getState().byId[id];
  const unfiled = () => unfiledIdeas(state.getState().byId);

  /** Good news waits until the step is really stored. */
  function apply(step: Step, notice?: IdeasNotice): 'done' {
    void shelf.apply(step).then(saved => {
      if (saved && notice) notify(notice);
    });
    return 'done';
  }

  /** A Pro user is never asked to choose between takes. */
  function fileEarlierSketches() {
    const filed = unfiled().slice(0, -1).map(asFiled);
    if (filed.length > 0 && pro.allows('library')) {
      apply({ filed }, 'earlierSketchFiled');
    }
  }

  pro.state.subscribe(({ isPro, confirmedByStore }, before) => {
    if (!isPro || before.isPro) return;
    const sketches = unfiled();
    // Pro that is only read back from the cache at launch is no upgrade.
    if (sketches.length === 1 && confirmedByStore) {
      apply({ filed: sketches.map(asFiled) }, 'filedOnUpgrade');
    } else {
      fileEarlierSketches();
    }
  });

  return {
    state,
    flush: shelf.flush,
    loadSketch: () => shelf.loadSketch().then(fileEarlierSketches),
    loadLibrary: () => shelf.loadLibrary().then(fileEarlierSketches),

    /** Becomes the sketch or, for a free user who has one, the pending take. */
    addTake(take: Idea): void {
      const earlier = unfiled();
      // Age tells a take from the sketch, even if the clock was set back.
      const createdAt = Math.max(
        take.createdAt,
        ...earlier.map(idea => idea.createdAt + 1),
      );
      const added = [{ ...take, createdAt, isSketch: true }];
      if (earlier.length > 0 && pro.allows('library')) {
        apply({ added, filed: earlier.map(asFiled) }, 'earlierSketchFiled');
      } else {
        apply({ added });
      }
    },

    answerTake(answer: TakeAnswer): void {
      const { sketchId, pendingTakeId } = state.getState();
      if (!sketchId || !pendingTakeId) return;
      apply({ removedIds: [answer === 'replace' ? sketchId : pendingTakeId] });
    },

    /** Stores an edit. It neither files an idea nor brings back a deleted one. */
    save(idea: Idea): void {
      const current = find(idea.id);
      if (!current) return;
      const { isSketch, createdAt } = current;
      apply({ changed: [touched({ ...idea, isSketch, createdAt })] });
    },

    fileInLibrary(id: string, typedTitle: string): IdeaOutcome {
      const idea = find(id);
      if (!idea) return 'missing';
      if (!pro.allows('library')) return 'locked';
      const checked = checkTitle(typedTitle);
      if ('problem' in checked) return checked.problem;

      const named = touched({ ...idea, title: checked.title });
      return apply({ filed: [asFiled(named)] }, 'filed');
    },

    rename(id: string, typedTitle: string): IdeaOutcome {
      const idea = find(id);
      if (!idea) return 'missing';
      if (!idea.isSketch && !pro.allows('library')) return 'locked';
      const checked = checkTitle(typedTitle);
      if ('problem' in checked) return checked.problem;

      return apply({ changed: [touched({ ...idea, title: checked.title })] });
    },

    duplicate(id: string): IdeaOutcome {
      const idea = find(id);
      if (!idea) return 'missing';
      if (!pro.allows('library')) return 'locked';

      const all = Object.values(state.getState().byId);
      const copyId = newId();
      const copy = touched({
        ...asFiled(idea),
        id: copyId,
        title: titleForCopy(idea.title, new Set(all.map(each => each.title))),
        createdAt: Date.now(),
        notes: idea.notes.map(note => ({ ...note, ideaId: copyId })),
      });
      return apply({ added: [copy] }, 'duplicated');
    },

    remove(id: string): IdeaOutcome {
      if (!find(id)) return 'missing';
      if (!pro.allows('library')) return 'locked';
      return apply({ removedIds: [id] }, 'deleted');
    },
  };
}
