import { payInvoice } from '../lib/payments.js';
import { createPerson } from '../lib/people.js';
import { addDocument } from '../lib/samples.js';
import { createMarket } from './createMarket.js';
import { BRANDS, MARKETS } from './markets.js';

const CREATED_DAYS_AGO = { past: 60, makers: 20, night: 15, fair: 10, unplanned: 1 };

// Market, who, spot, how many days ago they applied, and what came of it.
const APPLICATIONS = [
  ['past', 'client', 'A2', 50, 'paid'],
  ['past', 'elodie', 'B1', 48, 'paid'],
  ['past', 'longName', 'C4', 45, 'withdrawn'],
  ['makers', 'elodie', 'A2', 14, 'paid'],
  ['makers', 'Maëva Técher', 'A5', 13, 'paid'],
  ['makers', 'Loïc Dijoux', 'B1', 11, 'paid'],
  ['makers', 'Anaïs Rivière', 'C4', 9, 'paid'],
  ['makers', 'Jérôme Lebon', 'D1', 5, 'accepted'],
  ['makers', 'samuel', 'D4', 4, 'accepted'],
  ['makers', 'yanis', 'A3', 3, 'pending'],
  ['makers', 'longName', 'C2', 2, 'pending'],
  ['makers', 'Sandrine Virama', 'B5', 1, 'pending'],
  ['makers', 'Fabrice Maillot', 'D5', 6, 'paid'],
  ['night', 'Loïc Dijoux', 'A1', 12, 'paid'],
  ['night', 'client', 'A4', 8, 'rejected'],
  ['night', 'longName', 'C1', 4, 'accepted'],
  ['fair', 'Maëva Técher', 'C5', 7, 'paid'],
  ['fair', 'Anaïs Rivière', 'M16', 6, 'paid'],
  ['fair', 'client', 'H9', 1, 'pending'],
];

const REASON =
  'Cette soirée est réservée aux métiers de bouche. Le Marché des créateurs vous attend !';

const PAPERS = {
  registration_extract: 'Extrait Kbis.pdf',
  liability_insurance: 'Attestation RC Pro.pdf',
};

const conclude = async ({ staff, exhibitor }, { id }, outcome) => {
  const args = { p_application_id: id };
  if (outcome === 'withdrawn') await exhibitor.rpc('withdraw_application', args);
  if (outcome === 'rejected') await staff.rpc('reject_application', { ...args, p_reason: REASON });
  if (outcome === 'accepted' || outcome === 'paid') {
    const { invoice } = await staff.rpc('accept_application', args);
    if (outcome === 'paid') await payInvoice(staff, invoice);
  }
};

export default ({ people, documents }) => {
  const { staff } = people;
  const exhibitors = { ...people };
  const spots = {};

  const markets = Object.entries(CREATED_DAYS_AGO).map(([market, daysAgo]) => ({
    daysAgo,
    run: async () => {
      spots[market] = (await createMarket(staff, MARKETS[market], daysAgo)).spots;
    },
  }));

  const applications = APPLICATIONS.map(([market, who, label, daysAgo, outcome]) => ({
    daysAgo,
    run: async () => {
      const [brand, category, description] = BRANDS[who];
      const email = `${brand.normalize('NFD').replace(/\W/g, '').toLowerCase()}@varangue.test`;
      exhibitors[who] ??= await createPerson({ email, full_name: who, language: 'fr' });
      const { registration_extract: extract, id_card: identity } = documents[who] ?? {};
      const attached = extract ? [extract, identity] : [];
      for (const type of MARKETS[market].requires ?? []) {
        if (attached.some((document) => document.type === type)) continue;
        attached.push(await addDocument(exhibitors[who], { type, name: PAPERS[type] }));
      }
      const application = await exhibitors[who].rpcOnce('submit_application', {
        p_spot_id: spots[market].find((spot) => spot.label === label).id,
        p_brand_name: brand,
        p_category: category,
        p_description: description,
        p_document_ids: attached.map(({ id }) => id),
      });
      await conclude({ staff, exhibitor: exhibitors[who] }, application, outcome);
    },
  }));

  return [...markets, ...applications];
};
