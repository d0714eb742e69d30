export const invoiceItem = (invoice, t) => ({
  title: t('invoice.title', invoice),
  lines: [invoice.label, t(invoice.status === 'paid' ? 'invoice.paid' : 'invoice.due', invoice)],
});

export const creditLine = (invoice, t) =>
  t(
    invoice.paid_at && invoice.total_ttc_cents > 0 ? 'invoice.refunded' : 'invoice.voided',
    invoice,
  );
