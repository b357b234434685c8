import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ideaWith } from '../../../test/ideas';
import { openGrid } from '../../../test/openGrid';
import { tap, wait } from '../../../test/renderApp';

const tune = ideaWith([[60, 0]]);

beforeEach(() => {
  jest
    .mocked(useSafeAreaFrame)
    .mockReturnValue({ x: 0, y: 0, width: 640, height: 360 });
});

it('plays with the phone turned sideways', async () => {
  const { heard } = await openGrid(tune);
  await tap('Play');
  await wait(500);
  expect(heard()).toEqual([60]);
});

it('exports from the menu once the menu has closed', async () => {
  const { shareSheet } = await openGrid(tune, { pro: true });
  await tap('More');
  await tap('Export .mid');
  expect(shareSheet.files).toHaveLength(0);
  await wait(500);
  expect(shareSheet.files).toHaveLength(1);
});
