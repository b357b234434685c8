import { createStore } from 'zustand/vanilla';
import { SCALES, type ScaleId } from '../music/scales';
import type { Billing, Ownership } from '../services/billing';
import type { Storage } from '../services/storage';
import { storedEntitlement } from './entitlement';
import { PRO_FEATURES, type ProFeature } from './unlocks';

/** A store slower than this counts as unreachable until it answers. */
export const SLOW_STORE_MS = 8000;

export type ProNotice =
  | 'unlocked'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'storeUnreachable'
  | 'ended'
  | 'saveFailed';

export interface ProState {
  isPro: boolean;
  /** False while `isPro` rests on the cache alone. */
  confirmedByStore: boolean;
  awaitingApproval: boolean;
  /** As the store formats it; null until the store answers. */
  price: string | null;
  storeUnreachable: boolean;
  busyWith: 'buying' | 'restoring' | null;
}

export type Pro = ReturnType<typeof createPro>;

interface Needs {
  billing: Billing;
  storage: Storage;
  notify: (notice: ProNotice) => void;
}

export function createPro({ billing, storage, notify }: Needs) {
  const state = createStore<ProState>(() => ({
    isPro: false,
    confirmedByStore: false,
    awaitingApproval: false,
    price: null,
    storeUnreachable: false,
    busyWith: null,
  }));
  const entitlement = storedEntitlement(storage);
  let latestQuestion = 0;

  function setPro(isPro: boolean, token = '') {
    state.setState({ isPro, confirmedByStore: true, awaitingApproval: false });
    entitlement.write(isPro, token).catch(() => notify('saveFailed'));
  }

  /** Null when the store is unreachable, or a later question overtook this one. */
  async function askOwnership(): Promise<Ownership | null> {
    const question = ++latestQuestion;
    const ownership = await billing.ownership().catch(() => null);
    return question === latestQuestion ? ownership : null;
  }

  async function followOwnership() {
    const ownership = await askOwnership();
    const { isPro, awaitingApproval } = state.getState();
    if (ownership?.status === 'owned') {
      if (awaitingApproval) notify('unlocked');
      setPro(true, ownership.token);
    } else if (ownership?.status === 'none' && isPro) {
      notify('ended');
      setPro(false);
    } else if (ownership) {
      state.setState({ awaitingApproval: ownership.status === 'pending' });
    }
  }

  /** Unlocks at once. The token follows whenever the store gives it. */
  function unlock(notice: ProNotice) {
    notify(notice);
    setPro(true);
    void askOwnership().then(ownership => {
      if (ownership?.status === 'owned') setPro(true, ownership.token);
    });
  }

  async function askPrice() {
    const giveUp = () => {
      state.setState(({ price }) => ({ storeUnreachable: price === null }));
    };
    state.setState({ price: null, storeUnreachable: false });
    const slowTimer = setTimeout(giveUp, SLOW_STORE_MS);
    try {
      const { price } = await billing.getProduct();
      state.setState({ price, storeUnreachable: false });
    } catch {
      giveUp();
    }
    clearTimeout(slowTimer);
  }

  function allows(feature: ProFeature): boolean {
    return state.getState().isPro && PRO_FEATURES.includes(feature);
  }

  billing.onChange(() => void followOwnership());

  return {
    state,
    allows,

    allowsScale(scaleId: ScaleId): boolean {
      return !SCALES[scaleId].pro || allows('allScales');
    },

    /** Reads the cached entitlement, and never waits on the store. */
    async load(): Promise<void> {
      if (await entitlement.isPro()) state.setState({ isPro: true });
    },

    /** Asks the store for ownership and the price. Never prompts or rejects. */
    async refresh(): Promise<void> {
      await Promise.all([followOwnership(), askPrice()]);
    },

    async buy(): Promise<void> {
      if (state.getState().busyWith) return;
      state.setState({ busyWith: 'buying' });
      const outcome = await billing.buy().catch(() => 'error' as const);
      state.setState({ busyWith: null });

      if (outcome === 'success') unlock('unlocked');
      if (outcome === 'error') notify('purchaseFailed');
      // A purchase that awaits approval looks cancelled until we ask.
      if (outcome === 'cancelled') await followOwnership();
    },

    async restore(): Promise<void> {
      if (state.getState().busyWith) return;
      state.setState({ busyWith: 'restoring' });
      const owned = await billing.restore().catch(() => null);
      state.setState({ busyWith: null });

      if (owned === null) {
        notify('storeUnreachable');
      } else if (owned) {
        unlock('restored');
      } else {
        notify('nothingToRestore');
        await followOwnership();
      }
    },
  };
}
