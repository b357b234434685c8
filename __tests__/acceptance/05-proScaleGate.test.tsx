import { screen } from '@testing-library/react-native';
import { renderApp, tap, wait } from '../../test/renderApp';

async function chooseDorian({ pro }) {
  await renderApp({ pro });
  await tap('Play', 'tab');
  await tap('C major');
  await tap(/^Dorian/, 'radio');
  await wait(500);
}

describe('Acceptance 5: Pro scale gate', () => {
  it('opens Upgrade when a free user chooses Dorian', async () => {
    await chooseDorian({ pro: false });

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('leaves the scale unchanged', async () => {
    await chooseDorian({ pro: false });

    await tap('Close');

    expect(screen.getByRole('button', { name: 'C major' })).toBeOnTheScreen();
  });

  it('lets a Pro user choose it', async () => {
    await chooseDorian({ pro: true });

    expect(screen.getByRole('radio', { name: 'Dorian' })).toBeChecked();
  });
});
