import { TYPES } from './words.js';

/** Debits are positive and credits negative. `of` is the sale or the movement behind the line. */
const line = (account, cents, of) => ({
  account,
  cents,
  label: [TYPES[of.type], of.invoice_number, of.buyer_name].filter(Boolean).join(' '),
  client: account === 'clients' ? of.client_account : undefined,
});

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

const saleEntry = (sale) => ({
  journal: 'VE',
  day: sale.day,
  reference: sale.number,
  lines: [
    line('clients', sale.ttc_cents, sale),
    line(sale.activity, -sale.ht_cents, sale),
    line(sale.on_debits ? 'vat_collected' : 'vat_pending', -sale.vat_cents, sale),
  ],
});

const journalOf = (method, cash) => {
  if (cash === 0) return 'OD';
  return method === 'cash' ? 'CA' : 'BQ';
};

// On receipts, VAT falls due with each share that settles an invoice, and goes back with it.
const vatLines = (share) =>
  share.on_debits
    ? []
    : [line('vat_pending', share.vat_cents, share), line('vat_collected', -share.vat_cents, share)];

// The money is on one line, as on the bank's statement, however many invoices share it.
const moneyEntry = (shares) => {
  const [first] = shares;
  const { type, method, day, reference } = first;
  const cash = sumOf(shares, 'cash_cents');
  // A cheque that the centre writes leaves its bank, not the cheques that it holds.
  const account = type === 'refund' && method === 'cheque' ? 'transfer' : method;
  return {
    journal: journalOf(method, cash),
    day,
    reference: reference ?? first.invoice_number,
    lines: [
      line(account, cash, shares.length > 1 ? { ...first, invoice_number: null } : first),
      ...shares.map((share) => line('clients', -share.cash_cents, share)),
      ...shares.flatMap(vatLines),
    ],
  };
};

/** A month's balanced entries by date, each `{ journal, day, reference, lines }`. */
export const entriesOf = ({ sales, movements }) =>
  [
    ...sales.map(saleEntry),
    ...Map.groupBy(movements, ({ type, id, day }) => `${type} ${id} ${day}`)
      .values()
      .map(moneyEntry),
  ]
    .map((entry) => ({ ...entry, lines: entry.lines.filter(({ cents }) => cents !== 0) }))
    .filter(({ lines }) => lines.length > 0)
    .sort((a, b) => (a.day > b.day) - (a.day < b.day));
