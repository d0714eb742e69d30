import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

import { AppError } from '../core/errors';

const SEPARATORS = [';', ',', '\t', '|'];
// Far more than 2,000 rows unpack to, and less than would exhaust a phone's memory.
const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;

// The workbook reader hands any large part to a Worker to inflate, and phones have none.
const inflated = (bytes) => {
  let unpacked = 0;
  const filter = ({ name, originalSize }) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpacked += originalSize;
    if (unpacked > MAX_UNPACKED_BYTES) throw new AppError('spreadsheet_too_large');
    return true;
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
};

// A spreadsheet shows 15 digits, behind which a computed price has binary noise.
const asText = (cell) => {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));
};

const sheetsOf = async (bytes) =>
  (await readWorkbook(inflated(bytes))).map(({ sheet, data }) => ({
    sheet,
    cells: data.map((row) => row.map(asText)),
  }));

const splitsOf = (bytes) => {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((delimiter) => {
    const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
    return { cells: data, brokenLine: errors.length > 0 && errors[0].row + 1 };
  });
};

/** The ways to see a file as rows of texts: a workbook's sheets, or a CSV under each separator. */
export const readGrids = async (name, bytes) =>
  /\.xls[xm]$/i.test(name) ? sheetsOf(bytes) : splitsOf(bytes);
