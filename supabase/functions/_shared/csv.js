import Papa from 'npm:papaparse@5.7.2';

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';
// Codes that a spreadsheet would spoil as numbers: 0012345, +262 692…, a SIRET, 12E4.
const CODE = String.raw`(?:[0+][\d ]*\d|\d{12,}|\d+[Ee]\d+)`;
const WHOLE_CODE = new RegExp(`^${CODE}$`);
// Whatever a spreadsheet would run, except a negative amount and a quoted code.
const FORMULA = new RegExp(String.raw`^(?!-\d+,\d\d$|="${CODE}"$)[=+\-@\t\r\n＝＋－＠]`);

// ="0012345" is the one spelling that Excel opens as text without showing a mark.
const keptWhole = (cell) => (typeof cell === 'string' ? cell.replace(WHOLE_CODE, '="$&"') : cell);

/** Cents or basis points as a number with a decimal comma. */
export const hundredths = (value) =>
  Number.isFinite(value) ? (value / 100).toFixed(2).replace('.', ',') : '';

export const frenchDay = (day) => day?.split('-').reverse().join('/');

/** Rows as French Excel opens them. `columns` maps each heading to the `cell(row)` that fills it. */
export const toCsv = (columns, rows) => {
  const cells = Object.values(columns);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      [Object.keys(columns), ...rows.map((row) => cells.map((cell) => keptWhole(cell(row))))],
      { delimiter: ';', escapeFormulae: FORMULA },
    )
  );
};
