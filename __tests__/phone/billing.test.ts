import { createAppStoreBilling } from '../../src/phone/appStoreBilling';
import { unreachableBilling } from '../../src/phone/unreachableBilling';
import { nativeEvent } from '../../test/nativeEvent';

const offline = () => Promise.reject(new Error('The network is offline'));

function appStore(answers = {}) {
  const transactions = nativeEvent();
  const store = {
    watch: jest.fn(),
    price: jest.fn(async () => '9,99 €'),
    purchase: async () => ({ token: '2001' }),
    syncPurchases: jest.fn(async () => {}),
    ownedToken: async () => null,
    onTransaction: transactions.subscribe,
    ...answers,
  };
  const transact = token => {
    store.ownedToken = async () => token;
    transactions.emit();
  };
  return { store, transact, billing: createAppStoreBilling(store) };
}

describe('buying from the App Store', () => {
  it("gives the store's own price for Pro", async () => {
    const { billing, store } = appStore();

    expect(await billing.getProduct()).toEqual({ price: '9,99 €' });
    expect(store.price).toHaveBeenCalledWith('app.zunzun.sketchpad.pro');
  });

  it.each([
    ['paid', async () => ({ token: '2001' }), 'success', 'owned'],
    ['cancelled', async () => ({}), 'cancelled', 'none'],
    [
      'held for approval',
      async () => ({ pending: true }),
      'cancelled',
      'pending',
    ],
    ['refused', () => Promise.reject(new Error('Declined')), 'error', 'none'],
  ])('reports a purchase that is %s', async (_, purchase, outcome, status) => {
    const { billing } = appStore({ purchase });

    expect(await billing.buy()).toBe(outcome);
    expect(await billing.ownership()).toMatchObject({ status });
  });

  it('owns Pro once a waiting purchase is approved', async () => {
    const purchase = async () => ({ pending: true });
    const { billing, transact } = appStore({ purchase });
    await billing.buy();

    transact('2002');

    expect(await billing.ownership()).toEqual({
      status: 'owned',
      token: '2002',
    });
  });

  it('no longer owns Pro after a refund', async () => {
    const { billing, transact } = appStore();
    await billing.buy();

    transact(null);

    expect(await billing.ownership()).toEqual({ status: 'none' });
  });

  it('watches for transactions from launch', () => {
    expect(appStore().store.watch).toHaveBeenCalledTimes(1);
  });

  it('announces transactions until the listener leaves', () => {
    const { billing, transact } = appStore();
    const listener = jest.fn();
    const leave = billing.onChange(listener);

    transact('2002');
    leave();
    transact(null);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('asking the App Store what is owned', () => {
  it("finds a purchase offline, in the phone's record", async () => {
    const ownedToken = async () => '2001';
    const { billing } = appStore({ price: offline, ownedToken });

    expect(await billing.ownership()).toMatchObject({ status: 'owned' });
  });

  it('never says "not owned" while the store is unreachable', async () => {
    const { billing } = appStore({ price: offline });

    await expect(billing.ownership()).rejects.toThrow('offline');
  });

  it('does not ask for a sign-in', async () => {
    const { billing, store } = appStore();

    await billing.ownership();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('restores a purchase that only the account knows of', async () => {
    const { billing, store, transact } = appStore();
    store.syncPurchases.mockImplementation(async () => transact('2001'));

    expect(await billing.restore()).toBe(true);
  });

  it('restores nothing for an account that never paid', async () => {
    expect(await appStore().billing.restore()).toBe(false);
  });

  it('fails to restore offline', async () => {
    const { billing } = appStore({ syncPurchases: offline });

    await expect(billing.restore()).rejects.toThrow('offline');
  });
});

describe("Android's release", () => {
  it.each(['getProduct', 'restore', 'ownership'])(
    'finds the store unreachable for %s',
    question => expect(unreachableBilling[question]()).rejects.toThrow(),
  );

  it('never grants Pro', async () => {
    expect(await unreachableBilling.buy()).toBe('error');
  });
});
