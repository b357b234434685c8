import type { Storage } from '../services/storage';
import type { Idea } from './idea';
import { fromRecord, toRecord } from './record';
import { createWriteQueue, type Changes } from './writeQueue';

const RECORD_PREFIX = 'idea:';
/** An empty key beside each sketch lets launch find it without reading the Library. */
const MARK_PREFIX = 'sketch:';
/** Few enough to parse within a frame, and to stay under Android's 2 MB read limit. */
const RECORDS_PER_READ = 10;

export interface Reading {
  ideas: Idea[];
  /** Damaged, or from a newer version. */
  unreadableIds: string[];
  /** Storage refused them, so a later read may succeed. */
  refusedIds: string[];
}

/** One user action. Its records are written together or not at all. */
export interface Step {
  added?: Idea[];
  changed?: Idea[];
  filed?: Idea[];
  removedIds?: string[];
}

export function storedIdeas(storage: Storage) {
  const queue = createWriteQueue(storage);

  async function listIds(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  async function readInto(reading: Reading, ids: string[]): Promise<void> {
    const keys = ids.map(id => RECORD_PREFIX + id);
    const texts = await storage.getMany(keys).catch(() => null);
    if (!texts) {
      // One bad row fails the whole read, and must not hide its neighbours.
      if (ids.length === 1) reading.refusedIds.push(...ids);
      else for (const id of ids) await readInto(reading, [id]);
      return;
    }

    for (const id of ids) {
      const text = texts[RECORD_PREFIX + id];
      if (text === null) continue;
      const idea = fromRecord(text);
      if (idea?.id === id) reading.ideas.push(idea);
      else reading.unreadableIds.push(id);
    }
  }

  return {
    /** Rejects when storage cannot be read. */
    sketchIds: () => listIds(MARK_PREFIX),

    /** Rejects when storage cannot be read. */
    allIds: () => listIds(RECORD_PREFIX),

    async read(ids: string[]): Promise<Reading> {
      const reading: Reading = { ideas: [], unreadableIds: [], refusedIds: [] };
      for (let start = 0; start < ids.length; start += RECORDS_PER_READ) {
        await readInto(reading, ids.slice(start, start + RECORDS_PER_READ));
      }
      return reading;
    },

    /** True once this step and all earlier ones are stored. */
    write({ added = [], changed = [], filed = [], removedIds = [] }: Step) {
      const changes: Changes = new Map();
      for (const idea of [...added, ...changed, ...filed]) {
        changes.set(RECORD_PREFIX + idea.id, toRecord(idea));
      }
      for (const { id, isSketch } of added) {
        if (isSketch) changes.set(MARK_PREFIX + id, '');
      }
      for (const { id } of filed) changes.set(MARK_PREFIX + id, null);
      for (const id of removedIds) {
        changes.set(RECORD_PREFIX + id, null).set(MARK_PREFIX + id, null);
      }
      return queue.write(changes);
    },

    /** Launch stops reading these records. The records themselves stay. */
    skipAtLaunch(ids: string[]): void {
      void queue.write(new Map(ids.map(id => [MARK_PREFIX + id, null])));
    },
  };
}
