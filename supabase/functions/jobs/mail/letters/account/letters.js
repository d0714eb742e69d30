import { letter } from '../common/letter.js';

const linesOf = (field, value, t) =>
  field === 'phone' ? [t('detailsCorrected.number', { value })] : value.split('\n');

export default {
  account_deleted: ({ bookings, stalls, contracts }, t) =>
    letter(
      t,
      'accountDeleted',
      {},
      {
        items: [
          ...bookings.map((booking) => ({
            title: booking.room_name,
            lines: [t('slot', booking), t('accountDeleted.invoice', booking)],
          })),
          ...stalls.map((stall) => ({
            title: stall.event_title,
            lines: [t(`accountDeleted.${stall.status}`, stall)],
          })),
          ...contracts.map((contract) => ({
            title: contract.legal_name,
            lines: [t('accountDeleted.contract')],
          })),
        ],
        link: 'staff',
      },
    ),
  details_corrected: ({ changes }, t) =>
    letter(
      t,
      'detailsCorrected',
      {},
      {
        items: Object.entries(changes).map(([field, value]) => ({
          title: t(`detailsCorrected.fields.${field}`),
          lines: value ? linesOf(field, value, t) : [t('detailsCorrected.removed')],
        })),
        link: 'account',
      },
    ),
};
