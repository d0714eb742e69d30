const bare = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .toLowerCase();

/** Whether two names differ only by case, accents, spaces or hyphens. */
export const isSameName = (a, b) => bare(a) === bare(b);
