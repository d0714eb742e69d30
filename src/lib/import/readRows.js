import i18n from '../../i18n';
import { cellReaders } from './cellReaders';
import { orderOf } from './readDay';

const DATES = ['activated_on', 'next_renewal'];

// ="0123" is how an export keeps a code from being taken for a number.
const tidy = (cell = '') =>
  cell
    .normalize('NFC')
    .replace(/[\s\u0000-\u001F]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1');

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const textsOf = (cells, fields) => {
  const texts = Object.fromEntries(fields.map((field, column) => [field, tidy(cells[column])]));
  const { first_name: first, full_name: name } = texts;
  return {
    ...texts,
    full_name: name?.split(' ').includes(first) ? name : joined([first, name], ' '),
    billing_address: joined(
      [texts.billing_address, joined([texts.postcode, texts.town], ' ')],
      '\n',
    ),
    price_cents: texts.price_cents?.replace(/ ?HT$/i, ''),
  };
};

const entryOf = ({ line, cells }, fields, readers) => {
  const texts = textsOf(cells, fields);
  const row = {};
  const faults = [];
  if (cells.slice(fields.length).some((cell) => tidy(cell)))
    faults.push({ cause: i18n.t('import.faults.shifted') });
  for (const [field, read] of readers) {
    const text = texts[field] ?? '';
    try {
      const value = read(text);
      if (text) row[field] = value;
    } catch (error) {
      faults.push({ field, text, cause: error.message });
    }
  }
  // Where the others have a price, a blank is an oversight or a broken formula.
  if (row.plan && texts.price_cents === '')
    faults.push({ field: 'price_cents', cause: i18n.t('import.faults.text_required') });
  return { line, name: texts.full_name, company: texts.company_name, row, faults };
};

const datesOf = (table, fields) =>
  table.rows.flatMap(({ cells }) => DATES.map((field) => tidy(cells[fields.indexOf(field)])));

/** Whether a table's dates put the day or the month first, or null when staff have to say. */
export const dateOrderOf = (table, fields) => orderOf(datesOf(table, fields));

/**
 * A table's rows as `{ line, name, company, row, faults }`. `row` is what `import_clients` takes,
 * and a fault is `{ field, text, cause }`.
 */
export const readRows = (table, fields, dateOrder) => {
  const readers = cellReaders(dateOrder, datesOf(table, fields));
  return table.rows
    .filter(({ cells }) => cells.some((cell, column) => fields[column] && tidy(cell)))
    .map((row) => entryOf(row, fields, readers));
};
