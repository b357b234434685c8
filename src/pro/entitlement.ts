import { z } from 'zod';
import type { Storage } from '../services/storage';
import { storedRow } from '../storage/storedRow';

const rowSchema = z.object({
  version: z.literal(1),
  pro: z.boolean(),
  purchaseToken: z.string(),
  verifiedAt: z.int(),
});

/** The store's last clear answer, kept so that Pro works offline. */
export function storedEntitlement(storage: Storage) {
  const stored = storedRow(storage, 'entitlement', rowSchema);

  return {
    async isPro(): Promise<boolean> {
      const reading = await stored.read();
      return reading.status === 'read' && reading.row.pro;
    },

    /** Rejects when the write fails. */
    write(pro: boolean, purchaseToken: string): Promise<void> {
      const verifiedAt = Date.now();
      return stored.write({ version: 1, pro, purchaseToken, verifiedAt });
    },
  };
}
