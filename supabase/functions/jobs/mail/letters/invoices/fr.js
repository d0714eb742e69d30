export default {
  invoice: {
    title: 'Facture {{number}} : {{total_ttc_cents, money}} TTC',
    due: 'Échéance le {{due_date, date}}',
    paid: 'Payée le {{paid_at, date}}',
    reference: 'Référence du paiement : {{reference}}',
    voided: 'Un avoir annule la facture {{number}} : vous n’avez rien à payer.',
    refunded:
      'Un avoir annule la facture {{number}} et le centre vous remboursera {{total_ttc_cents, money}}.',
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
};
