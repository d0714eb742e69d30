import { letter } from '../common/letter.js';
import { creditLine } from '../invoices/parts.js';

const slotItem = (booking, t, lines = []) => ({
  title: t('slot', booking),
  lines: [booking.room.name, ...lines],
});

const bookingItem = (booking, t) =>
  slotItem(booking, t, [
    t('invoice.title', booking.invoice),
    t(booking.can_cancel ? 'cancelUntil' : 'cannotCancel', booking),
  ]);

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
};
