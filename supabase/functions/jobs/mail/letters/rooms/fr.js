export default {
  slot: 'Le {{date, day}}, {{starts_at, time}}–{{ends_at, time}}',
  cancelUntil: 'Annulation gratuite jusqu’au {{cancel_until, date}} à {{cancel_until, time}}',
  cannotCancel: 'Commence dans moins de 48 heures : non annulable',
  booked: {
    subject_one: 'Réservation confirmée : {{room.name}}, le {{date, date}}',
    subject_other: '{{count}} réservations confirmées : {{room.name}}',
    opening_one: 'Votre salle est réservée.',
    opening_other: 'Votre salle est réservée à ces {{count}} dates.',
    closing:
      'Les heures sont celles de La Réunion. Retrouvez le détail dans Varangue, onglet Réservations.',
  },
  cancelled: {
    subject: 'Réservation annulée : {{room.name}}, le {{date, date}}',
    opening: 'Cette réservation est annulée.',
    closing: 'Vous pouvez réserver un autre créneau dans Varangue.',
  },
};
