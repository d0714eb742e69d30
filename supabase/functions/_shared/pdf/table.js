import { CONTENT_WIDTH } from './look.js';

const INSET = 12;
const GAP = 8;
// A head is never left alone at the foot of a page.
const OPENING_HEIGHT = 80;

const place = (columns) => {
  const shares = columns.reduce((sum, { share }) => sum + share, 0);
  const unit = (CONTENT_WIDTH - 2 * INSET - GAP * (columns.length - 1)) / shares;
  let next = INSET;
  return columns.map((column) => {
    const [x, width] = [next, column.share * unit];
    next += width + GAP;
    return { ...column, x, width };
  });
};

/**
 * A table that repeats its head on every page. A column is `{ heading, share, align, cell }`:
 * `share` is its part of the width, and `cell(row)` gives a text or several `[words, style]` pairs.
 */
export const writeTable = (writer, columns, rows, { style = 'body', padding = 7, empty } = {}) => {
  const placed = place(columns);
  const writeRow = (textsOf, background) =>
    writer.row(
      placed.map((column) => ({ ...column, texts: textsOf(column) })),
      { padding, background },
    );

  writer.makeRoom(OPENING_HEIGHT);
  writer.writeHead = () =>
    writeRow(({ heading }) => [[heading.toUpperCase(), 'label']], { color: 'tint' });
  writer.writeHead();
  for (const row of rows) {
    writeRow(({ cell }) => {
      const content = cell(row);
      return Array.isArray(content) ? content : [[content, style]];
    });
    writer.rule();
  }
  if (rows.length === 0) writer.row([{ align: 'center', texts: [[empty, 'muted']] }], { padding });
  writer.writeHead = null;
  writer.y += INSET;
};
