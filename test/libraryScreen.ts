import { fireEvent, screen } from '@testing-library/react-native';
import type { Idea } from '../src/ideas/idea';
import { ideaWith } from './ideas';
import { renderApp, tap } from './renderApp';
import { fakeStorage } from './storage.fake';
import { storedRecords } from './storedRecords';

const CARD_LABEL = /^(.+), [^,]+ BPM, /;

export function filedIdea(title: string, changes: Partial<Idea> = {}) {
  return ideaWith([[60, 0]], { id: title, title, isSketch: false, ...changes });
}

/** Launches the app with these ideas saved, as a Pro user, and opens the Library. */
export async function openLibrary(ideas: Idea[], given = {}) {
  const storage = fakeStorage(storedRecords(ideas));
  const services = await renderApp({ pro: true, storage, ...given });
  await tap(/^(Library|Biblioteca)$/, 'tab');
  return services;
}

const cards = () => screen.queryAllByRole('button', { name: CARD_LABEL });

export function listedTitles() {
  return cards().map(card => CARD_LABEL.exec(card.props.accessibilityLabel)[1]);
}

export function cardOf(title: string) {
  return cards()[listedTitles().indexOf(title)];
}

/** Holds an idea's card and picks from its menu. */
export async function chooseAction(title: string, action: string) {
  await fireEvent(cardOf(title), 'longPress');
  await tap(action);
}
