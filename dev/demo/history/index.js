import { dayFromToday, sql } from '../../lib/database.js';
import { beginContract, CONTRACTS, renewContracts } from './contracts.js';
import { PAST_MARKETS, sellMarket } from './markets.js';
import { createRegulars } from './regulars.js';
import { fillPastWeek } from './rooms.js';

const WEEKS = 52;
const START = 7 * WEEKS;
const SERVICES = [
  ['Petit-déjeuner créole', 850],
  ['Plateau-repas cari', 1400],
  ['Reliure de dossiers', 420],
];
// The weeks, counted back from today, whose service was never paid for.
const UNPAID_WEEKS = [9, 13, 21];

const sellService = (client, week) => {
  const [label, unitCents] = SERVICES[week % SERVICES.length];
  return sql(`select id from private.issue_invoice($1, 'other', $2, private.today() + 15)`, [
    client.id,
    JSON.stringify([{ label, unitCents, qty: 8 + ((week * 7) % 15) }]),
  ]);
};

const receiveTransfers = (clientIds, unpaidIds) =>
  sql(
    `select private.receive_payment(array_agg((id, balance_cents)::private.share order by position), 'transfer', null, private.now())
     from invoices where user_id = any ($1) and status = 'unpaid' and id <> all ($2) group by user_id`,
    [clientIds, unpaidIds],
  );

/** A year of trade, for the figures and the export. The API would take minutes, so it is in SQL. */
export default ({ people, rooms }) => {
  let regulars;
  const unpaidIds = [];
  const arrive = async () => {
    regulars = await createRegulars(await dayFromToday(0));
  };

  const closeWeek = async (week) => {
    const ids = regulars.map(({ id }) => id);
    // A few of them at a time, as each has their busy spells.
    const busy = regulars.filter((_, index) => (index + week) % 6 === 0);
    await fillPastWeek(rooms, busy, 7 * week);
    await renewContracts(ids);
    const [service] = await sellService(busy[week % busy.length], week);
    if (UNPAID_WEEKS.includes(week)) unpaidIds.push(service.id);
    await receiveTransfers(ids, unpaidIds);
  };

  const contractSteps = ([began, ended], index) => {
    const daysAgo = Math.min(began, START);
    let dossier;
    const begin = async () => {
      dossier = await beginContract(regulars[index], index, began - daysAgo);
    };
    const end = () =>
      people.staff.rpc('end_domiciliation', {
        p_file_id: dossier.id,
        p_reason: 'L’entreprise a pris ses propres locaux.',
      });
    return [{ daysAgo, run: begin }, ...(ended ? [{ daysAgo: ended, run: end }] : [])];
  };

  return [
    { daysAgo: START, run: arrive },
    ...CONTRACTS.flatMap(contractSteps),
    ...PAST_MARKETS.map(([daysAgo, title, sold]) => ({
      daysAgo,
      run: () => sellMarket(title, regulars.slice(0, sold)),
    })),
    ...Array.from({ length: WEEKS }, (_, week) => ({
      daysAgo: 7 * week,
      run: () => closeWeek(week),
    })),
  ];
};
