import { localStack } from '../../../dev/lib/stack.js';

export const SERVER = `${localStack().apiUrl}/**`;

/** All that the app keeps on the phone, as one text. */
export const storage = (page) => page.evaluate(() => JSON.stringify(localStorage));

export const expireToken = (page) =>
  page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('varangue.session'));
    localStorage.setItem('varangue.session', JSON.stringify({ ...session, expires_at: 1 }));
  });
