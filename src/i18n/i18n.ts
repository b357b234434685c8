import { createInstance, type i18n } from 'i18next';
import type { SettingsValues } from '../settings/settings';
import english from './english';
import spanish from './spanish';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const resources = {
  en: { translation: english },
  es: { translation: spanish },
};

/**
 * The locale to run in. It keeps the phone's region where the language agrees,
 * so that dates and decimals look as they do elsewhere on the phone.
 */
export function chooseLocale(
  choice: SettingsValues['language'],
  systemTags: string[],
): string {
  const wanted = choice === 'system' ? Object.keys(resources) : [choice];
  return (
    systemTags.find(tag => wanted.includes(tag.split('-')[0])) ?? wanted[0]
  );
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    // Native text is never parsed as markup, so a title's quotes stay quotes.
    interpolation: { escapeValue: false },
  });
  return instance;
}
