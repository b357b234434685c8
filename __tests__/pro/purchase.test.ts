import { FAKE_DELAY_MS, FAKE_TOKEN, fakeBilling } from '../../dev/billing.fake';
import { SCALE_IDS } from '../../src/music/scales';
import { createPro } from '../../src/pro/pro';
import { PRO_FEATURES } from '../../src/pro/unlocks';
import { fakeStorage } from '../../test/storage.fake';

jest.useFakeTimers();

function shop(script, options?) {
  const billing = fakeBilling(script, options);
  const storage = fakeStorage();
  const notices = [];
  const pro = createPro({ billing, storage, notify: n => notices.push(n) });
  return { billing, storage, notices, pro, current: pro.state.getState };
}

describe('what Pro unlocks', () => {
  it('allows a free user no Pro feature', () => {
    const { pro } = shop('success');
    expect(PRO_FEATURES.filter(pro.allows)).toEqual([]);
  });

  it('allows a free user only major and minor', () => {
    const { pro } = shop('success');
    expect(SCALE_IDS.filter(pro.allowsScale)).toEqual(['major', 'minor']);
  });

  it('allows every feature and scale as soon as the purchase succeeds', async () => {
    const { pro } = shop('success');

    await pro.buy();

    expect(PRO_FEATURES.filter(pro.allows)).toEqual(PRO_FEATURES);
    expect(SCALE_IDS.filter(pro.allowsScale)).toEqual(SCALE_IDS);
  });
});

describe('buying', () => {
  it('changes nothing when cancelled', async () => {
    const { pro, storage, notices, current } = shop('cancelled');
    const before = current();

    await pro.buy();

    expect(current()).toEqual(before);
    expect([...storage.items, ...notices]).toEqual([]);
  });

  it('reports a refusal and leaves Pro off', async () => {
    const { pro, notices, current } = shop('error');

    await pro.buy();

    expect(notices).toEqual(['purchaseFailed']);
    expect(current()).toMatchObject({ isPro: false, busyWith: null });
  });

  it('treats a store that throws as a refusal', async () => {
    const { pro, billing, notices } = shop('success');
    billing.buy = () => Promise.reject(new Error('No window to present from'));

    await pro.buy();

    expect(notices).toEqual(['purchaseFailed']);
  });

  it('waits as long as a delayed purchase takes', async () => {
    const { pro, current } = shop('delayed');

    void pro.buy();
    await jest.advanceTimersByTimeAsync(FAKE_DELAY_MS - 1);
    expect(current()).toMatchObject({ isPro: false, busyWith: 'buying' });

    await jest.advanceTimersByTimeAsync(1);
    expect(current()).toMatchObject({ isPro: true, busyWith: null });
  });

  it('starts one purchase for a double tap', async () => {
    const { pro, billing } = shop('success');
    const buy = jest.spyOn(billing, 'buy');

    await Promise.all([pro.buy(), pro.buy()]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('stays unlocked when the store is slow to list the new purchase', async () => {
    const { pro, billing, current } = shop('success');
    billing.ownership = async () => ({ status: 'none' });

    await pro.buy();
    await jest.runAllTimersAsync();

    expect(current().isPro).toBe(true);
  });

  it('ignores a "not owned" that was asked before the purchase', async () => {
    const { pro, billing, current } = shop('success');
    const lateNone = new Promise(resolve =>
      setTimeout(resolve, 5000, { status: 'none' }),
    );
    jest.spyOn(billing, 'ownership').mockReturnValueOnce(lateNone);
    void pro.refresh();

    await pro.buy();
    await jest.runAllTimersAsync();

    expect(current().isPro).toBe(true);
  });

  it('stores the token but keeps it from the screens', async () => {
    const { pro, storage, current } = shop('success');

    await pro.buy();
    await jest.runAllTimersAsync();

    expect(storage.items.get('entitlement')).toContain(FAKE_TOKEN);
    expect(JSON.stringify(current())).not.toContain(FAKE_TOKEN);
  });

  it('stays unlocked, with an error, when the entitlement cannot be saved', async () => {
    const { pro, storage, notices, current } = shop('success');
    storage.faults.writes = true;

    await pro.buy();
    await jest.runAllTimersAsync();

    expect(current().isPro).toBe(true);
    expect(notices).toContain('saveFailed');
  });
});

describe('a purchase that needs approval', () => {
  it('says so and leaves Pro off', async () => {
    const { pro, current } = shop('pending');

    await pro.buy();

    expect(current()).toMatchObject({ isPro: false, awaitingApproval: true });
  });

  it('unlocks when the approval arrives', async () => {
    const { pro, billing, notices, current } = shop('pending');
    await pro.buy();

    await billing.approve();
    await jest.runAllTimersAsync();

    expect(current()).toMatchObject({ isPro: true, awaitingApproval: false });
    expect(notices).toEqual(['unlocked']);
  });

  it('stops waiting when it is declined', async () => {
    const { pro, billing, current } = shop('pending');
    await pro.buy();

    await billing.refund();
    await jest.runAllTimersAsync();

    expect(current()).toMatchObject({ isPro: false, awaitingApproval: false });
  });
});

describe('restoring', () => {
  it.each([
    ['success', true, 'restored', true],
    ['success', false, 'nothingToRestore', false],
    ['unreachable', true, 'storeUnreachable', false],
  ])(
    'with the %s script and owned %s reports %s',
    async (script, owned, notice, isPro) => {
      const { pro, notices, current } = shop(script, { owned });

      await pro.restore();

      expect(notices).toEqual([notice]);
      expect(current()).toMatchObject({ isPro, busyWith: null });
    },
  );
});
