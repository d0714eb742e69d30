import { AppError } from '../core/errors';
import { matchColumns } from './fields';
import { readGrids } from './readGrids';

// A title and export details can stand above the headings.
const ROWS_SEARCHED = 30;

const filled = (cells) => cells.filter((cell) => cell?.trim()).length;

// Known headings decide. Where there is none, the fullest row does.
const byLikeness = (a, b) =>
  filled(b.fields) - filled(a.fields) || filled(b.headings) - filled(a.headings);

const tableOf = ({ cells, ...grid }) => {
  const rows = cells
    .map((row, index) => ({ line: index + 1, cells: row }))
    .filter((row) => filled(row.cells) > 0);
  const [head] = rows
    .slice(0, ROWS_SEARCHED)
    .map((row) => ({ line: row.line, headings: row.cells, fields: matchColumns(row.cells) }))
    .sort((a, b) => byLikeness(a, b) || a.line - b.line);
  return head ? { ...grid, ...head, rows: rows.filter((row) => row.line > head.line) } : [];
};

/**
 * The tables of a spreadsheet, the likeliest first. Each is `{ sheet, line, headings, fields, rows }`,
 * where `line` is that of the headings, and a row is `{ line, cells }`.
 */
export const readTables = async (name, bytes) => {
  const grids = await readGrids(name, bytes).catch((error) => {
    throw error instanceof AppError ? error : new AppError('spreadsheet_unreadable');
  });
  const tables = grids
    .flatMap(tableOf)
    .map((table, place) => ({ ...table, place }))
    .sort((a, b) => byLikeness(a, b) || a.place - b.place)
    // A CSV has one right separator.
    .filter((table, index) => (index === 0 || table.sheet) && table.rows.length > 0);

  if (tables.length === 0) throw new AppError('spreadsheet_empty');
  if (tables[0].brokenLine) throw new AppError('spreadsheet_quote', { line: tables[0].brokenLine });
  return tables;
};
