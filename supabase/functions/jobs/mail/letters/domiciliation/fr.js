export default {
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
};
