import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { AppError } from './core/errors';

// Before this version, iOS shows its event form only to an app that may use the calendar.
const IOS_WITH_OPEN_FORM = 17;

const detailsOf = ({ title, description, location, start, end }) => ({
  title,
  notes: description ?? '',
  location,
  startDate: new Date(start),
  endDate: new Date(end),
  timeZone: 'Indian/Reunion',
});

const requireAccess = async (Calendar) => {
  const { granted } = await Calendar.requestCalendarPermissionsAsync();
  if (!granted) throw new AppError('calendar_denied');
};

// Android never says whether its form was saved.
const addOne = async (Calendar, event) => {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < IOS_WITH_OPEN_FORM) {
    await requireAccess(Calendar);
  }
  const { action } = await Calendar.createEventInCalendarAsync(detailsOf(event));
  return action === 'saved';
};

const addMissing = async (Calendar, events) => {
  await requireAccess(Calendar);
  const calendars = (await Calendar.getCalendarsAsync('event')).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
  if (calendars.length === 0) throw new AppError('calendar_missing');
  const target =
    Platform.OS === 'ios'
      ? await Calendar.getDefaultCalendarAsync()
      : (calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0]);

  const present = await Calendar.getEventsAsync(
    calendars.map(({ id }) => id),
    new Date(Math.min(...events.map(({ start }) => start))),
    new Date(Math.max(...events.map(({ end }) => end))),
  );
  const isPresent = ({ title, start }) =>
    present.some((other) => other.title === title && Date.parse(other.startDate) === start);
  for (const event of events) {
    if (!isPresent(event)) await Calendar.createEventAsync(target.id, detailsOf(event));
  }
  return true;
};

/**
 * Opens the system's form for one event, or writes several straight to the phone's calendar.
 * Says whether they are known to be there.
 */
export const addToCalendar = async (events) => {
  // Expo Go lacks the module, and loading it there is a crash.
  if (!requireOptionalNativeModule('ExpoCalendar')) throw new AppError('calendar_needs_build');
  const Calendar = require('expo-calendar/legacy');
  try {
    return await (events.length === 1 ? addOne(Calendar, events[0]) : addMissing(Calendar, events));
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('calendar_missing');
  }
};
