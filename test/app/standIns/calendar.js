import { Platform } from 'react-native';

/** The events on the phone, with their dates as text. */
export const saved = [];

const save = (event) => saved.push(JSON.parse(JSON.stringify(event)));

const main = { id: 'main', allowsModifications: true, isPrimary: true };

export const requestCalendarPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getDefaultCalendarAsync = async () => main;
export const getCalendarsAsync = jest.fn(async () => [
  { id: 'holidays', allowsModifications: false, isPrimary: true },
  { id: 'family', allowsModifications: true },
  main,
]);
export const getEventsAsync = async () => [...saved];
export const createEventAsync = async (calendarId, event) => save({ ...event, calendarId });
export const createEventInCalendarAsync = jest.fn(async (event) => {
  save(event);
  return { action: Platform.OS === 'ios' ? 'saved' : 'done' };
});
