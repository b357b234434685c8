import { screen } from '@testing-library/react-native';
import * as spelling from '../../src/music/spelling';
import { humTake, renderApp, tap } from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Opens Play while naming a note throws. */
async function breakAScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const spell = jest.spyOn(spelling, 'spell').mockImplementation(() => {
    throw new Error('Broken');
  });
  await tap('Play', 'tab');
  spell.mockRestore();
}

it('keeps a sketch that was never saved through a broken screen', async () => {
  const { microphone, storage } = await renderApp();
  storage.faults.writes = true;
  await humTake(microphone);
  await tap('Back');

  await breakAScreen();
  await tap('Try again');

  expect(screen.getByText('Current sketch')).toBeOnTheScreen();
});
