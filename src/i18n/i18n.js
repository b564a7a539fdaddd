// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';

/** Each interface language, named in that language. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});

/** Returns the interface language for a BCP 47 tag such as `fr-CA`. */
export function matchLanguage(languageTag) {
  const [language] = languageTag.toLowerCase().split('-');
  return language in LANGUAGE_NAMES ? language : DEFAULT_LANGUAGE;
}
