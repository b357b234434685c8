import { screen } from '@testing-library/react-native';
import {
  chooseAction,
  filedIdea,
  openLibrary,
} from '../../../test/libraryScreen';
import { tap } from '../../../test/renderApp';

it('explains an idea that was deleted while open, and leads back', async () => {
  await openLibrary([filedIdea('Riff')]);
  await chooseAction('Riff', 'Delete');
  // The grid opens behind the question, which is then confirmed.
  await tap(/^Riff,/);
  await tap('Delete');
  expect(screen.getByText('This idea is no longer here')).toBeOnTheScreen();

  await tap('Go back');
  expect(screen.getByRole('tab', { name: /^Library/ })).toBeSelected();
});
