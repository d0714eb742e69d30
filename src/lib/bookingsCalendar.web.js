import { toDay } from '../utils/time';
import { shareFile } from './files/shareFile';

/** Downloads the events as one .ics file. Its times are in UTC, so any calendar shows them right. */
export const addToCalendar = async (events) => {
  const { createEvents } = await import('ics');
  const { error, value } = createEvents(events, { productId: 'Varangue' });
  if (error) throw error;
  const [{ title, start }] = events;
  await shareFile({ name: `${title} ${toDay(start)}.ics`, mime: 'text/calendar', content: value });
  return false;
};
