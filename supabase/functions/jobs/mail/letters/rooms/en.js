export default {
  slot: '{{date, day}}, {{starts_at, time}}–{{ends_at, time}}',
  cancelUntil: 'Free cancellation until {{cancel_until, date}} at {{cancel_until, time}}',
  cannotCancel: 'Starts within 48 hours: cannot be cancelled',
  booked: {
    subject_one: 'Booking confirmed: {{room.name}}, {{date, date}}',
    subject_other: '{{count}} bookings confirmed: {{room.name}}',
    opening_one: 'Your room is booked.',
    opening_other: 'Your room is booked on these {{count}} dates.',
    closing: 'Times are Réunion times. You will find the details under Bookings in Varangue.',
  },
  cancelled: {
    subject: 'Booking cancelled: {{room.name}}, {{date, date}}',
    opening: 'This booking is cancelled.',
    closing: 'You can book another slot in Varangue.',
  },
};
