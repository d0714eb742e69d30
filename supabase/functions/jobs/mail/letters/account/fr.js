export default {
  accountDeleted: {
    subject: 'Compte supprimé : ce qui est libéré',
    opening: 'Le compte d’un client a été supprimé. Voici ce qu’il détenait.',
    invoice: 'Réservation annulée. La facture {{invoice_number}} est maintenue.',
    accepted: 'Le stand {{spot_label}} du {{start_date, date}} est libéré.',
    pending:
      'La candidature pour l’emplacement {{spot_label}} du {{start_date, date}} est retirée.',
    contract: 'Le contrat de domiciliation a pris fin aujourd’hui.',
    closing: 'Aucun avoir ni remboursement n’a été émis.',
  },
  detailsCorrected: {
    subject: 'Le centre a corrigé vos coordonnées',
    opening: 'L’équipe a modifié ces informations de votre compte.',
    fields: {
      full_name: 'Nom',
      phone: 'Téléphone',
      company_name: 'Société',
      billing_address: 'Adresse de facturation',
      siren: 'SIREN',
    },
    number: '{{value, phone}}',
    removed: 'Information retirée',
    closing: 'En cas d’erreur, vous pouvez les modifier dans Varangue, onglet Compte.',
  },
};
