const standingLines = (invoice, t) => {
  if (invoice.total_ttc_cents === 0) return [t('invoice.free')];
  if (invoice.status === 'paid') {
    const isCarried = invoice.carried_cents === invoice.total_ttc_cents;
    return [t(isCarried ? 'invoice.carried' : 'invoice.paid', invoice)];
  }
  return [
    // Its PDF never changes, and still deducts that payment.
    invoice.carried_cents > invoice.paid_cents && t('invoice.carriedReversed'),
    invoice.paid_cents > 0 && t('invoice.partPaid', invoice),
    t('invoice.due', invoice),
  ];
};

/** An invoice with what is paid, left to pay and to be refunded. */
export const invoiceItem = (invoice, t) => ({
  title: t('invoice.title', invoice),
  lines: [
    invoice.label,
    ...standingLines(invoice, t),
    invoice.refund_owed_cents > 0 && t('invoice.refundOwed', { cents: invoice.refund_owed_cents }),
  ].filter(Boolean),
});

/** What becomes of a voided invoice. In e-mails queued by 1.0.0, one was paid whole or not at all. */
export const creditLine = (invoice, t) => {
  const cents = invoice.refund_owed_cents ?? (invoice.paid_at && invoice.total_ttc_cents);
  return t(cents > 0 ? 'invoice.refunded' : 'invoice.voided', { ...invoice, cents });
};

/** The button and the attachment of an e-mail about one invoice, or its credit note once void. */
export const aboutInvoice = ({ id, status }) => ({
  link: `invoices/${id}`,
  pdf: { invoiceId: id, creditNote: status === 'void' },
});

export const transferLine = (iban, t) =>
  iban && t('invoice.transfer', { iban: iban.match(/.{1,4}/g).join(' ') });
