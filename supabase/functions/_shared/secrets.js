import { createHash, timingSafeEqual } from 'node:crypto';

const digest = (text) => createHash('sha256').update(text).digest();

/** Compares in constant time. A secret that is not set matches nothing. */
export const matchesSecret = (given, expected) =>
  Boolean(given && expected) && timingSafeEqual(digest(given), digest(expected));
