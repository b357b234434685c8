import type { Billing, Ownership } from '../services/billing';
import type { Purchase, Spec as AppStore } from './specs/NativeAppStore';

const PRO_PRODUCT_ID = 'app.zunzun.sketchpad.pro';

export function createAppStoreBilling(store: AppStore): Billing {
  // StoreKit cannot be asked what is pending, and may list a new purchase a
  // moment late, so its reply to Buy stands until it reports a transaction.
  let lastPurchase: Purchase = {};
  store.onTransaction(() => {
    lastPurchase = {};
  });
  store.watch();

  async function ownership(): Promise<Ownership> {
    const token =
      (await store.ownedToken(PRO_PRODUCT_ID)) ?? lastPurchase.token;
    if (token) return { status: 'owned', token };
    if (lastPurchase.pending) return { status: 'pending' };
    // Offline, the phone's record may just be missing. "None" ends Pro, so it
    // is said only when the store can be reached.
    await store.price(PRO_PRODUCT_ID);
    return { status: 'none' };
  }

  return {
    ownership,
    getProduct: async () => ({ price: await store.price(PRO_PRODUCT_ID) }),
    async buy() {
      try {
        lastPurchase = await store.purchase(PRO_PRODUCT_ID);
      } catch {
        return 'error';
      }
      return lastPurchase.token ? 'success' : 'cancelled';
    },
    async restore() {
      await store.syncPurchases();
      return (await ownership()).status === 'owned';
    },
    onChange(listener) {
      const subscription = store.onTransaction(listener);
      return () => subscription.remove();
    },
  };
}
