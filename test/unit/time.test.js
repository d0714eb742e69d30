import fc from 'fast-check';

import i18n from '../../src/i18n';
import { formatDate } from '../../src/utils/format';
import { addDays, daysBetween, toDay, toInstant, weekdayOf } from '../../src/utils/time';

const SEEDED = { seed: 974, numRuns: 300 };
const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});

test('the day and time of any instant agree with the time zone database', () => {
  const reference = new Intl.DateTimeFormat('sv', {
    timeZone: 'Indian/Reunion',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instants, (instant) => {
      const [day, time] = [toDay(instant.toISOString()), formatDate(instant.toISOString(), 'time')];
      expect(`${day} ${time}`).toBe(reference.format(instant));
      expect(toInstant(day, time).slice(0, 16)).toBe(instant.toISOString().slice(0, 16));
    }),
    SEEDED,
  );
});

test('adding days moves the date and the weekday by that many', () => {
  fc.assert(
    fc.property(instants, fc.nat(800), (instant, count) => {
      const day = toDay(instant.toISOString());
      const later = addDays(day, count);
      expect(daysBetween(day, later)).toBe(count);
      expect(weekdayOf(later) % 7).toBe((new Date(day).getUTCDay() + count) % 7);
    }),
    SEEDED,
  );
});

test('French writes the first of the month as 1er', async () => {
  await i18n.changeLanguage('fr');
  expect(formatDate('2027-01-31T20:30:00+00:00', 'longDate')).toBe('lundi 1er février 2027');
});
