import { setUpCentre } from '../../dev/demo/centre.js';
import { insert, sql } from '../../dev/lib/database.js';
import { payInvoice, recordPayment, startPaying } from '../../dev/lib/payments.js';
import { createPerson, createStaff } from '../../dev/lib/people.js';
import { withProcessor } from '../../dev/processor/index.js';
import { sendNotice } from '../../dev/processor/notices.js';
import { startOnMonday } from '../support/centre.js';
import { countRows, issueInvoice } from '../support/fixtures.js';
import { issueInvoices, replaceInvoice, statusOf, voidInvoice } from '../support/invoices.js';
import { CENTRE, delivered, subjectsFor } from '../support/mail.js';

let client;
let staff;
let first;
let second;

beforeEach(async () => {
  await setUpCentre();
  await startOnMonday();
  [client, staff] = [await createPerson(), await createStaff()];
  [first, second] = await issueInvoices(client, 2);
});

const mailsOf = async (work) => {
  await sql('delete from private.outbox');
  await work();
  return delivered();
};
const attached = ({ attachments }) =>
  attachments.map(({ filename, content }) => [filename, content.subarray(0, 4).toString()]);
const email = ({ id }) => staff.rpcOnce('email_invoice', { p_invoice_id: id });
const cancel = ({ id }) => staff.rpc('void_invoice', { p_invoice_id: id, p_reason: 'Doublon' });

test('staff e-mail an invoice as it stands, with its PDF and a button to its page', async () => {
  await payInvoice(staff, first);
  const dearer = await replaceInvoice(first, 10000);
  const [mail] = await mailsOf(() => email(dearer));

  expect(attached(mail)).toEqual([[`${dearer.number}.pdf`, '%PDF']]);
  expect(mail.text).toContain('Already paid: €65.10. Left to pay: €43.40.');
  expect(mail.text).toContain(`/invoices/${dearer.id}`);

  const unreachable = await issueInvoice(await insert('profiles', { full_name: 'Caller' }));
  await expect(email(unreachable)).rejects.toMatchObject({ code: 'invoice_no_email' });
});

test('an invoice of 0 € asks for no payment', async () => {
  const lines = [{ label: 'Offert', qty: 1, unitCents: 0 }];
  const [{ text }] = await mailsOf(() => issueInvoice(client, { lines }));
  expect(text).toContain('There is nothing to pay');
  expect(text).not.toMatch(/IBAN|Due on|Paid on/);
});

test('a voided invoice is told once, with its credit note and what will be refunded', async () => {
  await recordPayment(staff, first, 2000);
  const mails = await mailsOf(() => Promise.all([cancel(first), cancel(first)]));
  expect(mails.map(attached)).toEqual([[['A-2040-00001.pdf', '%PDF']]]);
  expect(mails[0].text).toMatch(/Doublon[^]*will refund €20\.00/);
});

test('a payment of two invoices has one receipt, and its reversal one e-mail', async () => {
  const [receipt, reversal, ...others] = await mailsOf(async () => {
    const { payment } = await recordPayment(staff, [first, second], 10000, { p_reference: '4471' });
    await staff.rpc('reverse_payment', { p_payment_id: payment.id, p_reason: 'Chèque impayé' });
  });
  expect([receipt.subject, others]).toEqual(['Payment received: 2 invoices', []]);
  expect(receipt.text).toMatch(/€100\.00[^]*€65\.10[^]*€34\.90[^]*Left to pay: €30\.20[^]*4471/);
  expect(reversal.text).toMatch(/€100\.00[^]*00001[^]*00002[^]*Chèque impayé/);
});

test('refunds made together are one e-mail, which says how they were made', async () => {
  await sql(`update profiles set language = 'fr'`);
  await recordPayment(staff, [first, second], 13020);
  for (const invoice of [first, second]) await voidInvoice(invoice);
  const ids = (await sql('select id from refunds')).map(({ id }) => id);

  const mails = await mailsOf(() =>
    staff.rpcOnce('record_refunds', { p_refund_ids: ids, p_method: 'cheque' }),
  );
  expect(subjectsFor(mails, client.email)).toEqual(['Remboursement de 130,20 €']);
  expect(mails[0].text.match(/65,10\s€ par chèque/g)).toHaveLength(2);
});

test('two refunds of one invoice come with its credit note', async () => {
  for (const cents of [2000, 4510]) await recordPayment(staff, first, cents);
  await voidInvoice(first);
  const ids = (await sql('select id from refunds')).map(({ id }) => id);

  const mails = await mailsOf(() =>
    staff.rpcOnce('record_refunds', { p_refund_ids: ids, p_method: 'transfer' }),
  );
  expect(mails.map(attached)).toEqual([[['A-2040-00001.pdf', '%PDF']]]);
});

test('a notice that reuses a reference is refused, and the centre is told once', () =>
  withProcessor(async () => {
    const notify = ({ attemptId }, reference) =>
      sendNotice({
        outcome: 'succeeded',
        attemptId,
        amountCents: 6510,
        currency: 'EUR',
        reference,
      });
    await notify(await startPaying(client, first), 'CB-1');
    const session = await startPaying(client, second);

    const mails = await mailsOf(async () =>
      expect([await notify(session, 'CB-1'), await notify(session, 'CB-1')]).toEqual([409, 409]),
    );
    expect(subjectsFor(mails, CENTRE)).toEqual([expect.stringContaining(second.number)]);
    expect([await statusOf(second), await countRows('payments')]).toEqual(['processing', 1]);

    expect(await notify(session, 'CB-2')).toBe(200);
    expect(await statusOf(second)).toBe('paid');
  }));
