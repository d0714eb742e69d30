import { readFileSync } from 'node:fs';

import { connections, one } from '../../dev/lib/database.js';
import { signIn } from '../../dev/lib/people.js';
import { balances, exportedMonth } from '../support/books.js';
import { embeddedXml } from '../support/facturX.js';
import { pdfPages } from '../support/pdf.js';
import { download } from '../support/storage.js';
import { releasedFile, storedRows } from './support/release.js';

const MONTHS = ['2026-10', '2026-11', '2026-12'];
const TERMS = 'early_payment_terms, late_penalty_terms, recovery_fee_terms, payment_terms';

let staff;
beforeEach(async () => {
  staff = await signIn('staff@example.test');
});

test.each(MONTHS)(
  '%s has the entries that 1.0.0 exported, each with its activity',
  async (month) => {
    const { csv } = await staff.invoke('invoices', { action: 'export', month });
    const asShown = csv.replace(/"=""(\d+)"""/g, '$1');
    expect(asShown.replace(/;(Activité|Salles|Stands|Domiciliation|Autres)$/gm, '')).toBe(
      releasedFile(`export-${month}.csv`),
    );
  },
);

test('their entries balance, and the clients’ account is what is owed less what is owed back', async () => {
  const months = await Promise.all(MONTHS.map((month) => exportedMonth(staff, month)));
  const entries = months.flatMap((month) => month.entries);
  const { cents } = await one(`
    select sum(balance_cents) - (select sum(amount_cents) from refunds where refunded_at is null) as cents from invoices`);
  expect(balances(entries, 'EcritureNum')).toEqual({});
  expect(balances(entries)[411000]).toBe(cents);
});

test('an invoice issued by 1.0.0 is a plain PDF with its own terms', async () => {
  const { id, seller } = storedRows('public.invoices').find((invoice) => !invoice.pdf_key);
  const { key } = await staff.invoke('invoices', { action: 'pdf', invoiceId: id });
  const bytes = await download(staff, key);
  expect(await embeddedXml(bytes)).toBeUndefined();
  expect(pdfPages(bytes)[0]).toContain(seller.payment_terms);
});

test('the payment terms become the three mentions, word for word', async () => {
  const [early, late, fee, other] = Object.values(await one(`select ${TERMS} from centre`));
  expect(`${early} ${late} ${fee}`).toBe(storedRows('public.centre')[0].payment_terms);
  expect(other).toBeNull();
});

const BOTH = 'Tout retard entraîne une pénalité et 40 € de frais de recouvrement (art. L441-10).';

test.each([
  ['À réception.', [null, null, null, 'À réception.']],
  [
    `Payable à 30 jours. ${BOTH}\nEscompte : néant`,
    ['Escompte : néant', BOTH, BOTH, 'Payable à 30 jours.'],
  ],
])('terms that a centre wrote itself lose no sentence: %s', async (text, expected) => {
  const step = readFileSync('supabase/migrations/20270109000900_payment_mentions.sql', 'utf8');
  const connection = await connections().connect();
  try {
    await connection.query(
      'create temporary table centre as select 1 as id, $1::text as payment_terms',
      [text],
    );
    await connection.query(step.replaceAll('public.centre', 'pg_temp.centre'));
    const { rows } = await connection.query(`select ${TERMS} from pg_temp.centre`);
    expect(Object.values(rows[0])).toEqual(expected);
  } finally {
    connection.release(true);
  }
});
