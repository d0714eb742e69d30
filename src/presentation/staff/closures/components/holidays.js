import holidaysOfFrance from '@socialgouv/jours-feries';
import moment from 'moment';

import { addDays, weekdayOf } from '../../../../utils/time';

const CODES = {
  "Jour de l'an": 'newYear',
  'Lundi de Pâques': 'easterMonday',
  'Fête du travail': 'labour',
  'Victoire des alliés': 'victory',
  Ascension: 'ascension',
  'Lundi de Pentecôte': 'whitMonday',
  'Fête Nationale': 'national',
  Assomption: 'assumption',
  Toussaint: 'allSaints',
  Armistice: 'armistice',
  Noël: 'christmas',
};
const YEAR_DAYS = 365;

const holidaysOf = (year) => [
  ...Object.entries(holidaysOfFrance(year)).map(([name, midnight]) => ({
    code: CODES[name],
    // Noon, because the library's midnight is an hour out after a change of the phone's clocks.
    date: moment(midnight).add(12, 'hours').format('YYYY-MM-DD'),
  })),
  { code: 'abolition', date: `${year}-12-20` },
];

/** Réunion's public holidays in the year that starts `today`, in order. */
export const holidaysFrom = (today) => {
  const year = Number(today.slice(0, 4));
  return [year, year + 1]
    .flatMap(holidaysOf)
    .filter(({ date }) => date >= today && date < addDays(today, YEAR_DAYS))
    .sort((a, b) => a.date.localeCompare(b.date));
};

/** Those on which some room can still be booked, given the reply of `staff_closures`. */
export const openHolidays = ({ today, items, open_weekdays: weekdays }) => {
  const whole = items.filter((closure) => !closure.room_id && closure.slot === 'DAY');
  return holidaysFrom(today).filter(
    ({ date }) =>
      weekdays.includes(weekdayOf(date)) &&
      !whole.some((closure) => closure.start_date <= date && date <= closure.end_date),
  );
};
