const TONES = {
  unpaid: 'warning',
  part_paid: 'warning',
  overdue: 'danger',
  processing: 'primary',
  paid: 'success',
  free: 'success',
  refund_owed: 'primary',
};

/** Where an invoice's money stands, which says more than its four statuses. */
export const standingOf = (invoice) => {
  const { status } = invoice;
  if (status === 'unpaid' && invoice.overdue) return 'overdue';
  if (status === 'unpaid' && invoice.paid_cents > 0) return 'part_paid';
  if (['paid', 'void'].includes(status) && invoice.refund_owed_cents > 0) return 'refund_owed';
  if (status === 'paid' && invoice.total_ttc_cents === 0) return 'free';
  if (status === 'void' && invoice.replaced_by) return 'replaced';
  if (status === 'void' && invoice.refunded_cents > 0) return 'refunded';
  return status;
};

export const invoiceTone = (invoice) => TONES[standingOf(invoice)] ?? 'neutral';

export const isPartPaid = (invoice) => invoice.paid_cents > 0 && invoice.balance_cents > 0;

/** The sums that an invoice's total does not tell, in words. Empty when there are none. */
export const sumsInWords = (invoice, t) =>
  [
    isPartPaid(invoice) && t('invoices.sums.left', invoice),
    invoice.refund_owed_cents > 0 && t('invoices.sums.refundOwed', invoice),
    invoice.refunded_cents > 0 && t('invoices.sums.refunded', invoice),
  ]
    .filter(Boolean)
    .join(' · ');
