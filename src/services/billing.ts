import type { Unsubscribe } from './unsubscribe';

export type Ownership =
  | { status: 'owned'; token: string }
  | { status: 'pending' }
  | { status: 'none' };

export type PurchaseOutcome = 'success' | 'cancelled' | 'error';

/**
 * The store that sells Pro. `getProduct`, `restore` and `ownership` reject
 * when it is unreachable, which is not the same as "not owned".
 */
export interface Billing {
  getProduct(): Promise<{ price: string }>;
  /** A purchase awaiting approval gives `cancelled`; `ownership` then says pending. */
  buy(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so only the Restore button calls it. */
  restore(): Promise<boolean>;
  /** Asks the store without any prompt. */
  ownership(): Promise<Ownership>;
  /** Fires when ownership may have changed, as after an approval or a refund. */
  onChange(listener: () => void): Unsubscribe;
}
