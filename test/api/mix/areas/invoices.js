import { dayFromToday, sql } from '../../../../dev/lib/database.js';
import { startProcessor } from '../../../../dev/processor/index.js';
import { LEDGER_RULES } from '../../../support/ledger.js';

let processor;

export const setUp = async () => {
  processor = await startProcessor();
  await sql('update private.payment_processor set desk_payments = true');
  return processor.stop;
};

const someInvoices = async ({ int, pick }, client, condition) => {
  const rows = await sql(
    `select id, balance_cents from invoices where user_id = $1 and ${condition} order by position desc limit 8`,
    [client.id],
  );
  return [...new Set(Array.from({ length: int(1, 4) }, () => pick(rows)))];
};

const idsOf = (rows) => rows.map(({ id }) => id);

// Any recent attempt, live or not, so that notices come late, twice and out of order.
const anyAttempt = ({ anyRow }) =>
  anyRow(`
    select a.id, sum(s.amount_cents) as cents
    from private.payment_attempts a join private.attempt_shares s on s.attempt_id = a.id
    group by a.id order by a.created_at desc limit 8`);

const owedRefund = ({ anyRow }, byProcessor) =>
  anyRow(
    'select id from refunds r where refunded_at is null and private.goes_through_processor(r) = $1 order by position',
    [byProcessor],
  );

const asStaff = (world, name, args) => world.call(world.pick(world.staff), name, args);
const onceAsStaff = (world, name, args) => world.callOnce(world.pick(world.staff), name, args);

export const writes = {
  issueInvoice: async (world) =>
    onceAsStaff(world, 'issue_invoice', {
      p_user_id: world.pick(world.clients).id,
      p_lines: JSON.stringify([
        { label: 'Service', qty: world.int(1, 3), unitCents: world.int(500, 9000) },
        { label: 'Remise', qty: 1, unitCents: -world.int(0, 500) },
      ]),
      p_due_date: await dayFromToday(world.int(0, 10)),
    }),

  voidInvoice: async (world) => {
    const { id } = await world.anyRow(
      `select id from invoices where kind = 'other' order by position`,
    );
    return asStaff(world, 'void_invoice', { p_invoice_id: id, p_reason: 'Erreur' });
  },

  emailInvoice: async (world) => {
    const { id } = await world.anyRow('select id from invoices order by position');
    return onceAsStaff(world, 'email_invoice', { p_invoice_id: id });
  },

  openSheet: async (world) => {
    const client = world.pick(world.clients);
    const invoices = await someInvoices(world, client, 'balance_cents > 0');
    return world.call(client, 'begin_payment', { p_invoice_ids: idsOf(invoices) });
  },

  successNotice: async (world) => {
    const { id, cents } = await anyAttempt(world);
    const [charge, extra] = world.pick([
      ...Array(6).fill(['first', 0]),
      ['second', 0],
      ['wrong', 1],
    ]);
    return sql('select confirm_card_payment($1, $2, $3)', [
      id,
      cents + extra,
      `CB-${charge}-${id}`,
    ]);
  },

  failureNotice: async (world) =>
    sql(`select close_payment_attempt($1, 'Declined')`, [(await anyAttempt(world)).id]),

  recordPayment: async (world) => {
    const which = world.pick(['balance_cents > 0', 'true']);
    const invoices = await someInvoices(world, world.pick(world.clients), which);
    const due = invoices.reduce((sum, invoice) => sum + invoice.balance_cents, 0);
    return onceAsStaff(world, 'record_payment', {
      p_invoice_ids: idsOf(invoices),
      p_amount_cents: world.pick([due, world.int(1, due + 3000)]),
      p_method: world.pick(['transfer', 'cheque', 'cash']),
      p_day: await dayFromToday(-world.pick([0, 0, 3, 40])),
    });
  },

  reversePayment: async (world) => {
    const { id } = await world.anyRow(
      `select id from payments where method <> 'card' and reverses is null order by ctid`,
    );
    return asStaff(world, 'reverse_payment', { p_payment_id: id, p_reason: 'Impayé' });
  },

  refundByHand: async (world) => {
    const { id } = await owedRefund(world, false);
    return onceAsStaff(world, 'record_refund', { p_refund_id: id, p_method: 'transfer' });
  },

  refundSeveralByHand: async (world) => {
    const refunds = [await owedRefund(world, false), await owedRefund(world, false)];
    return onceAsStaff(world, 'record_refunds', {
      p_refund_ids: idsOf(refunds),
      p_method: 'cheque',
    });
  },

  refundToCard: async (world) => {
    const { id } = await owedRefund(world, true);
    return world.pick(world.staff).invoke('cancellations', { action: 'refund', refundId: id });
  },

  remindAll: (world) => onceAsStaff(world, 'remind_clients'),
};

export const invariants = {
  ...LEDGER_RULES,

  'the processor has paid back exactly the card refunds that are marked as made': () =>
    sql(
      `select sum(amount_cents) from refunds where method = 'card' having sum(amount_cents) <> $1`,
      [processor.books().refunds.reduce((sum, refund) => sum + refund.amountCents, 0)],
    ),

  'the exports of all months leave what clients owe less what they are owed': async (world) => {
    const months = await sql(`
      select generate_series(date_trunc('month', min(issued_on) - 40), private.today(), '1 month')::date as day
      from invoices`);
    let net = 0;
    for (const { day } of months) {
      for (const entry of await asStaff(world, 'billing_journal', { p_month: day })) {
        net += (entry.ttc_cents ?? 0) - (entry.cash_cents ?? 0);
      }
    }
    return sql(
      'select count(*) from invoices having sum(balance_cents - refund_owed_cents) <> $1',
      [net],
    );
  },
};
