import { createStore } from 'zustand/vanilla';
import type { Storage } from '../services/storage';
import type { Idea } from './idea';
import { storedIdeas, type Reading, type Step } from './storedIdeas';

export type ShelfNotice = 'saveFailed' | 'sketchUnreadable';

export interface IdeasState {
  byId: Record<string, Idea>;
  sketchId: string | null;
  /** A later take, waiting for the answer to "Replace current sketch?". */
  pendingTakeId: string | null;
  libraryStatus: 'loading' | 'ready' | 'failed';
  /** Records that are kept in storage but could not be opened. */
  unreadableCount: number;
}

/** The ideas that are not in the Library, oldest first. */
export function unfiledIdeas(byId: IdeasState['byId']): Idea[] {
  return Object.values(byId)
    .filter(idea => idea.isSketch)
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** Holds the ideas in memory and keeps storage in step with them. */
export function createShelf(
  storage: Storage,
  notify: (notice: ShelfNotice) => void,
) {
  const state = createStore<IdeasState>(() => ({
    byId: {},
    sketchId: null,
    pendingTakeId: null,
    libraryStatus: 'loading',
    unreadableCount: 0,
  }));
  const stored = storedIdeas(storage);
  /** Memory is newer than storage for these, even if they were deleted since. */
  const knownIds = new Set<string>();
  let libraryLoad: Promise<void> | null = null;

  function show(ideas: Idea[], removedIds: string[] = []) {
    const byId = { ...state.getState().byId };
    for (const idea of ideas) {
      byId[idea.id] = idea;
      knownIds.add(idea.id);
    }
    for (const id of removedIds) delete byId[id];

    const unfiledIds = unfiledIdeas(byId).map(idea => idea.id);
    const [sketchId = null, pendingTakeId = null] = unfiledIds;
    state.setState({ byId, sketchId, pendingTakeId });
  }

  /** Null when storage cannot even list its records. */
  async function load(listing: Promise<string[]>): Promise<Reading | null> {
    const ids = await listing.catch(() => null);
    if (!ids) return null;
    const reading = await stored.read(ids.filter(id => !knownIds.has(id)));
    show(reading.ideas.filter(idea => !knownIds.has(idea.id)));
    return reading;
  }

  async function readLibrary() {
    state.setState({ libraryStatus: 'loading' });
    const reading = await load(stored.allIds());
    state.setState(
      reading
        ? { libraryStatus: 'ready', unreadableCount: missedCount(reading) }
        : { libraryStatus: 'failed' },
    );
    if (!reading || missedCount(reading) > 0) libraryLoad = null;
  }

  return {
    state,

    async loadSketch(): Promise<void> {
      const reading = await load(stored.sketchIds());
      if (!reading || missedCount(reading) > 0) notify('sketchUnreadable');
      // One toast is enough: from here on the Library reports them.
      if (reading) stored.skipAtLaunch(reading.unreadableIds);
    },

    /** Reads the Library once. A later call retries whatever did not open. */
    loadLibrary(): Promise<void> {
      libraryLoad ??= readLibrary();
      return libraryLoad;
    },

    /** Changes memory at once. True when storage has followed. */
    async apply(step: Step): Promise<boolean> {
      const { added = [], changed = [], filed = [], removedIds } = step;
      const writing = stored.write(step);
      show([...added, ...changed, ...filed], removedIds);
      const saved = await writing;
      if (!saved) notify('saveFailed');
      return saved;
    },

    /** Retries any failed write. True when everything is stored. */
    flush: (): Promise<boolean> => stored.write({}),
  };
}

function missedCount({ unreadableIds, refusedIds }: Reading): number {
  return unreadableIds.length + refusedIds.length;
}
