import { screen } from '@testing-library/react-native';
import notices from '../../src/components/settings/licenceNotices.json';
import english from '../../src/i18n/english';
import spanish from '../../src/i18n/spanish';
import { humTake, renderApp, tap } from '../../test/renderApp';

const wordsIn = (text: string): string[] =>
  text
    .replace(/{{.*?}}/g, '')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];

const vocabulary = strings =>
  typeof strings === 'string'
    ? wordsIn(strings)
    : Object.values(strings).flatMap(vocabulary);

const SPANISH_WORDS = new Set(vocabulary(spanish));
const ENGLISH_WORDS = new Set(
  vocabulary(english).filter(word => !SPANISH_WORDS.has(word)),
);

/** Looks at all that is written or read aloud. */
function englishOnScreen() {
  return screen.root
    .queryAll(() => true)
    .flatMap(({ children, props }) => [
      ...children,
      props['aria-label'],
      props.accessibilityLabel,
      props.accessibilityHint,
      props.placeholder,
      ...(props.accessibilityActions ?? []).map(action => action.label),
    ])
    .filter(text => typeof text === 'string')
    .filter(text => wordsIn(text).some(word => ENGLISH_WORDS.has(word)));
}

async function chooseSpanish(given = {}) {
  // A take is titled with its date, and in May that is a word in both languages.
  jest.setSystemTime(new Date(2027, 0, 15));
  const services = await renderApp(given);
  await tap('Settings');
  await tap('Language, System');
  await tap('Español', 'radio');
  await tap('Atrás');
  return services;
}

describe('Acceptance 12: language', () => {
  it('is in English until Spanish is chosen', async () => {
    await renderApp();

    expect(englishOnScreen()).toContain('Record');
  });

  it.each([
    ['Captura', []],
    ['Captura', ['Grabar']],
    ['Tocar', [/^Do mayor/]],
    ['Tocar', [/Piano/]],
    ['Biblioteca', ['Pasar a Pro']],
    ['Metrónomo', ['Iniciar']],
    ['Afinador', ['Ajustes', /^La4/]],
    ['Afinador', ['Ajustes', 'Guía de conexión']],
    ['Afinador', ['Ajustes', /^Canal/]],
  ])(
    'leaves no English in %s, nor on the way through %p',
    async (tab, path) => {
      await chooseSpanish();

      await tap(tab, 'tab');
      for (const name of path) await tap(name);

      expect(englishOnScreen()).toEqual([]);
    },
  );

  it.each(['Editar notas', 'Más', /BPM$/, /^Guardar en/])(
    'leaves no English in the grid after %s',
    async name => {
      const { microphone } = await chooseSpanish({ pro: true });
      await humTake(microphone);

      await tap(name);

      expect(englishOnScreen()).toEqual([]);
    },
  );

  it('leaves no English in a Library with ideas', async () => {
    const { microphone } = await chooseSpanish({ pro: true });
    for (let take = 0; take < 2; take++) {
      await humTake(microphone);
      await tap('Atrás');
    }

    await tap('Biblioteca', 'tab');

    expect(englishOnScreen()).toEqual([]);
  });

  it('leaves no English in About but the names of libraries', async () => {
    await chooseSpanish();
    const names = notices.flatMap(({ name, licence }) => [
      name,
      `${name}, ${licence}`,
    ]);

    await tap('Ajustes');
    await tap('Información y licencias');

    expect(englishOnScreen().filter(text => !names.includes(text))).toEqual([]);
  });
});
