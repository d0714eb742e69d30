import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { TERMS } from '../constants/terms';
import en from './en';
import fr from './fr';
import { systemLanguages } from './systemLanguages';

export const LANGUAGES = ['fr', 'en'];

const gathered = (areas, part) =>
  Object.assign({}, ...Object.values(areas).map((area) => area[part]));

// Each area words its own refusals and alerts, which are looked up by the server's code alone.
const resource = (areas) => ({
  translation: { ...areas, errors: gathered(areas, 'errors'), alerts: gathered(areas, 'alerts') },
});

const reportMissing = (key) => {
  // eslint-disable-next-line no-console -- It is a bug, and every test fails on this line.
  console.error(`No translation for ${key}`);
  return key;
};

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { fr: resource(fr), en: resource(en) },
  lng: systemLanguages().find((code) => LANGUAGES.includes(code)) ?? 'fr',
  initAsync: false,
  parseMissingKeyHandler: (key, fallback) => fallback ?? reportMissing(key),
  // React Native shows strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false, defaultVariables: TERMS },
});

export default i18n;
