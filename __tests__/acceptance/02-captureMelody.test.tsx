import { screen } from '@testing-library/react-native';
import { humTake, renderApp, tap, wait } from '../../test/renderApp';

const C_D_E_F_G = [60, 62, 64, 65, 67];

async function humForFiveSeconds() {
  const services = await renderApp();
  await humTake(services.microphone, C_D_E_F_G, 1);
  return services;
}

describe('Acceptance 2: capture a melody', () => {
  it('opens the grid with five notes', async () => {
    await humForFiveSeconds();

    expect(screen.getByLabelText('Idea grid, 5 notes')).toBeOnTheScreen();
  });

  it('plays back the pitches that were hummed', async () => {
    const { player } = await humForFiveSeconds();

    await tap('Play');
    await wait(6000);

    expect(player.tones.map(tone => tone.pitch)).toEqual(C_D_E_F_G);
  });

  it('finds C major', async () => {
    await humForFiveSeconds();

    expect(screen.getByRole('button', { name: 'C major' })).toBeOnTheScreen();
  });

  it('finds a tempo from 60 to 180 that fits a note a second', async () => {
    await humForFiveSeconds();

    expect(
      screen.getByRole('button', { name: /^(60|120|180) BPM/ }),
    ).toBeOnTheScreen();
  });
});
