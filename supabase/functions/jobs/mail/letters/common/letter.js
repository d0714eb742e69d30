/** `key` holds the subject, opening and closing. `parts` adds items, a quote or an earlier closing line. */
export const letter = (t, key, values, { note, ...parts } = {}) => ({
  subject: t(`${key}.subject`, values),
  opening: t(`${key}.opening`, values),
  closing: [note, t(`${key}.closing`, values)],
  ...parts,
});
