import { fireEvent, screen } from '@testing-library/react-native';
import { ideaWith } from '../../test/ideas';
import { openGrid } from '../../test/openGrid';
import { tap } from '../../test/renderApp';

async function typeTitle(text) {
  const grid = await openGrid(ideaWith([[60, 0]]), { pro: true });
  await tap('Save to Library');
  await fireEvent.changeText(screen.getByLabelText('Title'), text);
  return grid;
}

function pressAndroidBack() {
  const [modal] = screen.container.queryAll(node => node.type === 'Modal');
  return fireEvent(modal, 'requestClose');
}

it('tidies stray spaces', async () => {
  const { saved } = await typeTitle('  Canción   de cuna ');

  await tap('Save');

  expect(saved().title).toBe('Canción de cuna');
});

it.each([
  ['   ', 'Give the idea a title.'],
  ['a'.repeat(61), 'A title holds up to 60 characters.'],
])('refuses "%s" and says why', async (text, message) => {
  const { saved } = await typeTitle(text);

  await tap('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(saved().title).toBe('Morning tune');
});

it('asks before the back button loses typed text', async () => {
  await typeTitle('Chorus');

  await pressAndroidBack();

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
