import { setUpCentre } from '../../dev/demo/centre.js';
import { setClock } from '../../dev/lib/database.js';
import { createFile } from '../../dev/lib/domiciliation.js';
import { payInvoice, recordPayment } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { bookRoom, issueInvoice } from '../support/fixtures.js';
import { issueMany, voidInvoice } from '../support/invoices.js';
import { accept, apply } from '../support/popup.js';

let client;
let staff;

beforeEach(async () => {
  await setClock('2027-03-10T06:00:00Z');
  [client, staff] = await Promise.all([createPerson(), createStaff()]);
});

const idsOf = (invoices) => invoices.map(({ id }) => id);

describe('lists', () => {
  test('Unpaid runs from the earliest due with the amount owed; void ones are only under All', async () => {
    const invoices = [];
    for (const dueInDays of [1, 0, 5, 5]) invoices.push(await issueInvoice(client, { dueInDays }));
    const [dueToday, late, paid, voided] = invoices;
    await payInvoice(staff, paid);
    await voidInvoice(voided);
    await issueInvoice(await createPerson());
    // Midnight on Réunion.
    await setClock('2027-03-10T20:00:00Z');

    const list = (filter) => client.rpc('my_invoices', { p_filter: filter });
    expect(await list('unpaid')).toMatchObject({
      items: [
        { id: late.id, overdue: true },
        { id: dueToday.id, overdue: false },
      ],
      owed: { count: 2, cents: 13020, overdue_cents: 6510 },
    });
    expect(idsOf((await list('paid')).items)).toEqual([paid.id]);
    expect(idsOf((await list('all')).items)).toEqual(idsOf(invoices).reverse());
    const overdue = await staff.rpc('staff_invoices', { p_filter: 'overdue' });
    expect(overdue).toMatchObject({ items: [{ id: late.id }], owed: { count: 1, cents: 6510 } });
  });

  test('staff narrow the list to a client, a number or a name without its accents', async () => {
    const first = await issueInvoice(client);
    const second = await issueInvoice(await createPerson({ full_name: 'Élodie 100% Péi' }));
    const found = async (args) => idsOf((await staff.rpc('staff_invoices', args)).items);

    expect(await found({ p_user_id: client.id })).toEqual([first.id]);
    expect(await found({ p_search: 'f-2027-00001' })).toEqual([first.id]);
    expect(await found({ p_search: 'ELODIE' })).toEqual([second.id]);
    expect(await found({ p_search: '100% pei' })).toEqual([second.id]);
    expect(await found({ p_search: '%' })).toEqual([]);
  });

  test('a search takes words in any order, a phone, a credit note or a payment’s reference', async () => {
    await issueInvoice(client);
    const invoice = await issueInvoice(
      await createPerson({
        full_name: 'Jean-René D’Eurveilher',
        company_name: "L'Atelier Ti-Kaz",
        phone: '+262692445566',
      }),
    );
    await recordPayment(staff, invoice, 1000, { p_reference: 'CHQ 0012345' });
    await recordPayment(staff, invoice, 5510, { p_reference: 'VIR-SOLDE' });
    await voidInvoice(invoice);

    for (const typed of [
      'jean rene',
      'Eurveilher Jean',
      'ti kaz',
      '06.92.44.55.66',
      '+262 692 44 55 66',
      'A-2027-00001',
      '0012345',
      'vir-solde',
    ]) {
      const { items } = await staff.rpc('staff_invoices', { p_search: typed });
      expect([typed, idsOf(items)]).toEqual([typed, [invoice.id]]);
    }
  });

  test('an invoice names the booking, application or file that it bills', async () => {
    await setUpCentre();
    const booking = await bookRoom(client);
    const application = await apply(client);
    await accept(staff, application);
    const file = await createFile('active', { client, staff });

    const { items } = await client.rpc('my_invoices', { p_filter: 'all' });
    const details = await Promise.all(
      items.map(({ id }) => client.rpc('invoice_detail', { p_invoice_id: id })),
    );
    expect(details.map((detail) => detail.subject_id)).toEqual(idsOf([file, application, booking]));
  });
});

test('2,500 invoices page to the last', async () => {
  await issueMany(client, 2500);
  for (const filter of ['unpaid', 'all']) {
    const ids = [];
    let next;
    do {
      const page = await client.rpc('my_invoices', { p_filter: filter, p_after: next });
      ids.push(...idsOf(page.items));
      next = page.next;
    } while (next);
    expect([ids.length, new Set(ids).size]).toEqual([2500, 2500]);
  }
});
