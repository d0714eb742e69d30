export default {
  slot: '{{date, day}}, {{starts_at, time}}–{{ends_at, time}}',
  headCount_one: '{{count}} person',
  headCount_other: '{{count}} people',
  cancelUntil: 'Free cancellation until {{cancel_until, date}} at {{cancel_until, time}}',
  cannotCancel: 'Starts within {{hours}} hours: cannot be cancelled',
  noLongerCancellable: 'Can no longer be changed or cancelled',
  booked: {
    subject_one: 'Booking confirmed: {{room.name}}, {{date, date}}',
    subject_other: '{{count}} bookings confirmed: {{room.name}}',
    opening_one: 'Your room is booked.',
    opening_other: 'Your room is booked on these {{count}} dates.',
    due_one: 'The invoice is due on the day of the booking.',
    due_other: 'Each invoice is due on the day of its booking.',
    closing: 'Times are Réunion times. You will find the details under Bookings in Varangue.',
  },
  bookingChanged: {
    subject: 'Booking changed: {{room.name}}, {{date, date}}',
    opening: 'Your booking has been changed.',
    byStaff: 'The centre has changed your booking.',
    before:
      'It replaces {{room.name}} on {{date, day}}, {{starts_at, time}}–{{ends_at, time}}. A credit note cancels invoice {{invoice.number}}.',
    closing: 'Open the attached calendar file to update your calendar.',
  },
  cancelled: {
    subject_one: 'Booking cancelled: {{room.name}}, {{date, date}}',
    subject_other: '{{count}} bookings cancelled',
    opening_one: 'This booking is cancelled.',
    opening_other: 'These {{count}} bookings are cancelled.',
    closing: 'You can book another slot in Varangue.',
  },
  bookingReminder: {
    subject: 'Reminder: {{room.name}}, {{date, date}}',
    opening: 'We look forward to seeing you.',
    closing:
      'If your plans have changed, you can move or cancel this booking free of charge until {{cancel_until, date}} at {{cancel_until, time}}.',
  },
  slotFreed: {
    subject: 'Now free: {{room.name}}, {{date, date}}',
    opening: 'A slot that you were waiting for has freed up.',
    closing: 'It goes to the first person who books it. You will find it on Home in Varangue.',
  },
};
