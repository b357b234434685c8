import type { Storage } from '../src/services/storage';

export function fakeStorage(entries: Record<string, string> = {}) {
  const items = new Map(Object.entries(entries));
  const faults = { reads: false, writes: false };

  function check(kind: keyof typeof faults) {
    if (faults[kind]) throw new Error(`Storage refuses ${kind}`);
  }

  const storage: Storage = {
    async getItem(key) {
      check('reads');
      return items.get(key) ?? null;
    },
    async getMany(keys) {
      check('reads');
      return Object.fromEntries(keys.map(key => [key, items.get(key) ?? null]));
    },
    async getAllKeys() {
      check('reads');
      return [...items.keys()];
    },
    async setMany(written) {
      check('writes');
      Object.entries(written).forEach(([key, value]) => items.set(key, value));
    },
    async removeMany(keys) {
      check('writes');
      keys.forEach(key => items.delete(key));
    },
  };
  return { ...storage, items, faults };
}
