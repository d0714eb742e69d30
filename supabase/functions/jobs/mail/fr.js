export default {
  greeting: 'Bonjour {{name}},',
  teamGreeting: 'Bonjour,',
  slot: 'Le {{date, day}}, {{starts_at, time}}–{{ends_at, time}}',
  cancelUntil: 'Annulation gratuite jusqu’au {{cancel_until, date}} à {{cancel_until, time}}',
  cannotCancel: 'Commence dans moins de 48 heures : non annulable',
  attachments_one: 'Une pièce jointe se trouve dans l’application.',
  attachments_other: '{{count}} pièces jointes se trouvent dans l’application.',
  invoice: {
    title: 'Facture {{number}} : {{total_ttc_cents, money}} TTC',
    due: 'Échéance le {{due_date, date}}',
    paid: 'Payée le {{paid_at, date}}',
    reference: 'Référence du paiement : {{reference}}',
    voided: 'Un avoir annule la facture {{number}} : vous n’avez rien à payer.',
    refunded:
      'Un avoir annule la facture {{number}} et le centre vous remboursera {{total_ttc_cents, money}}.',
  },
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
  applicationReceived: {
    subject: 'Nouvelle candidature : {{brand_name}}, {{event_title}}',
    opening: '{{client_name}} demande l’emplacement {{spot_label}}.',
    closing: 'Décidez dans Varangue, sous Équipe puis Candidatures.',
  },
  application: {
    accepted: {
      subject: 'Candidature acceptée : {{event_title}}',
      opening: 'L’emplacement {{spot_label}} est à vous.',
      closing: 'Retrouvez sa facture dans Varangue, onglet Factures.',
    },
    rejected: {
      subject: 'Candidature non retenue : {{event_title}}',
      opening: 'Le centre n’a pas pu retenir votre candidature pour l’emplacement {{spot_label}}.',
      closing: 'Vous pouvez en déposer une autre dans Varangue tant que l’événement est ouvert.',
    },
    cancelled: {
      subject: 'Stand annulé : {{event_title}}',
      opening: 'Le centre a annulé votre stand à l’emplacement {{spot_label}}.',
      closing: 'Pour toute question, écrivez à l’équipe dans Varangue, onglet Messages.',
    },
  },
  fileReceived: {
    submitted: {
      subject: 'Nouveau dossier de domiciliation : {{legal_name}}',
      opening: '{{client_name}} a déposé un dossier pour {{legal_name}}.',
      closing: 'Examinez-le dans Varangue, sous Équipe puis Domiciliation.',
    },
    signed: {
      subject: 'Contrat signé : {{legal_name}}',
      opening: '{{client_name}} a signé le contrat pour {{legal_name}}.',
      closing: 'Activez-le dans Varangue, sous Équipe puis Domiciliation.',
    },
    notice: {
      subject: 'Préavis donné : {{legal_name}}',
      opening: '{{client_name}} a donné son préavis pour {{legal_name}}.',
      closing: 'Le dernier jour figure dans Varangue, sous Équipe puis Domiciliation.',
    },
  },
  file: {
    approved: {
      subject: 'Votre contrat est prêt à signer : {{legal_name}}',
      opening: 'Le centre a approuvé votre dossier pour {{legal_name}}.',
      closing: 'Lisez et signez le contrat dans Varangue, sous Domiciliation.',
    },
    rejected: {
      subject: 'Votre dossier est à corriger : {{legal_name}}',
      opening: 'Le centre n’a pas pu approuver votre dossier pour {{legal_name}}.',
      closing: 'Corrigez-le puis renvoyez-le dans Varangue, sous Domiciliation.',
    },
    active: {
      subject: 'Domiciliation active : {{legal_name}}',
      opening: 'L’entreprise {{legal_name}} est désormais domiciliée au centre.',
      closing: 'Votre attestation et votre contrat signé sont dans Varangue, sous Domiciliation.',
    },
    suspended: {
      subject: 'Domiciliation suspendue : {{legal_name}}',
      opening: 'Le service est suspendu, car cette facture a plus de 15 jours de retard.',
      closing: 'Réglez l’arriéré dans Varangue, onglet Factures : il reprend aussitôt.',
    },
    ended: {
      subject: 'Fin de domiciliation : {{legal_name}}',
      opening: 'L’entreprise {{legal_name}} n’est plus domiciliée au centre.',
      closing: 'Pensez à déclarer sa nouvelle adresse.',
    },
  },
  post: {
    subject: 'Du courrier pour {{legal_name}}',
    opening: 'Un courrier est arrivé pour {{legal_name}}. Expéditeur : {{sender}}.',
    closing: 'Vous pouvez le retirer à l’accueil.',
  },
  issued: {
    subject: 'Facture {{number}}',
    opening: 'Le centre vous a adressé une facture.',
    closing: 'Retrouvez-la dans Varangue, onglet Factures.',
  },
  paid: {
    subject: 'Paiement reçu : facture {{number}}',
    opening: 'Merci, votre paiement est bien arrivé.',
    closing: 'La facture reste dans Varangue, onglet Factures.',
  },
  overdue: {
    subject: 'La facture {{number}} est en retard',
    opening: 'L’échéance de cette facture est dépassée.',
    closing:
      'Réglez-la dans Varangue, onglet Factures. Si vous venez de payer, ignorez ce message.',
  },
  thread: {
    complaint: {
      subject: 'Nouvelle réclamation : {{subject}}',
      opening: '{{author_name}} a déposé une réclamation.',
      closing: 'Répondez dans Varangue, sous Équipe puis Demandes.',
    },
    message: {
      subject: 'Nouveau message : {{subject}}',
      opening: '{{author_name}} a écrit à l’équipe.',
      closing: 'Répondez dans Varangue, sous Équipe puis Demandes.',
    },
  },
  reply: {
    subject: 'Réponse du centre : {{subject}}',
    opening: '{{author_name}} vous a répondu.',
    closing: 'Pour répondre, ouvrez l’onglet Messages de Varangue.',
  },
};
