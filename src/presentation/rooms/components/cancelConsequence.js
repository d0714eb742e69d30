import i18n from '../../../i18n';

/** What cancelling will do to a booking's invoice. */
export const cancelConsequence = ({ invoice }) =>
  i18n.t(
    invoice.status === 'paid' && invoice.total_ttc_cents > 0
      ? 'rooms.cancel.refunded'
      : 'rooms.cancel.voided',
    { number: invoice.number, amount: invoice.total_ttc_cents },
  );
