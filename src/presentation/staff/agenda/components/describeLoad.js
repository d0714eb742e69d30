/** A day's booked and free half-days, in words. */
export const describeLoad = (t, { booked, free }) =>
  booked + free === 0
    ? t('staffRooms.agenda.closed')
    : t('staffRooms.agenda.load', { count: booked, total: booked + free });
