import { requireOptionalNativeModule } from 'expo';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addToCalendar } from '../../src/lib/bookingsCalendar';
import { saved } from './standIns/calendar';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(() => ({})),
}));

const morningOf = (day) => ({
  title: 'Salle Mafate',
  location: 'Saint-Denis',
  start: Date.parse(`${day}T04:00:00Z`),
  end: Date.parse(`${day}T08:30:00Z`),
});
const series = ['2040-03-06', '2040-03-13', '2040-03-20'].map(morningOf);

beforeEach(() => {
  jest.clearAllMocks();
  saved.length = 0;
});

test.each(['16.4', '26.0'])(
  'one booking opens the form, with a question only on iOS 16 (%s)',
  async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    expect(await addToCalendar([series[0]])).toBe(Platform.OS === 'ios');
    expect(saved).toMatchObject([{ title: 'Salle Mafate', startDate: '2040-03-06T04:00:00.000Z' }]);
    expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
      Platform.OS === 'ios' && version === '16.4' ? 1 : 0,
    );
  },
);

test('a series goes to the main calendar in one step, and adding it again doubles nothing', async () => {
  await addToCalendar(series.slice(0, 2));
  expect(await addToCalendar(series)).toBe(true);
  expect(saved.map(({ calendarId, startDate }) => [calendarId, Date.parse(startDate)])).toEqual(
    series.map(({ start }) => ['main', start]),
  );
  expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
});

test('denied access, a phone without a calendar and Expo Go each name the cause', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(addToCalendar(series)).rejects.toMatchObject({ code: 'calendar_denied' });
  Calendar.getCalendarsAsync.mockResolvedValueOnce([]);
  await expect(addToCalendar(series)).rejects.toMatchObject({ code: 'calendar_missing' });
  requireOptionalNativeModule.mockReturnValueOnce(null);
  await expect(addToCalendar(series)).rejects.toMatchObject({ code: 'calendar_needs_build' });
  expect(saved).toEqual([]);
});
