import english from '../../src/i18n/english';
import { chooseLocale, createI18n } from '../../src/i18n/i18n';
import spanish from '../../src/i18n/spanish';

/** Every string's path, with the placeholders it takes. */
function placeholders(strings, path = '') {
  if (typeof strings === 'string')
    return { [path]: strings && (strings.match(/{{\w+/g) ?? []).sort() };
  return Object.assign(
    {},
    ...Object.entries(strings).map(([key, inner]) =>
      placeholders(inner, `${path}/${key}`),
    ),
  );
}

it('has every English string in Spanish, with the same placeholders', () => {
  expect(placeholders(spanish)).toEqual(placeholders(english));
});

it.each([
  ['system', ['es-MX'], 'es-MX'],
  ['system', ['ca-ES', 'es-ES', 'en-US'], 'es-ES'],
  ['system', ['ja-JP'], 'en'],
  ['es', ['en-GB'], 'es'],
  ['en', ['es-AR', 'en-GB'], 'en-GB'],
])(
  'with the setting %s on a phone in %j runs in %s',
  (choice, systemTags, locale) => {
    expect(chooseLocale(choice, systemTags)).toBe(locale);
  },
);

it.each(['es', 'es-ES', 'es-419', 'es-US'])('speaks Spanish in %s', locale => {
  expect(createI18n(locale).t('common.settings')).toBe('Ajustes');
});
