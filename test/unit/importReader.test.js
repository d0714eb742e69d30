import fc from 'fast-check';
import moment from 'moment';
import writeWorkbook from 'write-excel-file/universal';

import i18n from '../../src/i18n';
import { FIELDS, matchColumns } from '../../src/lib/import/fields';
import { readDay } from '../../src/lib/import/readDay';
import { dateOrderOf, readRows } from '../../src/lib/import/readRows';
import { readTables } from '../../src/lib/import/readTables';
import { CENTRE_LIST, csvOf } from '../support/spreadsheets';

const bytesOf = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));

const read = async (bytes, name = 'clients.csv') => {
  const [table] = await readTables(name, bytes);
  return readRows(table, table.fields, dateOrderOf(table, table.fields));
};
const goodRows = async (...file) =>
  (await read(...file)).filter(({ faults }) => faults.length === 0).map(({ row }) => row);
const workbookOf = async (sheets) =>
  new Uint8Array(await writeWorkbook(sheets, { worker: false }).toArrayBuffer());

const [, , HEADINGS, ...LINES] = CENTRE_LIST;

test('a list saved by French Excel is read as it is meant', async () => {
  const entries = await read(bytesOf(csvOf(CENTRE_LIST)));
  expect(entries.map(({ line }) => line)).toEqual([4, 5, 7, 8, 9]);
  expect(entries[1].row).toEqual({
    company_name: 'Cœur Créole',
    legal_form: 'SAS',
    registration_no: '92222222900010',
    full_name: 'Loïc Técher',
    email: 'loic@example.test',
    phone: '+262692405060',
    plan: 'yearly',
    price_cents: 123450,
    activated_on: '2025-02-03',
    next_renewal: '2027-02-03',
  });
  expect(entries[2].row).toMatchObject({
    company_name: 'Payet; Fils & Cie',
    activated_on: '2026-06-15',
  });
  expect(entries.flatMap(({ faults }) => faults)).toEqual([
    { field: 'registration_no', text: '9,55556E+13', cause: i18n.t('import.faults.rounded') },
  ]);
});

test.each([
  ['commas', csvOf(CENTRE_LIST, ',')],
  ['tabs', csvOf(CENTRE_LIST, '\t')],
  ['a space after each separator', csvOf(CENTRE_LIST, '; ')],
  ['mixed line ends', csvOf(CENTRE_LIST).replace('\r\n', '\r').replace('2027\r\n', '2027\n')],
  ['a title with commas', csvOf([['Clients, contrats, tarifs'], ['sep=;'], HEADINGS, ...LINES])],
  ['columns in another order', csvOf([HEADINGS, ...LINES].map((cells) => cells.toReversed()))],
  ['accents as separate marks', csvOf(CENTRE_LIST).normalize('NFD')],
])('the same list with %s gives the same rows', async (_case, text) => {
  expect(await goodRows(bytesOf(text))).toEqual(await goodRows(bytesOf(csvOf(CENTRE_LIST))));
});

test('a workbook of 2,000 rows is read with no Worker, from the sheet that holds them', async () => {
  const day = (text) => ({ value: new Date(text), format: 'dd/mm/yyyy' });
  const line = [
    'Cœur Créole',
    'SAS',
    92222222900010,
    'Loïc',
    null,
    692405060,
    'Annuel',
    39.9 * 3,
    day('2025-02-03'),
    day('2027-02-03'),
  ];
  const rows = await goodRows(
    await workbookOf([
      { sheet: 'Notes', data: [['À jour'], ['Nadia']] },
      { sheet: 'Liste', data: [HEADINGS, ...Array(2000).fill(line)] },
    ]),
    'Clients.XLSX',
  );
  expect(globalThis.Worker).toBeUndefined();
  expect(rows).toHaveLength(2000);
  expect(rows[1999]).toMatchObject({
    registration_no: '92222222900010',
    phone: '+262692405060',
    price_cents: 11970,
    next_renewal: '2027-02-03',
  });
});

