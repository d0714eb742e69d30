import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import fr from './fr';

export const LANGUAGES = ['fr', 'en'];

// Each area words its own refusals; they are looked up by code alone, under `errors`.
const resource = (areas) => ({
  translation: {
    ...areas,
    errors: Object.assign({}, ...Object.values(areas).map((area) => area.errors)),
  },
});

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { fr: resource(fr), en: resource(en) },
  lng:
    getLocales()
      .map((locale) => locale.languageCode)
      .find((code) => LANGUAGES.includes(code)) ?? 'fr',
  initAsync: false,
  // React Native shows strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export default i18n;
