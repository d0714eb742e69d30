export default {
  attachments_one: 'Une pièce jointe se trouve dans l’application.',
  attachments_other: '{{count}} pièces jointes se trouvent dans l’application.',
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