test.each([
  ['spreadsheet_unreadable', 'a.csv', bytesOf('Nom\nAnaïs Rivière', 'latin1')],
  ['spreadsheet_unreadable', 'a.txt', bytesOf('\uFEFFNom\nAnaïs', 'utf16le')],
  ['spreadsheet_unreadable', 'a.xlsx', bytesOf('Nom\nAnaïs')],
  ['spreadsheet_quote', 'a.csv', bytesOf('Nom;E-mail\n"Anaïs;a@example.test\nZoé;')],
  ['spreadsheet_empty', 'a.csv', bytesOf(csvOf([HEADINGS]))],
  ['spreadsheet_empty', 'a.csv', bytesOf('')],
])('%s: a file that cannot be read is refused whole (%#)', (code, name, bytes) =>
  expect(readTables(name, bytes)).rejects.toMatchObject({ code }),
);

test('names and addresses split over columns are joined, and doubtful rows are at fault', async () => {
  const entries = await read(
    bytesOf(
      'Nom,Prénom,Adresse,CP,Ville,Date de sortie\n' +
        'Rivière,Anaïs,8 rue Sainte-Anne,97400,Saint-Denis,\n' +
        'RiviÃ¨re,Zoé,,,,\nBoyer,Jérôme,,,,31/12/2025\nLebon,Maëva,8,rue Pasteur,,,Le Port',
    ),
  );
  expect(entries[0].row).toEqual({
    full_name: 'Anaïs Rivière',
    billing_address: '8 rue Sainte-Anne\n97400 Saint-Denis',
  });
  expect(entries.flatMap(({ faults }) => faults.map(({ cause }) => cause))).toEqual(
    ['garbled', 'ended', 'shifted'].map((fault) => i18n.t(`import.faults.${fault}`)),
  );
});

test.each([
  ['dayFirst', '03/02/2027', '31/10/2024'],
  ['monthFirst', '3/2/2027', '10/31/2024'],
  [null, '03/02/2027', '01/10/2024'],
  [null, '31/01/2027', '10/31/2024'],
])('dates are taken as %s in a file that has %s and %s', async (order, ...dates) => {
  const [table] = await readTables('a.csv', bytesOf(csvOf([['Échéance', 'Début'], dates])));
  expect(dateOrderOf(table, table.fields)).toBe(order);
});

test('any day reads back from each way of writing it', () => {
  const formats =
    'DD/MM/YYYY|D-M-YY|DD.MM.YYYY HH:mm|YYYY/MM/DD|D MMM YYYY|DD-MMM-YY|dddd Do MMMM YYYY|ddd, MMM D, YYYY';
  fc.assert(
    fc.property(
      fc.nat(15_000),
      fc.constantFrom(...formats.split('|')),
      fc.constantFrom('fr', 'en'),
      (days, format, language) => {
        const day = moment.utc('2000-01-01').add(days, 'days').locale(language);
        expect(readDay(day.format(format), 'dayFirst')).toBe(day.format('YYYY-MM-DD'));
      },
    ),
    { seed: 974, numRuns: 1000 },
  );
  expect(['46421', '2027-02-02T20:00:00Z'].map((text) => readDay(text))).toEqual([
    '2027-02-03',
    '2027-02-03',
  ]);
  expect(['30/02/2027', '02/2027', 'bientôt'].map((text) => readDay(text))).toEqual([
    null,
    null,
    null,
  ]);
});

test('the template’s headings are known in both languages, and a price with VAT is not', () => {
  for (const lng of ['fr', 'en']) {
    expect(matchColumns(FIELDS.map((field) => i18n.t(`import.fields.${field}`, { lng })))).toEqual(
      FIELDS,
    );
  }
  expect(matchColumns(['Tarif TTC', 'Price incl. VAT', 'Nom', 'Gérant'])).toEqual([
    null,
    null,
    null,
    'full_name',
  ]);
});

test('a blank price and a date from another program are not guessed', async () => {
  const text = csvOf(CENTRE_LIST).replace('35,00 €', '').replace('2026-03-01', '3/1/2026');
  const entries = await read(bytesOf(text));
  expect(
    entries.flatMap(({ line, faults }) => faults.map(({ field }) => `${line} ${field}`)),
  ).toEqual(['4 price_cents', '8 activated_on', '9 registration_no']);
});
