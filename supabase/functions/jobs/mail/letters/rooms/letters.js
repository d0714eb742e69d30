import { letter } from '../common/letter.js';
import { aboutInvoice, creditLine, invoiceItem, transferLine } from '../invoices/parts.js';
import { calendarFiles } from './calendarFile.js';

const slotItem = (booking, t, lines = []) => ({
  title: t('slot', booking),
  lines: [booking.room.name, ...lines].filter(Boolean),
});

const optionsLine = ({ people, extras = [] }, t) =>
  [people && t('headCount', { count: people }), ...extras.map(({ name }) => name)]
    .filter(Boolean)
    .join(', ');

const termsLine = (booking, t, hours) =>
  booking.can_cancel
    ? t('cancelUntil', booking)
    : t(hours ? 'cannotCancel' : 'noLongerCancellable', { hours });

const howToPay = ({ bookings, iban }, t) =>
  bookings.some(({ invoice }) => invoice.status !== 'paid') &&
  [t('booked.due', { count: bookings.length }), transferLine(iban, t)].filter(Boolean).join(' ');

const linkTo = ({ id }) => `bookings/${id}`;

const bookingsLetter = (t, key, data, parts) => {
  const [first] = data.bookings;
  const count = data.bookings.length;
  return letter(
    t,
    key,
    { ...first, count },
    {
      // An e-mail about several dates would be too heavy with a PDF for each.
      ...(count === 1
        ? { ...aboutInvoice(first.invoice), link: linkTo(first) }
        : { link: 'bookings' }),
      attachments: calendarFiles(data),
      ...parts,
    },
  );
};

export default {
  booking_confirmed: (data, t) =>
    bookingsLetter(t, 'booked', data, {
      items: data.bookings.map((booking) =>
        slotItem(booking, t, [
          optionsLine(booking, t),
          t('invoice.title', booking.invoice),
          termsLine(booking, t, data.cancel_hours),
        ]),
      ),
      note: howToPay(data, t),
    }),

  booking_changed: (data, t) => {
    const [booking] = data.bookings;
    return bookingsLetter(t, 'bookingChanged', data, {
      ...(data.by_staff && { opening: t('bookingChanged.byStaff') }),
      items: [
        slotItem(booking, t, [optionsLine(booking, t), termsLine(booking, t)]),
        invoiceItem(booking.invoice, t),
      ],
      note: t('bookingChanged.before', data.before),
    });
  },

  // E-mails queued by 1.0.0 hold a single `booking`.
  booking_cancelled: ({ booking, bookings = [booking], organizer }, t) =>
    bookingsLetter(
      t,
      'cancelled',
      { bookings, organizer },
      {
        items: bookings.map((each) => slotItem(each, t, [creditLine(each.invoice, t)])),
        quote: bookings[0].cancel_reason,
      },
    ),

  booking_reminder: ({ bookings: [booking] }, t) =>
    letter(t, 'bookingReminder', booking, {
      items: [slotItem(booking, t, [optionsLine(booking, t)])],
      link: linkTo(booking),
    }),

  slot_freed: (watch, t) =>
    letter(t, 'slotFreed', watch, {
      items: [slotItem(watch, t)],
      link: `rooms/${watch.room.id}?date=${watch.date}&slot=${watch.slot}`,
    }),
};
