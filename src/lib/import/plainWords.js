import { folded } from '../../utils/text';

/** The words and numbers of a text, in lower case and without accents. */
export const plainWords = (text) => folded(text).match(/[a-z]+|\d+/g) ?? [];
