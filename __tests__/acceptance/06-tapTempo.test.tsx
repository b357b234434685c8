import { screen } from '@testing-library/react-native';
import { renderApp, tap, wait } from '../../test/renderApp';

describe('Acceptance 6: tap tempo', () => {
  it('shows 120 BPM after five taps 500 ms apart', async () => {
    await renderApp();
    await tap('Metronome', 'tab');
    await tap('Slower');
    expect(screen.queryByText('120')).toBeNull();

    for (let taps = 0; taps < 5; taps++) {
      await tap('Tap tempo');
      await wait(500);
    }

    expect(screen.getByText('120')).toBeOnTheScreen();
  });
});
