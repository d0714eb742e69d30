import { hundredths, toCsv } from '../_shared/csv.js';

const COLUMNS = {
  Stand: (entry) => entry.label,
  Marque: (entry) => entry.brand_name,
  Catégorie: (entry) => entry.category,
  Contact: (entry) => entry.full_name,
  Téléphone: (entry) => entry.phone,
  'E-mail': (entry) => entry.email,
  Candidature: (entry) => (entry.status === 'accepted' ? 'Acceptée' : 'En attente'),
  Facture: (entry) => entry.invoice_number,
  'Total TTC': (entry) => hundredths(entry.total_ttc_cents),
  'Reste à payer': (entry) => hundredths(entry.balance_cents),
  Arrivé: (entry) => (entry.has_arrived ? 'Oui' : 'Non'),
};

export const rosterCsv = ({ items }) => toCsv(COLUMNS, items);
