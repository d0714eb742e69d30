import AsyncStorage from '@react-native-async-storage/async-storage';

import i18n, { LANGUAGES } from '../i18n';

const LANGUAGE_KEY = 'varangue.language';

/** The app follows the phone's language until a person picks one. */
export const restoreLanguage = async () => {
  const chosen = await AsyncStorage.getItem(LANGUAGE_KEY);
  if (LANGUAGES.includes(chosen)) await i18n.changeLanguage(chosen);
};

export const applyLanguage = (language) =>
  Promise.all([i18n.changeLanguage(language), AsyncStorage.setItem(LANGUAGE_KEY, language)]);
