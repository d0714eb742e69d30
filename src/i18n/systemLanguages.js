import { getLocales } from 'expo-localization';

export const systemLanguages = () => getLocales().map(({ languageCode }) => languageCode);
