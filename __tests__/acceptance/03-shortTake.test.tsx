import { screen } from '@testing-library/react-native';
import { humTake, renderApp } from '../../test/renderApp';

describe('Acceptance 3: short take', () => {
  it('says that no melody was detected', async () => {
    const { microphone } = await renderApp();

    await humTake(microphone, [60], 0.5);

    expect(
      screen.getByText('No melody detected – try again.'),
    ).toBeOnTheScreen();
  });

  it('creates no idea', async () => {
    const { microphone, storage } = await renderApp();
    const before = new Map(storage.items);

    await humTake(microphone, [60], 0.5);

    expect(storage.items).toEqual(before);
  });
});
