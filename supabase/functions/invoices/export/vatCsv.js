import { hundredths, toCsv } from '../../_shared/csv.js';
import { sumOf } from './entries.js';

const COLUMNS = {
  Rubrique: (row) => row.heading,
  'Taux de TVA': (row) => hundredths(row.rate),
  'Total HT': (row) => hundredths(row.ttc - row.vat),
  TVA: (row) => hundredths(row.vat),
  'Total TTC': (row) => hundredths(row.ttc),
};

/** What was invoiced, what was received and the VAT that falls due, for each rate. */
export const vatCsv = ({ sales, movements }) => {
  const receipts = movements.map((share) => ({ ...share, ttc_cents: share.allocated_cents }));
  const sections = {
    Factures: sales.filter(({ type }) => type === 'invoice'),
    Avoirs: sales.filter(({ type }) => type === 'credit_note'),
    'Facturé, net des avoirs': sales,
    'Encaissé sur factures': receipts,
    'TVA exigible du mois': [
      ...sales.filter((sale) => sale.on_debits),
      ...receipts.filter((receipt) => !receipt.on_debits),
    ],
  };
  const rates = [...new Set([...sales, ...receipts].map((row) => row.vat_rate_bp))];
  const rowsAt = (rate) =>
    Object.entries(sections).map(([heading, all]) => {
      const rows = all.filter((row) => row.vat_rate_bp === rate);
      return { heading, rate, vat: sumOf(rows, 'vat_cents'), ttc: sumOf(rows, 'ttc_cents') };
    });

  return toCsv(COLUMNS, [
    ...rates.sort((a, b) => b - a).flatMap(rowsAt),
    {
      heading: 'Sommes à rembourser, moins les remboursements (sans TVA)',
      ttc: sumOf(movements, 'cash_cents') - sumOf(movements, 'allocated_cents'),
    },
    { heading: 'Total encaissé, net des remboursements', ttc: sumOf(movements, 'cash_cents') },
  ]);
};
