import { dayFromToday, restoreClock, shiftClock, sql } from '../lib/database.js';
import { createPerson } from '../lib/people.js';
import bookings from './bookings.js';
import callers from './callers.js';
import { setUpCentre } from './centre.js';
import closures from './closures.js';
import documents from './documents.js';
import domiciliation from './domiciliation.js';
import history from './history/index.js';
import invoices from './invoices.js';
import { LOGINS } from './logins.js';
import marketLife from './marketLife.js';
import messages from './messages.js';
import popup from './popup.js';
import { createRooms } from './rooms.js';

// Each story gives steps, `{ daysAgo, run }`.
const STORIES = [
  documents,
  bookings,
  closures,
  popup,
  marketLife,
  domiciliation,
  messages,
  invoices,
  history,
  callers,
];

/** Replays the centre's last months through the real API, so the demo obeys every rule. */
export const loadDemo = async () => {
  await setUpCentre();
  const people = {};
  for (const [who, profile] of Object.entries(LOGINS)) {
    people[who] = await createPerson({
      language: 'fr',
      created_at: await dayFromToday(-180),
      ...profile,
    });
  }
  const demo = { people, rooms: await createRooms(people.staff), documents: {} };

  const steps = STORIES.flatMap((story) => story(demo)).sort((a, b) => b.daysAgo - a.daysAgo);
  try {
    for (const { daysAgo, run } of steps) {
      await shiftClock(`${-daysAgo} days`);
      await run();
    }
  } finally {
    await restoreClock();
  }
  await sql('delete from private.outbox');
};
