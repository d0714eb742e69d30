import { Buffer } from 'node:buffer';

import { serveActions } from '../_shared/http.js';
import { renderRoster } from './renderRoster.js';
import { rosterCsv } from './rosterCsv.js';

serveActions({
  // In base64. It is out of date at the next change, so it is not stored.
  'roster-pdf': async ({ eventId }, { asCaller }) => {
    const [roster, map, { centre, now }] = await Promise.all([
      asCaller('event_roster', { p_event_id: eventId }),
      asCaller('event_map', { p_event_id: eventId }),
      asCaller('home'),
    ]);
    return {
      pdf: Buffer.from(await renderRoster({ roster, map, centre, now })).toString('base64'),
    };
  },
  'roster-csv': async ({ eventId }, { asCaller }) => ({
    csv: rosterCsv(await asCaller('event_roster', { p_event_id: eventId })),
  }),
});
