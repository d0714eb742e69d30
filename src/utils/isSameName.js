import { folded } from './text';

const bare = (text) => folded(text).replace(/[\s-]/g, '');

/** Whether two names differ only by case, accents, spaces or hyphens. */
export const isSameName = (a, b) => bare(a) === bare(b);
