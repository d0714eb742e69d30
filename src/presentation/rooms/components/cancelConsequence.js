import i18n from '../../../i18n';

/** What cancelling will do to the bookings' invoices. */
export const cancelConsequence = (bookings) => {
  const amount = bookings.reduce((sum, { invoice }) => sum + invoice.paid_cents, 0);
  return i18n.t(amount > 0 ? 'rooms.cancel.refunded' : 'rooms.cancel.voided', {
    count: bookings.length,
    number: bookings[0].invoice.number,
    amount,
  });
};
