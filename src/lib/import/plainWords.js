/** The words and numbers of a text, in lower case and without accents. */
export const plainWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .match(/[a-z]+|\d+/g) ?? [];
