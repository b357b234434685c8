import {
  chooseAction,
  filedIdea,
  listedTitles,
  openLibrary,
} from '../../test/libraryScreen';
import { restartApp, tap } from '../../test/renderApp';

describe('Acceptance 11: Library delete', () => {
  it('removes a confirmed idea, and it stays gone after a restart', async () => {
    const services = await openLibrary([
      filedIdea('Riff'),
      filedIdea('Chorus'),
    ]);

    await chooseAction('Riff', 'Delete');
    await tap('Delete');
    expect(listedTitles()).toEqual(['Chorus']);

    await restartApp(services);
    await tap('Library', 'tab');
    expect(listedTitles()).toEqual(['Chorus']);
  });
});
