import moment from 'moment';

const REUNION_OFFSET_MINUTES = 4 * 60;
const DAY_FORMAT = 'YYYY-MM-DD';

/** An instant, or a plain `YYYY-MM-DD` day, on Réunion's clock whatever the phone's zone. */
export const inReunion = (value) => {
  const isPlainDay = typeof value === 'string' && value.length === DAY_FORMAT.length;
  return moment.utc(value).utcOffset(REUNION_OFFSET_MINUTES, isPlainDay);
};

export const toDay = (value) => inReunion(value).format(DAY_FORMAT);

export const addDays = (day, count) => inReunion(day).add(count, 'days').format(DAY_FORMAT);

export const daysBetween = (fromDay, untilDay) =>
  inReunion(untilDay).diff(inReunion(fromDay), 'days');

/** Monday is 1 and Sunday 7. */
export const weekdayOf = (day) => inReunion(day).isoWeekday();

/** The instant at which Réunion's clocks show `HH:mm` on a day. */
export const toInstant = (day, time) => inReunion(day).add(moment.duration(time)).toISOString();

export const mondayOf = (day) => addDays(day, 1 - weekdayOf(day));
