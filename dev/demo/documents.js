import { dayFromToday } from '../lib/database.js';
import { addDocument } from '../lib/samples.js';

const DAYS_AGO = 80;

// Who, type, name, and days from today to its expiry.
const DOCUMENTS = [
  ['client', 'liability_insurance', 'Assurance responsabilité civile.pdf', -6],
  ['client', 'proof_of_address', 'Facture d’électricité.pdf', 12],
  [
    'longName',
    'other',
    'Attestation de conformité sanitaire de l’atelier de transformation des épices et vanilles.pdf',
    20,
  ],
  ...['client', 'longName', 'yanis', 'elodie', 'samuel'].flatMap((who) => [
    [who, 'id_card', 'Carte d’identité.pdf', 1400],
    [who, 'registration_extract', 'Extrait Kbis.pdf'],
  ]),
];

/** Leaves them in `demo.documents[who][type]` for later steps. */
export default (demo) =>
  DOCUMENTS.map(([who, type, name, expiresIn]) => ({
    daysAgo: DAYS_AGO,
    run: async () => {
      const expiresOn = expiresIn && (await dayFromToday(expiresIn + DAYS_AGO));
      const added = await addDocument(demo.people[who], { type, name, expiresOn });
      demo.documents[who] = { ...demo.documents[who], [type]: added };
    },
  }));
