const TO_STAFF = { closing: 'Répondez dans Varangue, sous Équipe puis Demandes.' };
const TO_CLIENT = {
  closing: 'Pour répondre, ouvrez l’onglet Messages de Varangue.',
  closing_byMail: 'Vous pouvez répondre à cet e-mail ou appeler le centre.',
};

export default {
  attachments_one: 'Une pièce jointe se trouve dans l’application.',
  attachments_other: '{{count}} pièces jointes se trouvent dans l’application.',
  thread: {
    complaint: {
      subject: 'Nouvelle réclamation : {{subject}}',
      opening: '{{author_name}} a déposé une réclamation.',
      ...TO_STAFF,
    },
    message: {
      subject: 'Nouveau message : {{subject}}',
      opening: '{{author_name}} a écrit à l’équipe.',
      ...TO_STAFF,
    },
  },
  clientReply: {
    subject: 'Nouvelle réponse : {{subject}}',
    opening: '{{author_name}} a écrit à nouveau.',
    ...TO_STAFF,
  },
  staffMessage: {
    subject: 'Message du centre : {{subject}}',
    opening: '{{author_name}} vous a écrit.',
    ...TO_CLIENT,
  },
  reply: {
    subject: 'Réponse du centre : {{subject}}',
    opening: '{{author_name}} vous a répondu.',
    ...TO_CLIENT,
  },
};
