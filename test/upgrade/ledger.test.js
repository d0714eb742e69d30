import { one, sql } from '../../dev/lib/database.js';
import { signIn } from '../../dev/lib/people.js';
import { sendNotice } from '../../dev/processor/notices.js';
import { invoiceNow, statusOf, voidInvoice } from '../support/invoices.js';
import { brokenLedgerRules } from '../support/ledger.js';
import { ids, releasedFile, storedRows } from './support/release.js';

const charged = (attemptId, amountCents, reference) =>
  sendNotice({ outcome: 'succeeded', attemptId, amountCents, currency: 'EUR', reference });

test('1.0.0’s payments and refunds balance on the ledger', async () => {
  expect(await brokenLedgerRules()).toEqual([]);
  const before = await sql('select * from invoices order by position');
  await sql('select private.settle_invoices(array(select id from invoices))');
  expect(await sql('select * from invoices order by position')).toEqual(before);
});

test.each(['2026-10', '2026-11', '2026-12'])(
  '%s exports the entries that it had',
  async (month) => {
    // A code may have gained the marks that keep it as text, and a row more columns.
    const entries = (csv) =>
      csv
        .split('\r\n')
        .map((row) => row.replace(/[="]/g, '').split(';', 14).join())
        .sort();
    const staff = await signIn('staff@example.test');
    const { csv } = await staff.invoke('invoices', { action: 'export', month });
    expect(entries(csv)).toEqual(entries(releasedFile(`export-${month}.csv`)));
  },
);

test('a sheet left open pays its invoice, and an old notice sent again counts once', async () => {
  const open = await invoiceNow({ id: ids.processingInvoice });
  expect(await charged(ids.liveAttempt, open.total_ttc_cents, 'CB-AFTER')).toBe(200);
  expect(await statusOf(open)).toBe('paid');

  const ofCardInvoice = (table) =>
    storedRows(table).find((row) => row.invoice_id === ids.cardInvoice);
  const { amount_cents: cents, reference } = ofCardInvoice('public.payments');
  expect(await charged(ofCardInvoice('private.payment_attempts').id, cents, reference)).toBe(200);
  expect(await sql('select from payments')).toHaveLength(storedRows('public.payments').length + 1);
});

test('an invoice paid under 1.0.0 is refunded when voided', async () => {
  const { invoice_id: id } = await one('select invoice_id from bookings where id = $1', [
    ids.paidBooking,
  ]);
  await voidInvoice({ id });
  const voided = await invoiceNow({ id });
  expect(voided.refund_owed_cents).toBe(voided.total_ttc_cents);
});

test('the adapter is not asked for part refunds', async () => {
  expect(await one('select partial_refunds, desk_payments from private.payment_processor')).toEqual(
    {
      partial_refunds: false,
      desk_payments: false,
    },
  );
});

test('an old reminder is not sent again', async () => {
  const notYetReminded = await one(`select id from invoices where number = 'F-2026-00008'`);
  expect(await sql('select from private.reminders_due')).toHaveLength(1);
  await voidInvoice(notYetReminded);

  expect(await statusOf({ id: ids.remindedInvoice })).toBe('unpaid');
  expect(await one('select remind_overdue_invoices() as sent')).toEqual({ sent: 0 });
});
