import { act, screen } from '@testing-library/react-native';
import { FAKE_DELAY_MS, FAKE_PRICE, fakeBilling } from '../../dev/billing.fake';
import { SLOW_STORE_MS } from '../../src/pro/pro';
import { fakeDevice } from '../../test/device.fake';
import { ideaWith } from '../../test/ideas';
import { listedTitles, openLibrary } from '../../test/libraryScreen';
import { openGrid } from '../../test/openGrid';
import { tap, wait } from '../../test/renderApp';

const BUY = `Buy · ${FAKE_PRICE}`;
const NO_PRICE = 'Buy · —';

const button = name => screen.getByRole('button', { name });

async function openUpgrade(script, platform = 'ios') {
  const services = await openLibrary([ideaWith([[60, 0]], { title: 'Hum' })], {
    billing: fakeBilling(script),
    device: fakeDevice({ platform }),
  });
  await tap('Upgrade to Pro');
  return services;
}

describe('Upgrade', () => {
  it.each([
    ['ios', 'From an iPhone, with a Mac only'],
    ['android', 'For Windows, Mac and Linux'],
  ])('says which computers USB works with on %s', async (platform, words) => {
    await openUpgrade('success', platform);
    expect(screen.getByText(words)).toBeVisible();
  });

  it('returns to the Library, which now holds the sketch, after buying', async () => {
    await openUpgrade('success');

    await tap(BUY);

    expect(screen.queryByText(BUY)).toBeNull();
    expect(listedTitles()).toEqual(['Hum']);
  });

  it('returns to the grid that it was opened from, unlocked', async () => {
    await openGrid(ideaWith([[60, 0]]));
    await tap('Export .mid, needs Pro');

    await tap(BUY);

    expect(button('Export .mid')).toBeEnabled();
  });

  it('stays as it was after a cancelled purchase', async () => {
    await openUpgrade('cancelled');

    await tap(BUY);

    expect(button(BUY)).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a short error after a refusal', async () => {
    await openUpgrade('error');

    await tap(BUY);

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t go through/);
  });

  it('says that a purchase awaits approval', async () => {
    await openUpgrade('pending');

    await tap(BUY);

    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
  });

  it('closes by itself when the approval arrives', async () => {
    const { billing } = await openUpgrade('pending');
    await tap(BUY);

    await act(billing.approve);

    expect(listedTitles()).toEqual(['Hum']);
  });

  it.each(['unreachable', 'delayed'])(
    'has no price and says why when the store is %s',
    async script => {
      await openUpgrade(script);

      await wait(SLOW_STORE_MS);

      expect(button(NO_PRICE)).toBeDisabled();
      expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
    },
  );

  it('shows that a slow purchase is under way', async () => {
    const { billing } = await openUpgrade('success');
    billing.setScript('delayed');

    await tap(BUY);
    await wait(FAKE_DELAY_MS / 2);

    expect(button(BUY)).toBeBusy();
    expect(button('Restore')).toBeDisabled();
  });

  it.each([
    ['on Try again', ['Try again']],
    ['when it is reopened', ['Close', 'Upgrade to Pro']],
  ])('asks an unreachable store again %s', async (_, taps) => {
    const { billing } = await openUpgrade('unreachable');
    billing.setScript('success');

    for (const name of taps) await tap(name);

    expect(button(BUY)).toBeEnabled();
  });

  it('says plainly that Android has no store yet', async () => {
    await openUpgrade('unreachable', 'android');

    expect(screen.getByText('Pro isn’t on sale on Android yet.')).toBeVisible();
    expect(button(NO_PRICE)).toBeDisabled();
  });
});
