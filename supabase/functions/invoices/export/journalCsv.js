import { frenchDay, hundredths, toCsv } from '../../_shared/csv.js';
import { ACTIVITIES, METHODS, TYPES } from './words.js';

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
  Activité: (entry) => ACTIVITIES[entry.activity],
};

export const journalCsv = (entries) => toCsv(COLUMNS, entries);
