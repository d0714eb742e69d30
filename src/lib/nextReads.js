import { Dimensions } from 'react-native';

import { TERMS } from '../constants/terms';
import { size } from '../constants/theme';
import { mondayOf } from '../utils/time';

// A read is only found again if its arguments are those that its screen opens with.
const one = (name, args = {}) => ({ name, args });
const paged = (name, args = {}) => ({ name, args, isPaged: true });

const booking = (id) => one('booking_detail', { p_booking_id: id });
const room = (id) => one('room_availability', { p_room_id: id, p_days: TERMS.windowDays });
const invoice = (id) => one('invoice_detail', { p_invoice_id: id });
const thread = (id) => one('read_thread', { p_thread_id: id, p_mark_read: false });
const event = (id) => one('event_map', { p_event_id: id });
const application = (id) => one('my_application', { p_application_id: id });
const dossier = (id) => one('domiciliation_file', { p_file_id: id });
const staffInvoices = (filter) => paged('staff_invoices', { p_filter: filter, p_search: '' });

const BY_PARAMETER = {
  roomId: room,
  invoiceId: invoice,
  eventId: event,
  applicationId: application,
  fileId: dossier,
};

const ofAlert = ({ params }) =>
  Object.entries(params ?? {}).map(([name, id]) => BY_PARAMETER[name]?.(id));

const eachRow =
  (read) =>
  ({ items }) =>
    items.map(({ id }) => read(id));

const NEXT = {
  home: (home) => [
    home.profile.is_staff && one('staff_home'),
    one('list_rooms', { p_date: null, p_slot: null, p_people: null, p_equipment: [] }),
    paged('my_bookings', { p_period: 'upcoming', p_folded: true }),
    paged('my_invoices', { p_filter: 'unpaid' }),
    paged('my_threads'),
    paged('open_events'),
    paged('my_applications'),
    one('my_domiciliations'),
    one('my_documents'),
    home.unpaid_invoices > 1 && one('payable_invoices'),
    home.next_booking && booking(home.next_booking.id),
    ...home.alerts.flatMap(ofAlert),
  ],
  list_rooms: eachRow(room),
  my_bookings: ({ items }) =>
    items.map(({ id, series }) =>
      series ? one('booking_series', { p_series_id: series.id }) : booking(id),
    ),
  booking_series: eachRow(booking),
  my_invoices: eachRow(invoice),
  my_threads: eachRow(thread),
  open_events: eachRow(event),
  my_applications: eachRow(application),
  my_domiciliations: eachRow(dossier),

  staff_home: ({ today, counts, markets, due_lists: dueLists }) => [
    Dimensions.get('window').width >= size.wide
      ? one('staff_agenda', { p_date: mondayOf(today), p_whole_week: true })
      : one('staff_agenda', { p_date: today, p_whole_week: false }),
    paged('staff_inbox', { p_status: 'open' }),
    paged('staff_applications', { p_filter: 'pending' }),
    paged('staff_domiciliations', { p_queue: 'todo' }),
    paged('search_clients', { p_search: '' }),
    paged('todays_post'),
    paged('staff_events', { p_period: 'upcoming' }),
    one('staff_rooms'),
    one('staff_closures'),
    staffInvoices('all'),
    counts.overdue && staffInvoices('overdue'),
    counts.refunds && paged('staff_refunds', { p_filter: 'owed' }),
    counts.on_closed_days && one('staff_bookings_hit'),
    dueLists.length && one('legal_lists'),
    ...markets.map(({ id }) => one('event_roster', { p_event_id: id })),
  ],
  staff_agenda: ({ rooms }) =>
    rooms
      .flatMap((line) => line.days ?? [line])
      .flatMap(({ bookings }) => bookings.map(({ id }) => booking(id))),
  staff_inbox: eachRow(thread),
  staff_applications: eachRow((id) => one('staff_application', { p_application_id: id })),
  staff_domiciliations: eachRow(dossier),
  staff_events: eachRow((id) => one('staff_event', { p_event_id: id })),
  search_clients: eachRow((id) => one('staff_client', { p_user_id: id })),
  staff_invoices: eachRow(invoice),
};

/** The reads of the screens that are one tap from the reply of the read `name`. */
export const nextReads = (name, reply) => NEXT[name]?.(reply).filter(Boolean) ?? [];
