export default {
  invoice: {
    title: 'Facture {{number}} : {{total_ttc_cents, money}} TTC',
    due: 'Échéance le {{due_date, date}}',
    paid: 'Payée le {{paid_at, date}}',
    free: 'Vous n’avez rien à payer.',
    carried: 'Votre paiement y est reporté : il ne reste rien à payer.',
    carriedReversed: 'Un paiement que la facture indique comme reporté a été annulé depuis.',
    partPaid: 'Déjà réglé : {{paid_cents, money}}. Reste à payer : {{balance_cents, money}}.',
    refundOwed: 'Le centre vous remboursera {{cents, money}}.',
    reference: 'Référence du paiement : {{reference}}',
    transfer:
      'Pour régler par virement, rappelez le numéro de facture et utilisez l’IBAN {{iban}}.',
    voided: 'Un avoir annule la facture {{number}} : vous n’avez rien à payer.',
    refunded:
      'Un avoir annule la facture {{number}} et le centre vous remboursera {{cents, money}}.',
  },
  issued: {
    subject: 'Facture {{number}}',
    opening: 'Le centre vous a adressé une facture.',
    closing: 'Retrouvez-la dans Varangue, onglet Factures.',
  },
  invoiceVoided: {
    subject: 'La facture {{number}} est annulée',
    opening: 'Le centre a annulé cette facture.',
    replaced: 'Une autre facture la remplace.',
    closing: 'Retrouvez l’avoir dans Varangue, onglet Factures.',
  },
  paid: {
    subject_one: 'Paiement reçu : facture {{number}}',
    subject_other: 'Paiement reçu : {{count}} factures',
    opening:
      'Merci, votre paiement de {{amount_cents, money}} est bien arrivé le {{paid_at, date}}.',
    share: 'Facture {{number}} : {{share_cents, money}}',
    settled: 'Entièrement réglée',
    left: 'Reste à payer : {{balance_cents, money}}',
    notDue: 'La somme de {{cents, money}} n’était pas due : le centre vous la remboursera.',
    closing: 'Vos factures restent dans Varangue, onglet Factures.',
  },
  paymentReversed: {
    subject: 'Un règlement de {{amount_cents, money}} est annulé',
    opening:
      'Le centre a annulé le règlement de {{amount_cents, money}} qu’il avait enregistré au {{paid_at, date}}.',
    closing: 'Si vous pensez qu’il s’agit d’une erreur, répondez à ce message.',
  },
  refundMade: {
    subject: 'Remboursement de {{cents, money}}',
    opening: 'Le centre vous a remboursé {{cents, money}}.',
    by: {
      card: '{{amount_cents, money}} sur votre carte, le {{refunded_at, date}}',
      transfer: '{{amount_cents, money}} par virement, le {{refunded_at, date}}',
      cheque: '{{amount_cents, money}} par chèque, le {{refunded_at, date}}',
      cash: '{{amount_cents, money}} en espèces, le {{refunded_at, date}}',
    },
    for: 'Facture {{invoice_number}} : {{label}}',
    closing: 'Une banque peut mettre quelques jours à afficher un remboursement.',
  },
  overdue: {
    subject_one: 'La facture {{number}} est en retard',
    subject_other: '{{count}} factures sont en retard',
    opening_one: 'L’échéance de cette facture est dépassée.',
    opening_other: 'L’échéance de ces factures est dépassée. Il reste {{cents, money}} à payer.',
    suspension: 'Sans règlement, votre domiciliation sera suspendue le {{day, date}}.',
    closing:
      'Retrouvez ce qu’il reste à régler dans Varangue, onglet Factures. Si vous venez de payer, ignorez ce message.',
  },
  referenceReused: {
    subject: 'Un paiement par carte n’a pas pu être enregistré : facture {{invoice.number}}',
    opening:
      'Le service de paiement a signalé un paiement de {{amount_cents, money}} de la part de {{buyer_name}}, sous la référence {{reference}}. Un autre paiement porte déjà cette référence : celui-ci a donc été refusé.',
    closing:
      'Le client a peut-être été débité. Demandez à la personne qui gère votre adaptateur de paiement de renvoyer l’avis de paiement avec sa propre référence.',
  },
};
