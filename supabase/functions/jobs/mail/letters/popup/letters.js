import { letter } from '../common/letter.js';
import { aboutInvoice, creditLine, invoiceItem } from '../invoices/parts.js';

const datesOf = (event, t) =>
  t(event.start_date === event.end_date ? 'market.day' : 'market.days', event);

const eventItem = (event, t) => ({
  title: event.title,
  lines: [datesOf(event, t), event.hours].filter(Boolean),
});

// Someone on the waiting list has no application, and a mail queued by 1.0.0 names neither.
const linkOf = ({ application_id: id, event }) => {
  if (id) return `applications/${id}`;
  return event ? `events/${event.id}` : 'applications';
};

/** The parts of a letter that shows `items`, then the stall's invoice if it has one. */
const withInvoice = ({ invoice, ...data }, t, items) => ({
  items: [...items, invoice && invoiceItem(invoice, t)].filter(Boolean),
  link: linkOf(data),
  pdf: invoice && aboutInvoice(invoice).pdf,
});

const withCredit = ({ invoice, ...data }, t) => ({
  quote: data.reason,
  note: invoice && creditLine(invoice, t),
  link: linkOf(data),
  pdf: invoice && aboutInvoice(invoice).pdf,
});

const toStaff = (key) => (data, t) =>
  letter(t, key, data, {
    link: ['staff/applications', data.application_id].filter(Boolean).join('/'),
  });

export default {
  application_received: toStaff('applicationReceived'),
  exhibitor_withdrew: toStaff('exhibitorWithdrew'),
  application_decided: (data, t) =>
    letter(
      t,
      `application.${data.status}`,
      data,
      ['accepted', 'placed'].includes(data.status)
        ? withInvoice(data, t, [data.event && eventItem(data.event, t)])
        : withCredit(data, t),
    ),
  stall_moved: (data, t) =>
    letter(t, 'stallMoved', data, withInvoice(data, t, [eventItem(data.event, t)])),
  stall_withdrawn: (data, t) => letter(t, 'stallWithdrawn', data, withCredit(data, t)),
  event_postponed: (data, t) =>
    letter(t, 'eventPostponed', data, {
      ...withInvoice(data, t, [
        { title: t('eventPostponed.newDates'), lines: [datesOf(data.event, t)] },
        { title: t('eventPostponed.oldDates'), lines: [datesOf(data.was, t)] },
      ]),
      quote: data.reason,
      note: data.free_exit_until && t('eventPostponed.freeExit', data),
    }),
  event_cancelled: (data, t) => letter(t, 'eventCancelled', data, withCredit(data, t)),
  event_note: (data, t) => letter(t, 'eventNote', data, { quote: data.body, link: linkOf(data) }),
  spot_offered: (data, t) =>
    letter(t, 'spotOffered', data, { items: [eventItem(data.event, t)], link: linkOf(data) }),
  hold_ended: (data, t) => letter(t, `holdEnded.${data.cause}`, data, { link: linkOf(data) }),
};
