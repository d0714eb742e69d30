export default {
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
};
