// What takes no ink, such as the direction marks that a phone copies around a number.
// `private.without_invisibles` has the same set.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

export const withoutInvisibles = (text) => text.replace(INVISIBLE, '');

/** Trimmed, and empty when nothing of it shows. Other marks stay: emoji and some scripts need them. */
export const trimmed = (text) => (withoutInvisibles(text).trim() ? text.trim() : '');

/** In lower case and without accents. */
export const folded = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
