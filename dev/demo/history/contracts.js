import { dayFromToday, insert, one, sql } from '../../lib/database.js';

// How many days ago each contract began, and how many ago it ended.
export const CONTRACTS = [
  [900],
  [760, 215],
  [640],
  [540],
  [450, 95],
  [400],
  [320],
  [262],
  [255, 130],
  [190],
  [135],
  [122],
  [118],
  [85],
  [50],
];

const MONTH_DAYS = 28;

/** Enters a running contract whose first day is `daysIn` before the server's today. */
export const beginContract = async (client, index, daysIn) => {
  const { siren } = await one(
    `select $1 || key as siren from generate_series(0, 9) key where private.has_luhn_key($1 || key)`,
    [String(83_100_000 + 7919 * index)],
  );
  const nextRenewal = await dayFromToday(daysIn % MONTH_DAYS);
  await sql(`select private.grant_role($1, 'domiciled')`, [client.id]);
  return insert('domiciliation_files', {
    user_id: client.id,
    legal_name: client.company_name,
    legal_form: index % 3 ? 'SAS' : 'SARL',
    registration_no: siren,
    manager_name: client.full_name,
    status: 'active',
    price_cents: 3900,
    entered_at: await dayFromToday(0),
    activated_on: await dayFromToday(-daysIn),
    renews_from: nextRenewal,
    next_renewal: nextRenewal,
  });
};

export const renewContracts = (clientIds) =>
  sql(
    `select advance_domiciliation(id) from domiciliation_files
     where user_id = any ($1) and next_renewal <= private.today()`,
    [clientIds],
  );
