import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../test/renderApp';
import { touch } from '../../test/touchSurface';

describe('Acceptance 10: chord mode', () => {
  it('sounds A, C and E on pad 1 in A minor', async () => {
    const { player } = await renderApp({ pro: true });
    await tap('Play', 'tab');
    await tap('C major');
    await tap('Minor', 'radio');
    await tap('A', 'radio');
    await tap('Close');
    await tap('Pads', 'radio');
    await tap('Chords', 'switch');

    await touch('down', { 1: 'Pad 1, A minor' });

    expect(player.soundingPitches()).toEqual([57, 60, 64]);
  });

  it('opens Upgrade for a free user', async () => {
    await renderApp();
    await tap('Play', 'tab');
    await tap('Pads', 'radio');

    await tap('Chords, needs Pro', 'switch');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});
