import ical from 'npm:ical-generator@11.1.4';

/** The attachment that adds, updates or cancels the bookings' events. None if they carry no event. */
export const calendarFiles = ({ bookings, organizer }) => {
  const events = bookings.flatMap(({ event }) => event ?? []);
  if (events.length === 0) return [];
  // CANCEL may name only one event (RFC 5546), so several are published as cancelled.
  const method = events.length === 1 && events[0].status === 'CANCELLED' ? 'CANCEL' : 'PUBLISH';
  const calendar = ical({
    prodId: '//Varangue//Rooms//FR',
    method,
    events: events.map(({ uid, title, start, end, ...event }) => ({
      ...event,
      id: uid,
      summary: title,
      start: new Date(start),
      end: new Date(end),
      organizer,
    })),
  });
  return [
    {
      filename: 'varangue.ics',
      contentType: `text/calendar; charset=utf-8; method=${method}`,
      content: calendar.toString(),
    },
  ];
};
