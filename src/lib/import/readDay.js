import moment from 'moment';
import 'moment/locale/fr';

import { LANGUAGES } from '../../i18n';
import { addDays, toDay } from '../../utils/time';
import { plainWords } from './plainWords';

// The day that spreadsheets count from.
const DAY_ZERO = '1899-12-30';
const INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const TIME = /[T ]\d{1,2}:\d\d.*$/;

const MONTHS = LANGUAGES.flatMap((language) => moment.localeData(language).months()).flatMap(
  plainWords,
);

const monthOf = (word) => {
  const months = new Set(
    MONTHS.flatMap((name, index) => (name.startsWith(word) ? (index % 12) + 1 : [])),
  );
  return word.length >= 3 && months.size === 1 ? [...months] : [];
};

const dayOf = (year, month, day) => {
  if (!/^(\d\d){1,2}$/.test(year)) return null;
  const fullYear = year.length === 2 ? moment.parseTwoDigitYear(year) : year;
  const date = moment.utc([Number(fullYear), month - 1, Number(day)]);
  return date.isValid() ? date.toISOString().slice(0, 10) : null;
};

/** A date as people and spreadsheets write it, as `YYYY-MM-DD`, or null. `order` is dayFirst or monthFirst. */
export const readDay = (text, order) => {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(DAY_ZERO, parseInt(text, 10));
  if (INSTANT.test(text)) return moment.utc(text, moment.ISO_8601).isValid() ? toDay(text) : null;

  const words = plainWords(text.replace(TIME, ''));
  const numbers = words.filter((word) => /\d/.test(word));
  const [first, second, third] = numbers;
  // In "mar. 3 févr.", the weekday comes first.
  const month = words.flatMap(monthOf).at(-1);
  if (numbers.length !== (month ? 2 : 3)) return null;
  if (month) return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  if (first.length === 4) return dayOf(first, second, third);
  return order === 'monthFirst' ? dayOf(third, first, second) : dayOf(third, second, first);
};

/**
 * Whether these dates put the day or the month first. It is null when they could be read both
 * ways and none of them tells which is meant.
 */
export const orderOf = (texts) => {
  const readings = [...new Set(texts)].map((text) => [
    readDay(text, 'dayFirst'),
    readDay(text, 'monthFirst'),
  ]);
  if (readings.every(([dayFirst, monthFirst]) => dayFirst === monthFirst)) return 'dayFirst';
  const provesDay = readings.some(([dayFirst, monthFirst]) => dayFirst && !monthFirst);
  const provesMonth = readings.some(([dayFirst, monthFirst]) => monthFirst && !dayFirst);
  if (provesDay === provesMonth) return null;
  return provesDay ? 'dayFirst' : 'monthFirst';
};
