import { createStore } from 'zustand/vanilla';
import type { Billing, Ownership } from '../src/services/billing';
import type { Storage } from '../src/services/storage';
import { listeners } from '../test/listeners';

export const BILLING_SCRIPTS = [
  'success',
  'cancelled',
  'error',
  'pending',
  'delayed',
  'unreachable',
] as const;

export const FAKE_PRICE = '$4.99';
export const FAKE_TOKEN = 'fake-purchase-token';
/** How long each `delayed` answer takes: longer than the app waits for a price. */
export const FAKE_DELAY_MS = 10_000;

const STATUS_KEY = 'fakeStore';

export type BillingScript = (typeof BILLING_SCRIPTS)[number];
export type FakeBilling = ReturnType<typeof fakeBilling>;
type Status = Ownership['status'];

interface Options {
  owned?: boolean;
  /** Keeps a purchase across restarts, as a real store does. */
  storage?: Storage;
}

/** A store that answers as its script says. */
export function fakeBilling(
  script: BillingScript = 'success',
  { owned = false, storage }: Options = {},
) {
  const state = createStore<{ script: BillingScript; status: Status }>(() => ({
    script,
    status: owned ? 'owned' : 'none',
  }));
  const changes = listeners<[]>();
  const recalled = storage?.getItem(STATUS_KEY).then(status => {
    if (status) state.setState({ status: status as Status });
  });

  async function setStatus(status: Status) {
    state.setState({ status });
    await storage?.setMany({ [STATUS_KEY]: status });
  }

  async function changeOutsideApp(status: Status) {
    await setStatus(status);
    changes.fire();
  }

  async function reachStore() {
    await recalled;
    if (state.getState().script === 'delayed') {
      await new Promise(resolve => setTimeout(resolve, FAKE_DELAY_MS));
    }
    if (state.getState().script === 'unreachable') {
      throw new Error('The store is unreachable');
    }
    return state.getState();
  }

  const billing: Billing = {
    async getProduct() {
      await reachStore();
      return { price: FAKE_PRICE };
    },
    async buy() {
      const store = await reachStore().catch(() => null);
      if (!store || store.script === 'error') return 'error';
      if (store.script === 'cancelled') return 'cancelled';
      const needsApproval = store.script === 'pending';
      await setStatus(needsApproval ? 'pending' : 'owned');
      return needsApproval ? 'cancelled' : 'success';
    },
    async restore() {
      const { status } = await reachStore();
      return status === 'owned';
    },
    async ownership() {
      const { status } = await reachStore();
      return status === 'owned' ? { status, token: FAKE_TOKEN } : { status };
    },
    onChange: changes.add,
  };

  return {
    ...billing,
    state,
    setScript: (next: BillingScript) => state.setState({ script: next }),
    approve: () => changeOutsideApp('owned'),
    /** Also declines a purchase that awaits approval. */
    refund: () => changeOutsideApp('none'),
  };
}
