import { createHash, timingSafeEqual } from 'node:crypto';

import { notSignedIn } from './refusal.js';

const digest = (text) => createHash('sha256').update(text).digest();

/** Compares in constant time. A secret that is not set matches nothing. */
export const matchesSecret = (given, expected) =>
  Boolean(given && expected) && timingSafeEqual(digest(given), digest(expected));

const JOBS_HEADER = 'x-jobs-secret';

export const jobsHeaders = () => ({ [JOBS_HEADER]: Deno.env.get('JOBS_SECRET') });

export const requireJobsSecret = (request) => {
  if (!matchesSecret(request.headers.get(JOBS_HEADER), jobsHeaders()[JOBS_HEADER]))
    throw notSignedIn();
};
