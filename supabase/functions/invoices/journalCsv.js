import Papa from 'npm:papaparse@5.7.2';

const TYPES = {
  invoice: 'Facture',
  credit_note: 'Avoir',
  payment: 'Paiement',
  refund: 'Remboursement',
};
const METHODS = { card: 'Carte', transfer: 'Virement', cheque: 'Chèque', cash: 'Espèces' };

// Without it, Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';
// Whatever a spreadsheet would run, except a negative amount.
const FORMULA = /^(?!-\d+,\d\d$)[=+\-@\t\r\n＝＋－＠]/;

const hundredths = (value) =>
  value === undefined ? '' : (value / 100).toFixed(2).replace('.', ',');

const frenchDay = (day) => day?.split('-').reverse().join('/');

const COLUMNS = {
  Date: (entry) => frenchDay(entry.day),
  Type: (entry) => TYPES[entry.type],
  Référence: (entry) => entry.number,
  Facture: (entry) => entry.invoice_number,
  Client: (entry) => entry.buyer_name,
  SIREN: (entry) => entry.siren,
  Libellé: (entry) => entry.label,
  'Total HT': (entry) => hundredths(entry.ht_cents),
  'Taux de TVA': (entry) => hundredths(entry.vat_rate_bp),
  TVA: (entry) => hundredths(entry.vat_cents),
  'Total TTC': (entry) => hundredths(entry.ttc_cents),
  Échéance: (entry) => frenchDay(entry.due_date),
  Encaissé: (entry) => hundredths(entry.cash_cents),
  Mode: (entry) => METHODS[entry.method],
};

/** The journal as French Excel opens it: semicolons, decimal commas and day-first dates. */
export const journalCsv = (entries) =>
  BYTE_ORDER_MARK +
  Papa.unparse(
    [
      Object.keys(COLUMNS),
      ...entries.map((entry) => Object.values(COLUMNS).map((cell) => cell(entry))),
    ],
    { delimiter: ';', escapeFormulae: FORMULA },
  );
