/**
 * `key` holds the subject, opening and closing. `parts` can add `items`, a `quote`, a `note` before
 * the closing, the `link` of its screen, an invoice's `pdf` and other `attachments`.
 */
export const letter = (t, key, values, { note, ...parts } = {}) => ({
  subject: t(`${key}.subject`, values),
  opening: t(`${key}.opening`, values),
  closing: [note, t(`${key}.closing`, values)],
  ...parts,
});
