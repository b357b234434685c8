import { screen } from '@testing-library/react-native';
import { fakeBilling } from '../../dev/billing.fake';
import { renderApp, tap } from '../../test/renderApp';

describe('Acceptance 1: empty Pro library', () => {
  it('shows the empty message on a fresh install with Pro restored', async () => {
    const billing = fakeBilling('unreachable', { owned: true });
    await renderApp({ billing });
    await tap('Library', 'tab');
    await tap('Upgrade to Pro');

    billing.setScript('success');
    await tap('Restore');

    expect(
      screen.getByText('No ideas yet – hum one on Capture.'),
    ).toBeVisible();
  });
});
