import { getRandomValues } from 'expo-crypto';
import { createEvent } from 'ics';

import i18n from '../i18n';
import { AppError } from './core/errors';
import { shareFile } from './files/shareFile';

const calendarFile = (booking, centre) => {
  // ics draws a random id even when it is given one, and Hermes has no Web Crypto.
  globalThis.crypto ??= { getRandomValues };
  const { error, value } = createEvent({
    productId: 'Varangue',
    // The same booking added twice stays one event.
    uid: `${booking.id}@varangue`,
    title: booking.room.name,
    description: i18n.t('rooms.booking.calendarNote', { number: booking.invoice.number }),
    location: [centre?.name, centre?.address].filter(Boolean).join('\n').replace(/\n/g, ', '),
    start: Date.parse(booking.starts_at),
    end: Date.parse(booking.ends_at),
    status: 'CONFIRMED',
  });
  if (error) throw error;
  return {
    name: `${booking.room.name} ${booking.date}.ics`,
    mime: 'text/calendar',
    content: value,
  };
};

/** Shares the booking as an .ics file. Its times are in UTC, so any calendar shows them right. */
export const addToCalendar = async (booking, centre) => {
  try {
    await shareFile(calendarFile(booking, centre));
  } catch {
    throw new AppError('calendar_failed');
  }
};
