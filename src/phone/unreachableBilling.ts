import type { Billing } from '../services/billing';

const unreachable = () =>
  Promise.reject(new Error('This build has no store to sell Pro'));

/** Android: Google Play sells only through its billing library, which we do not ship. */
export const unreachableBilling: Billing = {
  getProduct: unreachable,
  restore: unreachable,
  ownership: unreachable,
  buy: () => Promise.resolve('error'),
  onChange: () => () => {},
};
