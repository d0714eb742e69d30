const invoiceItem = (invoice, t) => ({
  title: t('invoice.title', invoice),
  lines: [invoice.label, t(invoice.status === 'paid' ? 'invoice.paid' : 'invoice.due', invoice)],
});

const slotItem = (booking, t, lines = []) => ({
  title: t('slot', booking),
  lines: [booking.room.name, ...lines],
});

const bookingItem = (booking, t) =>
  slotItem(booking, t, [
    t('invoice.title', booking.invoice),
    t(booking.can_cancel ? 'cancelUntil' : 'cannotCancel', booking),
  ]);

const creditLine = (invoice, t) =>
  t(
    invoice.paid_at && invoice.total_ttc_cents > 0 ? 'invoice.refunded' : 'invoice.voided',
    invoice,
  );

/** `key` holds the subject, opening and closing. `parts` adds items, a quote or an earlier closing line. */
const letter = (t, key, values, { note, ...parts } = {}) => ({
  subject: t(`${key}.subject`, values),
  opening: t(`${key}.opening`, values),
  closing: [note, t(`${key}.closing`, values)],
  ...parts,
});

const invoiceLetter =
  (key) =>
  ({ invoice, payment_ref: reference }, t) =>
    letter(t, key, invoice, {
      items: [invoiceItem(invoice, t)],
      note: reference && t('invoice.reference', { reference }),
    });

const messageLetter = (key, data, t) =>
  letter(t, key, data, {
    quote: data.body,
    note: data.attachment_count > 0 && t('attachments', { count: data.attachment_count }),
  });

/** For each kind in the outbox, what its data has to say. */
export default {
  booking_confirmed: ({ bookings }, t) =>
    letter(
      t,
      'booked',
      { ...bookings[0], count: bookings.length },
      { items: bookings.map((booking) => bookingItem(booking, t)) },
    ),
  booking_cancelled: ({ booking }, t) =>
    letter(t, 'cancelled', booking, {
      items: [slotItem(booking, t)],
      quote: booking.cancel_reason,
      note: creditLine(booking.invoice, t),
    }),

  application_received: (data, t) => letter(t, 'applicationReceived', data),
  application_decided: ({ status, invoice, ...data }, t) =>
    letter(t, `application.${status}`, data, {
      items: status === 'accepted' && [invoiceItem(invoice, t)],
      quote: data.reason,
      note: status === 'cancelled' && creditLine(invoice, t),
    }),

  file_received: (data, t) => letter(t, `fileReceived.${data.step}`, data),
  file_decided: (data, t) => letter(t, `file.${data.status}`, data, { quote: data.reason }),
  file_suspended: (data, t) =>
    letter(t, 'file.suspended', data, { items: [invoiceItem(data.invoice, t)] }),
  post_received: (data, t) => letter(t, 'post', data, { quote: data.note }),

  invoice_issued: invoiceLetter('issued'),
  invoice_paid: invoiceLetter('paid'),
  invoice_overdue: invoiceLetter('overdue'),

  thread_opened: (data, t) => messageLetter(`thread.${data.type}`, data, t),
  staff_reply: (data, t) => messageLetter('reply', data, t),
};
