import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { issueInvoice } from '../support/fixtures.js';
import { invisibleWords, pdfPages } from '../support/pdf.js';
import { download } from '../support/storage.js';

const pagesOf = async (person, invoice, options) => {
  const { key } = await person.invoke('invoices', {
    action: 'pdf',
    invoiceId: invoice.id,
    ...options,
  });
  return pdfPages(await download(person, key));
};

beforeEach(async () => {
  await setUpCentre();
  await setClock('2027-01-07T20:30:00Z');
});

test('an invoice carries the French mentions, its amounts and a foreign name intact', async () => {
  const client = await createPerson({
    full_name: 'Thảo Nguyễn',
    company_name: 'Société Łódź Тест',
    billing_address: '4 rue des Filaos\n97434 Saint-Gilles',
    siren: '732829320',
  });
  const invoice = await issueInvoice(client, {
    lines: [{ label: 'Forfait <b>fixe</b> (janvier)', qty: 2, unitCents: 60000 }],
  });
  await sql(`update centre set legal_name = 'Renamed since' where id = 1`);

  const [page, ...more] = await pagesOf(client, invoice);
  expect(more).toEqual([]);
  for (const mention of [
    'Facture N° F-2027-00001',
    'Date d’émission : 8 janvier 2027',
    'ÉCHÉANCE 7 février 2027',
    'Société Łódź Тест',
    'Thảo Nguyễn',
    '4 rue des Filaos 97434 Saint-Gilles',
    'SIREN 732 829 320',
    'Forfait <b>fixe</b> (janvier) 2 600,00 € 8,5 % 1 200,00 €',
    'TVA 8,5 % 102,00 €',
    'Total TTC 1 302,00 €',
    'Barachois Affaires · SAS au capital de 20 000,00 €',
    'RCS Saint-Denis',
    'TVA FR15901234567',
    'IBAN FR76 3000',
    'Pas d’escompte',
    '40 €',
  ]) {
    expect(page).toContain(mention);
  }
});

test('while cards are taken, an invoice invites no transfer, which nobody could record', () =>
  withProcessor(async () => {
    const client = await createPerson();
    const [page] = await pagesOf(client, await issueInvoice(client));
    expect(page).toContain('Par carte bancaire');
    expect(page).not.toContain('IBAN');
  }));

test('the longest invoice runs over pages that each bear its number, and loses no line', async () => {
  const client = await createPerson();
  const lines = Array.from({ length: 100 }, (_, index) => ({
    label: `Ligne ${index + 1}. `.padEnd(300, index % 2 ? 'mot ' : 'x'),
    qty: 1,
    unitCents: 100,
  }));
  const pages = await pagesOf(client, await issueInvoice(client, { lines }));

  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, index) =>
    expect(page).toContain(`F-2027-00001 Page ${index + 1} / ${pages.length}`),
  );
  expect(pages.join().match(/Ligne \d+\./g)).toHaveLength(100);
  expect(pages.join()).toContain('Total TTC 108,50 €');
});

test('a credit note cites its invoice and reverses its amounts', async () => {
  const client = await createPerson();
  const invoice = await issueInvoice(client);
  await expect(pagesOf(client, invoice, { creditNote: true })).rejects.toMatchObject({
    code: 'not_found',
  });

  await sql(`select private.void_invoice($1, 'Alerte cyclonique')`, [invoice.id]);
  const [page] = await pagesOf(client, invoice, { creditNote: true });
  for (const mention of [
    'Avoir N° A-2027-00001',
    'F-2027-00001 du 8 janvier 2027',
    'Alerte cyclonique',
    'TVA 8,5 % -5,10 €',
    'Total TTC -65,10 €',
  ]) {
    expect(page).toContain(mention);
  }
});

test('a PDF is rendered once, and staff can still have one made for a client who has left', async () => {
  const [client, staff] = [await createPerson(), await createStaff()];
  const [opened, unopened] = [await issueInvoice(client), await issueInvoice(client)];
  await pagesOf(client, opened);
  const stored = await one('select * from storage.objects');
  await pagesOf(staff, opened);
  expect(await sql('select updated_at from storage.objects')).toEqual([
    { updated_at: stored.updated_at },
  ]);

  await sql('delete from auth.users where id = $1', [client.id]);
  expect((await pagesOf(staff, unopened))[0]).toContain('Camille Hoarau');
});

test('every word of an invoice is drawn', async () => {
  const client = await createPerson({ full_name: 'Thảo Łódź Тест' });
  const { id } = await issueInvoice(client);
  const { key } = await client.invoke('invoices', { action: 'pdf', invoiceId: id });
  expect(invisibleWords(await download(client, key))).toEqual([]);
});

test('letters that the font lacks are spelled out, and decoration leaves no box', async () => {
  const client = await createPerson({ full_name: '陈美玲 Ah-Kiem' });
  const label = 'Café ☕️ ✓ Mafate → \u202DLagon\u202C, pour முருகன்';
  const [page] = await pagesOf(
    client,
    await issueInvoice(client, { lines: [{ label, qty: 1, unitCents: 100 }] }),
  );
  expect(page).toContain('CLIENT ChenMeiLing Ah-Kiem');
  expect(page).toContain('Café Mafate > Lagon, pour murukn 1');
});

test.each([
  ['many lines', 'a\n'.repeat(150)],
  ['letters that grow when spelled out', '装 '.repeat(40) + '﷽'.repeat(220)],
])('an address of %s leaves the SIREN on a page', async (_, address) => {
  const client = await createPerson({
    company_name: 'Ti-Kaz',
    billing_address: address.trim(),
    siren: '732829320',
  });
  const text = (await pagesOf(client, await issueInvoice(client))).join(' ');
  expect(text).toContain('SIREN 732 829 320');
  expect(text).toContain('Total TTC 65,10 €');
});

test('the server says how a text would print, where that differs from what was typed', async () => {
  const client = await createPerson();
  const print = (texts) => client.invoke('invoices', { action: 'printed', texts });
  expect(await print(['陈美玲 Ah-Kiem', '\u202DThảo  Łódź', '☕', null])).toEqual({
    texts: ['ChenMeiLing Ah-Kiem', null, '', null],
  });
  await expect(print(['a'.repeat(301)])).rejects.toMatchObject({ code: 'invalid_input' });
});

test.each([
  ['+262262123456', '+262 262 12 34 56'],
  ['+33612345678', '+33 6 12 34 56 78'],
  ['+23052512345', '+23052512345'],
])('the centre’s phone %s prints as %s', async (phone, printed) => {
  await sql('update centre set phone = $1 where id = 1', [phone]);
  const client = await createPerson();
  expect((await pagesOf(client, await issueInvoice(client)))[0]).toContain(printed);
});

test('a free invoice asks for no payment', async () => {
  const client = await createPerson();
  const free = await issueInvoice(client, { lines: [{ label: 'Offert', qty: 1, unitCents: 0 }] });
  expect((await pagesOf(client, free))[0]).not.toMatch(/À régler|IBAN/);
});
