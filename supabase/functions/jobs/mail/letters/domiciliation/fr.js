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
    withdrawn: {
      subject: 'Résiliation annulée : {{legal_name}}',
      opening: '{{client_name}} conserve le contrat pour {{legal_name}}.',
      closing: 'Il continue de se renouveler : vous n’avez rien à faire.',
    },
    resubmitted: {
      subject: 'Dossier de domiciliation corrigé : {{legal_name}}',
      opening: '{{client_name}} a renvoyé le dossier refusé pour {{legal_name}}.',
      closing: 'Voyez ce qui a changé dans Varangue, sous Équipe puis Domiciliation.',
    },
    id: {
      subject: 'Nouvelle pièce d’identité : {{legal_name}}',
      opening: '{{client_name}} a envoyé une pièce d’identité pour {{legal_name}}.',
      closing: 'Vérifiez-la dans Varangue, sous Équipe puis Domiciliation.',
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
    cancelled: {
      subject: 'Domiciliation annulée : {{legal_name}}',
      opening: 'Le centre a mis fin au contrat pour {{legal_name}} avant sa prise d’effet.',
      closing: 'Rien n’a été facturé, et l’entreprise ne peut pas utiliser l’adresse du centre.',
    },
    leaving: {
      subject: 'Votre résiliation est enregistrée : {{legal_name}}',
      opening:
        'La domiciliation de l’entreprise {{legal_name}} prendra fin le {{ends_on, date}} et reste facturée jusque-là.',
      closing: 'Elle devra avoir une nouvelle adresse dès le lendemain.',
    },
    staying: {
      subject: 'Votre résiliation est annulée : {{legal_name}}',
      opening: 'L’entreprise {{legal_name}} reste domiciliée au centre.',
      closing: 'Le contrat continue de se renouveler, au même tarif.',
    },
  },
  idRequested: {
    subject: 'Pièce d’identité à renouveler : {{legal_name}}',
    opening:
      'La pièce d’identité du dirigeant conservée pour {{legal_name}} a expiré le {{expired_on, date}}. La loi impose au centre d’en détenir une en cours de validité.',
    closing: 'Envoyez la nouvelle dans Varangue, sous Domiciliation, ou apportez-la à l’accueil.',
  },
  post: {
    subject: 'Du courrier pour {{legal_name}}',
    opening_one: 'Un pli est arrivé pour {{legal_name}}.',
    opening_other: '{{count}} plis sont arrivés pour {{legal_name}}.',
    closing: 'Vous pouvez retirer votre courrier à l’accueil.',
    sender: 'Expéditeur : {{sender}}',
    kinds: {
      letter: 'Lettre',
      registered: 'Recommandé',
      parcel: 'Colis',
    },
  },
  postWithdrawn: {
    subject: 'Rectificatif sur le courrier pour {{legal_name}}',
    opening: 'Ce pli vous a été annoncé par erreur.',
    closing: 'Inutile de venir le retirer. Vos autres plis éventuels vous attendent toujours.',
  },
  invitation: {
    subject: '{{centre_name}} vous invite sur Varangue',
    opening:
      'Varangue est l’application du centre. Elle vous permet de réserver une salle, de retrouver vos factures et d’écrire à l’équipe.',
    company:
      'Son contrat se poursuit sans changement. Son courrier et son attestation sont dans l’application.',
    closing: 'Créez votre compte avec l’adresse {{email}}, et vous y retrouverez tout.',
  },
};
