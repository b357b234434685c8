import type { Storage } from '../services/storage';

/** The new text for each key, or null to remove the key. */
export type Changes = Map<string, string | null>;

/** Writes one batch at a time. What fails to be written goes with the next batch. */
export function createWriteQueue(storage: Storage) {
  let unwritten: Changes = new Map();
  let lastBatch = Promise.resolve(true);

  async function writeBatch(): Promise<boolean> {
    const batch = unwritten;
    unwritten = new Map();

    const texts: Record<string, string> = {};
    const removals: string[] = [];
    batch.forEach((text, key) => {
      if (text === null) removals.push(key);
      else texts[key] = text;
    });

    try {
      // In this order, nothing is removed until what replaces it is safe.
      if (batch.size > removals.length) await storage.setMany(texts);
      if (removals.length > 0) await storage.removeMany(removals);
      return true;
    } catch {
      unwritten = new Map([...batch, ...unwritten]);
      return false;
    }
  }

  return {
    /** True once these changes and all earlier ones are stored. */
    write(changes: Changes): Promise<boolean> {
      changes.forEach((text, key) => unwritten.set(key, text));
      lastBatch = lastBatch.then(writeBatch);
      return lastBatch;
    },
  };
}
