import { folded } from './text';

/** Only the letters and digits of a text, in lower case and without accents. */
export const plainLetters = (text) =>
  folded(text)
    .replaceAll('œ', 'oe')
    .replace(/[^\p{L}\p{N}]/gu, '');

// A stored phone number has its country's code in place of the leading zero.
const wordsOf = (search) =>
  search.split(/\s+/).map((word) => plainLetters(word).replace(/^0+/, ''));

/** The server's search rule, for a list that is searched on the phone: every word, in any order. */
export const matchesSearch = (fields, search) =>
  wordsOf(search).every(
    (word) => !word || fields.some((field) => field && plainLetters(field).includes(word)),
  );
