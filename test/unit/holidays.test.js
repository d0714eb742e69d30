import {
  holidaysFrom,
  openHolidays,
} from '../../src/presentation/staff/closures/components/holidays';

const daysOf = (holidays) => holidays.map(({ date }) => date.slice(5)).join(' ');

test('Réunion has twelve public holidays in 2027, each with a name', () => {
  const holidays = holidaysFrom('2027-01-01');
  expect(daysOf(holidays)).toBe(
    '01-01 03-29 05-01 05-06 05-08 05-17 07-14 08-15 11-01 11-11 12-20 12-25',
  );
  expect(holidays.filter(({ code }) => !code)).toEqual([]);
});

test('a holiday on which the whole centre is already closed is not offered', () => {
  const closure = { start_date: '2027-05-01', end_date: '2027-11-30', slot: 'DAY', room_id: null };
  const oneRoom = { ...closure, end_date: '2027-12-31', room_id: 'a room' };
  const centre = { today: '2027-04-20', open_weekdays: [1, 2, 3, 4, 5], items: [closure, oneRoom] };
  expect(daysOf(openHolidays(centre))).toBe('12-20 04-17');
});
