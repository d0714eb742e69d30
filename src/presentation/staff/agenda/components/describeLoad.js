/** A day's booked and free half-days, in words. */
export const describeLoad = (t, { booked, free }) =>
  booked + free === 0
    ? t('centre.agenda.closed')
    : t('centre.agenda.load', { count: booked, total: booked + free });
