import i18n from '../../../../i18n';
import { capitalize, formatDate } from '../../../../utils/format';
import { addDays, inReunion } from '../../../../utils/time';

const ANY_SUNDAY = '2023-12-31';

/** Monday is 1, as in the database. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdayName = (weekday, style = 'weekday') =>
  capitalize(formatDate(addDays(ANY_SUNDAY, weekday), style));

export const describeDates = (t, { start_date: start, end_date: end }) => {
  if (start === end) return capitalize(formatDate(start, 'longDate'));
  // The first day leaves out what the last one says for both.
  const share = (unit) => inReunion(start).isSame(inReunion(end), unit);
  const style = (share('month') && 'dayNumber') || (share('year') ? 'dayMonth' : 'date');
  return t('staffRooms.closures.range', { start: formatDate(start, style), end });
};

export const closedToast = ({ bookings_hit: count }) => [
  i18n.t('common.saved'),
  i18n.t(count > 0 ? 'staffRooms.closures.standing' : 'staffRooms.closures.noneHit', { count }),
];
