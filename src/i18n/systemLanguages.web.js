// expo-localization would first work out each language's number formats, which delays the launch.
export const systemLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
