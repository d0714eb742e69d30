export const TYPES = {
  invoice: 'Facture',
  credit_note: 'Avoir',
  payment: 'Paiement',
  refund: 'Remboursement',
  reversal: 'Paiement annulé',
  carry: 'Paiement reporté',
  release: 'Paiement à rembourser',
};

export const METHODS = { card: 'Carte', transfer: 'Virement', cheque: 'Chèque', cash: 'Espèces' };

export const ACTIVITIES = {
  room: 'Salles',
  stall: 'Stands',
  domiciliation: 'Domiciliation',
  other: 'Autres',
};

/** Each has its number in the centre's `account_<name>` setting. */
export const ACCOUNTS = {
  clients: 'Clients',
  room: 'Location de salles',
  stall: 'Location de stands',
  domiciliation: 'Domiciliation',
  other: 'Autres prestations',
  vat_pending: 'TVA en attente d’encaissement',
  vat_collected: 'TVA collectée',
  transfer: 'Banque',
  card: 'Cartes à encaisser',
  cheque: 'Chèques à encaisser',
  cash: 'Caisse',
};

export const JOURNALS = {
  VE: 'Ventes',
  BQ: 'Banque',
  CA: 'Caisse',
  OD: 'Opérations diverses',
};
