import { FAKE_DELAY_MS, FAKE_PRICE, fakeBilling } from '../../dev/billing.fake';
import { createPro, SLOW_STORE_MS } from '../../src/pro/pro';
import { fakeStorage } from '../../test/storage.fake';

jest.useFakeTimers();

async function launch(billing, storage = fakeStorage()) {
  const pro = createPro({ billing, storage, notify: () => {} });
  await pro.load();
  void pro.refresh();
  await jest.advanceTimersByTimeAsync(0);
  return { pro, storage, current: pro.state.getState };
}

async function storageOfProUser() {
  const { storage } = await launch(fakeBilling('success', { owned: true }));
  return storage;
}

describe('the entitlement at launch', () => {
  it('finds a purchase whose reply never came, without Restore', async () => {
    const billing = fakeBilling('success', { owned: true });
    const restore = jest.spyOn(billing, 'restore');

    const { current } = await launch(billing);

    expect(current().isPro).toBe(true);
    expect(restore).not.toHaveBeenCalled();
  });

  it.each(['unreachable', 'delayed'])(
    'is still Pro when the store is then %s',
    async script => {
      const storage = await storageOfProUser();

      const { current } = await launch(fakeBilling(script), storage);

      expect(current().isPro).toBe(true);
    },
  );

  it('ends on a clear "not owned", offline too', async () => {
    const storage = await storageOfProUser();
    await launch(fakeBilling('success'), storage);

    const { current } = await launch(fakeBilling('unreachable'), storage);

    expect(current().isPro).toBe(false);
  });

  it('is not granted by a damaged cache', async () => {
    const storage = fakeStorage({ entitlement: '{"version":1,"pro":tr' });

    const { current } = await launch(fakeBilling('unreachable'), storage);

    expect(current().isPro).toBe(false);
  });

  it('outlasts a restart of a fake store that has storage', async () => {
    const storage = fakeStorage();
    await fakeBilling('success', { storage }).buy();

    const { current } = await launch(fakeBilling('success', { storage }));

    expect(current().isPro).toBe(true);
  });
});

describe('the price', () => {
  const known = { price: FAKE_PRICE, storeUnreachable: false };
  const unknown = { price: null, storeUnreachable: true };

  it('comes from the store', async () => {
    const { current } = await launch(fakeBilling('success'));
    expect(current()).toMatchObject(known);
  });

  it('is unknown when the store is unreachable', async () => {
    const { current } = await launch(fakeBilling('unreachable'));
    expect(current()).toMatchObject(unknown);
  });

  it('is unknown when the store is slow', async () => {
    const { current } = await launch(fakeBilling('delayed'));

    await jest.advanceTimersByTimeAsync(SLOW_STORE_MS);

    expect(current()).toMatchObject(unknown);
  });

  it('is taken from a slow store when it does answer', async () => {
    const { current } = await launch(fakeBilling('delayed'));

    await jest.advanceTimersByTimeAsync(FAKE_DELAY_MS);

    expect(current()).toMatchObject(known);
  });

  it('is found by a retry', async () => {
    const billing = fakeBilling('unreachable');
    const { pro, current } = await launch(billing);

    billing.setScript('success');
    await pro.refresh();

    expect(current()).toMatchObject(known);
  });
});
