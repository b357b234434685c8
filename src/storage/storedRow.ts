import type { ZodType } from 'zod';
import type { Storage } from '../services/storage';

export type RowReading<Row> =
  | { status: 'read'; row: Row }
  | { status: 'missing' }
  | { status: 'unreadable' };

/** One JSON value under one key, checked when read and written in order. */
export function storedRow<Row>(
  storage: Storage,
  key: string,
  schema: ZodType<Row>,
) {
  let lastWrite: Promise<unknown> = Promise.resolve();

  return {
    async read(): Promise<RowReading<Row>> {
      try {
        const text = await storage.getItem(key);
        if (text === null) return { status: 'missing' };
        return { status: 'read', row: schema.parse(JSON.parse(text)) };
      } catch {
        return { status: 'unreadable' };
      }
    },

    /** Rejects when the write fails. */
    write(row: Row): Promise<void> {
      const writing = lastWrite.then(() =>
        storage.setMany({ [key]: JSON.stringify(row) }),
      );
      lastWrite = Promise.allSettled([writing]);
      return writing;
    },
  };
}
