import assert from 'node:assert/strict';

import { startMailCatcher } from '../../dev/lib/mailCatcher.js';
import { runJobs } from '../../dev/lib/stack.js';

/** The address of the centre that `setUpCentre` makes. */
export const CENTRE = 'accueil@varangue.test';

const UNFILLED = /\{\{|undefined|null|NaN|Invalid Date|\[object/;

/**
 * The mails that reach the server while `work` runs. One with a gap in its text fails the test,
 * unless `asTyped`. Other options are the mail catcher's.
 */
export const delivered = async ({ work = () => runJobs(), onMail, asTyped, ...options } = {}) => {
  const mails = [];
  const catcher = await startMailCatcher({
    ...options,
    onMail: (mail, session) => {
      mails.push({ ...mail, to: mail.to.value[0].address });
      return onMail?.(mails.at(-1), { session, hangUp: catcher.hangUp });
    },
  });
  await work().finally(catcher.stop);
  if (!asTyped) {
    for (const { subject, text, html } of mails)
      assert.doesNotMatch(subject + text + html, UNFILLED);
  }
  return mails;
};

export const subjectsFor = (mails, address) =>
  mails.filter(({ to }) => to === address).map(({ subject }) => subject.replace(/\s/g, ' '));
