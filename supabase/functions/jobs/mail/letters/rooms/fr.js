export default {
  slot: 'Le {{date, day}}, {{starts_at, time}}–{{ends_at, time}}',
  headCount_one: '{{count}} personne',
  headCount_other: '{{count}} personnes',
  cancelUntil: 'Annulation gratuite jusqu’au {{cancel_until, date}} à {{cancel_until, time}}',
  cannotCancel: 'Commence dans moins de {{hours}} heures : non annulable',
  noLongerCancellable: 'N’est plus modifiable ni annulable',
  booked: {
    subject_one: 'Réservation confirmée : {{room.name}}, le {{date, date}}',
    subject_other: '{{count}} réservations confirmées : {{room.name}}',
    opening_one: 'Votre salle est réservée.',
    opening_other: 'Votre salle est réservée à ces {{count}} dates.',
    due_one: 'La facture est à régler au plus tard le jour réservé.',
    due_other: 'Chaque facture est à régler au plus tard le jour réservé.',
    closing:
      'Les heures sont celles de La Réunion. Retrouvez le détail dans Varangue, onglet Réservations.',
  },
  bookingChanged: {
    subject: 'Réservation modifiée : {{room.name}}, le {{date, date}}',
    opening: 'Votre réservation a été modifiée.',
    byStaff: 'Le centre a modifié votre réservation.',
    before:
      'Elle remplace celle du {{date, day}}, {{starts_at, time}}–{{ends_at, time}} ({{room.name}}). Un avoir annule la facture {{invoice.number}}.',
    closing: 'Ouvrez le fichier d’agenda joint pour mettre le vôtre à jour.',
  },
  cancelled: {
    subject_one: 'Réservation annulée : {{room.name}}, le {{date, date}}',
    subject_other: '{{count}} réservations annulées',
    opening_one: 'Cette réservation est annulée.',
    opening_other: 'Ces {{count}} réservations sont annulées.',
    closing: 'Vous pouvez réserver un autre créneau dans Varangue.',
  },
  bookingReminder: {
    subject: 'Rappel : {{room.name}}, le {{date, date}}',
    opening: 'Nous vous attendons bientôt.',
    closing:
      'En cas d’imprévu, vous pouvez déplacer ou annuler cette réservation sans frais jusqu’au {{cancel_until, date}} à {{cancel_until, time}}.',
  },
  slotFreed: {
    subject: 'Créneau libéré : {{room.name}}, le {{date, date}}',
    opening: 'Un créneau que vous attendiez s’est libéré.',
    closing:
      'Il revient à la première personne qui le réserve. Retrouvez-le sur l’accueil de Varangue.',
  },
};
