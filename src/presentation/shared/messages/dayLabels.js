import i18n from '../../../i18n';
import { capitalize, formatDate } from '../../../utils/format';
import { daysBetween, inReunion, toDay } from '../../../utils/time';

const daysAgo = (instant, today) => today && daysBetween(toDay(instant), today);

const isThisYear = (instant, today) => today && inReunion(instant).isSame(inReunion(today), 'year');

/** Heads a day's messages. */
export const dayHeading = (instant, today) => {
  if (daysAgo(instant, today) === 0) return i18n.t('messages.today');
  if (daysAgo(instant, today) === 1) return i18n.t('messages.yesterday');
  return capitalize(formatDate(instant, isThisYear(instant, today) ? 'longDay' : 'longDate'));
};

/** Dates a thread in a list, in as few words as tell it apart. */
export const shortStamp = (instant, today) => {
  if (daysAgo(instant, today) === 0) return formatDate(instant, 'time');
  if (daysAgo(instant, today) === 1) return i18n.t('messages.yesterday');
  return formatDate(instant, isThisYear(instant, today) ? 'dayMonth' : 'date');
};
