import fc from 'fast-check';

import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice, recordPayment } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { balances, exportedMonth } from '../support/books.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { owedRefund, voidInvoice } from '../support/invoices.js';

let client;
let staff;
beforeEach(async () => {
  await setUpCentre();
  await setClock('2027-03-10T06:00:00Z');
  [client, staff] = [await createPerson(), await createStaff()];
});

const inApril = () => setClock('2027-04-05T06:00:00Z');
const march = () => exportedMonth(staff, '2027-03');
const april = () => exportedMonth(staff, '2027-04');
const change = (changes) => staff.rpc('update_centre', { p_changes: changes });

const pay = (...args) => recordPayment(staff, ...args);

const linesOf = ({ entries }) =>
  entries.map((line) => [line.JournalCode, line.CompteNum, line.Debit, line.Credit].join(' '));

const vatOf = ({ vat }) => vat.map((row) => Object.values(row).join(';'));

describe('the journal', () => {
  const exported = async (month) =>
    (await staff.invoke('invoices', { action: 'export', month })).csv.split('\r\n');

  test('holds invoices, payments, credit notes and refunds as French Excel reads them', async () => {
    const buyer = await createPerson({ full_name: '=1+1' });
    const { id } = await owedRefund(buyer, (invoice) =>
      recordPayment(staff, invoice, 6510, {
        p_method: 'cheque',
        p_reference: '-2;"x"',
      }),
    );
    await staff.rpcOnce('record_refund', { p_refund_id: id, p_method: 'cash' });

    expect(await exported('2027-03')).toEqual([
      '\uFEFFDate;Type;Référence;Facture;Client;SIREN;Libellé;Total HT;Taux de TVA;TVA;Total TTC;Échéance;Encaissé;Mode;Activité',
      `10/03/2027;Facture;F-2027-00001;F-2027-00001;"'=1+1";;Service;60,00;8,50;5,10;65,10;09/04/2027;;;Autres`,
      `10/03/2027;Paiement;"'-2;""x""";F-2027-00001;"'=1+1";;Service;;;;;;65,10;Chèque;Autres`,
      `10/03/2027;Avoir;A-2027-00001;F-2027-00001;"'=1+1";;Mistake;-60,00;8,50;-5,10;-65,10;;;;Autres`,
      `10/03/2027;Remboursement;;F-2027-00001;"'=1+1";;Service;;;;;;-65,10;Espèces;Autres`,
    ]);
  });

  test('ends at midnight on Réunion', async () => {
    await setClock('2027-03-31T19:59:59Z');
    const invoice = await issueInvoice(client);
    await setClock('2027-03-31T20:00:00Z');
    await payInvoice(staff, invoice);

    const entries = async (month) =>
      (await exported(month)).slice(1).map((row) => row.split(';', 2));
    expect(await entries('2027-02')).toEqual([]);
    expect(await entries('2027-03')).toEqual([['31/03/2027', 'Facture']]);
    expect(await entries('2027-04')).toEqual([['01/04/2027', 'Paiement']]);
    await expect(exported('2027-13')).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

test('a sale and its receipt go to the accounts of the settings, in the FEC’s columns', async () => {
  await change({ account_room: '70610001' });
  await pay([(await bookRoom(client)).invoice], 6510, {
    p_method: 'cheque',
    p_reference: '0012345',
  });
  const books = await march();

  expect(linesOf(books)).toEqual([
    'VE 411000 65,10 0,00',
    'VE 70610001 0,00 60,00',
    'VE 445740 0,00 5,10',
    'BQ 511200 65,10 0,00',
    'BQ 411000 0,00 65,10',
    'BQ 445740 5,10 0,00',
    'BQ 445710 0,00 5,10',
  ]);
  expect(Object.entries(books.entries[0])).toEqual(
    Object.entries({
      JournalCode: 'VE',
      JournalLib: 'Ventes',
      EcritureNum: '20270300001',
      EcritureDate: '20270310',
      CompteNum: '411000',
      CompteLib: 'Clients',
      CompAuxNum: expect.stringMatching(/^C[0-9A-F]{11}$/),
      CompAuxLib: 'Camille Hoarau',
      PieceRef: 'F-2027-00001',
      PieceDate: '20270310',
      EcritureLib: 'Facture F-2027-00001 Camille Hoarau',
      Debit: '65,10',
      Credit: '0,00',
      EcritureLet: '',
      DateLet: '',
      ValidDate: '20270310',
      Montantdevise: '',
      Idevise: '',
    }),
  );
  expect(books.journal[1]).toMatchObject({ Référence: '="0012345"', Activité: 'Salles' });
  expect(books.entries[3].PieceRef).toBe('0012345');
});

test('one transfer for two invoices is one bank line, and VAT falls due share by share', async () => {
  const invoices = [await issueInvoice(client), await issueInvoice(client)];
  await pay(invoices, 10000);
  await inApril();
  await pay([invoices[1]], 4000);

  const [first, second] = [await march(), await april()];
  expect(linesOf(first).filter((line) => line.includes('512000'))).toEqual([
    'BQ 512000 100,00 0,00',
  ]);
  expect(vatOf(first)).toEqual([
    'Factures;8,50;120,00;10,20;130,20',
    'Avoirs;8,50;0,00;0,00;0,00',
    'Facturé, net des avoirs;8,50;120,00;10,20;130,20',
    'Encaissé sur factures;8,50;92,17;7,83;100,00',
    'TVA exigible du mois;8,50;92,17;7,83;100,00',
    'Sommes à rembourser, moins les remboursements (sans TVA);;;;0,00',
    'Total encaissé, net des remboursements;;;;100,00',
  ]);
  expect(balances(second.entries)).toEqual({
    512000: 4000,
    411000: -4000,
    445740: 237,
    445710: -237,
  });
  expect(vatOf(second).at(-2)).toMatch(/;9,80$/);
});

test('whatever the instalments, their VAT adds up to the invoice’s and is never negative', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.nat(3000),
      fc.nat(),
      async (ht, rate, part) => {
        const vat = Math.floor((ht * rate + 5000) / 10000);
        const paid = part % (ht + vat);
        const { some, all } = await one(
          'select private.vat_within($1, $2, $3) as some, private.vat_within($3, $2, $3) as all',
          [paid, vat, ht + vat],
        );
        expect(all).toBe(vat);
        expect(Math.abs(some - (vat * paid) / (ht + vat))).toBeLessThanOrEqual(0.5);
      },
    ),
    { seed: 974, numRuns: 200 },
  ));

test('on debits VAT is due with the invoice, which keeps the basis that it was issued under', async () => {
  const onReceipts = await issueInvoice(client);
  await change({ vat_basis: 'debits' });
  const onDebits = await issueInvoice(client, {
    lines: [{ label: 'Jour', qty: 1, unitCents: 10000 }],
  });
  await inApril();
  await pay([onReceipts, onDebits], 17360);

  expect(balances((await march()).entries)).toMatchObject({ 445740: -510, 445710: -850 });
  expect(vatOf(await march())).toContain('TVA exigible du mois;8,50;100,00;8,50;108,50');
  expect(vatOf(await april())).toContain('TVA exigible du mois;8,50;60,00;5,10;65,10');
});

test('money carried to a replacement is no cash, and its refund clears the client’s account', async () => {
  const invoice = await issueInvoice(client, {
    lines: [{ label: 'Jour', qty: 1, unitCents: 10000 }],
  });
  await pay([invoice], 10850, { p_method: 'cash' });
  const before = await march();
  await inApril();
  await sql(`select private.replace_invoice($1, $2, private.today(), private.today(), 'Moved')`, [
    invoice.id,
    JSON.stringify([{ label: 'Matin', qty: 1, unitCents: 6000 }]),
  ]);
  expect(balances((await april()).entries)).toEqual({ 411000: -4340, 706800: 4000, 445710: 340 });

  const { id } = await one('select id from refunds');
  await staff.rpcOnce('record_refund', { p_refund_id: id, p_method: 'cheque' });
  const after = await april();
  expect(balances(after.entries, 'EcritureNum')).toEqual({});
  expect(balances([...before.entries, ...after.entries])).toEqual({
    530000: 10850,
    512000: -4340,
    706800: -6000,
    445710: -510,
  });
  expect(after.pdfs).toEqual([
    { number: 'F-2027-00002', invoiceId: expect.any(String), creditNote: false },
    { number: 'A-2027-00001', invoiceId: invoice.id, creditNote: true },
  ]);
  expect(await march()).toEqual(before);
});

test('a bounced cheque is undone in the month that it bounces', async () => {
  const { payment } = await pay([await issueInvoice(client)], 6510, { p_method: 'cheque' });
  await inApril();
  await staff.rpc('reverse_payment', { p_payment_id: payment.id, p_reason: 'Sans provision' });
  expect(balances((await april()).entries)).toEqual({
    511200: -6510,
    411000: 6510,
    445740: -510,
    445710: 510,
  });
});

test('a month reads the same once its client has gone', async () => {
  await pay([await issueInvoice(client)], 6510);
  const before = await march();
  await sql('delete from auth.users where id = $1', [client.id]);
  expect(await one('select user_id from invoices')).toEqual({ user_id: null });
  expect(await march()).toEqual(before);
});

test('a name can neither break a column nor become a formula', async () => {
  const name = '=Côté\t"Jardin"|陈;☕';
  await issueInvoice(await createPerson({ full_name: name }));
  const { journal, entries } = await march();
  expect(journal[0].Client).toBe(`'${name}`);
  expect(entries[0]).toMatchObject({ CompAuxLib: 'Cote Jardin Chen', Debit: '65,10' });
});

test('an export is remembered, and a payment dated into its month marks it as changed', async () => {
  const makeZip = async () => {
    const { lineCount } = await staff.invoke('invoices', { action: 'export', month: '2027-03' });
    await staff.rpc('mark_month_exported', { p_month: '2027-03-01', p_line_count: lineCount });
  };
  const summary = () => staff.rpc('month_summary', { p_month: '2027-03-01' });
  const invoice = await issueInvoice(client);
  await voidInvoice(await issueInvoice(client));
  await inApril();
  expect(await summary()).toMatchObject({
    invoices: 2,
    credit_notes: 1,
    ht_cents: 6000,
    exported_at: null,
  });
  expect(await staff.rpc('exported_months')).toEqual({});

  await makeZip();
  await pay([invoice], 1000);
  expect(Object.keys(await staff.rpc('exported_months'))).toEqual(['2027-03']);
  expect(await summary()).toMatchObject({ has_changed: false });
  await pay([invoice], 2000, { p_day: '2027-03-31' });
  expect(await summary()).toMatchObject({ has_changed: true, cash_cents: 2000 });
  await makeZip();
  expect(await summary()).toMatchObject({ has_changed: false });
});

test('a month is exported whole up to 8,000 lines, and refused past that', async () => {
  const { id } = await issueInvoice(client);
  const copied = `user_id, kind, lines, total_ht_cents, vat_rate_bp, vat_cents, total_ttc_cents,
    issued_on, service_date, due_date, seller, buyer`;
  await sql(
    `insert into invoices (number, ${copied})
     select 'X-' || n, ${copied} from invoices, generate_series(2, 8000) n where id = $1`,
    [id],
  );
  const { journal, entries, pdfs } = await march();
  expect([journal.length, entries.length, pdfs.length]).toEqual([8000, 24_000, 8000]);
  await issueInvoice(client);
  await expect(march()).rejects.toMatchObject({ code: 'month_too_large' });
});
