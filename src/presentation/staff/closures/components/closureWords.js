import { capitalize, formatDate } from '../../../../utils/format';
import { addDays } from '../../../../utils/time';

const ANY_SUNDAY = '2023-12-31';

/** Monday is 1, as in the database. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdayName = (weekday, style = 'weekday') =>
  capitalize(formatDate(addDays(ANY_SUNDAY, weekday), style));

export const describeDates = (t, { start_date: start, end_date: end }) =>
  start === end
    ? capitalize(formatDate(start, 'longDate'))
    : t('centre.closures.range', { start, end });
