import { randomUUID } from 'node:crypto';

import { LOGINS } from '../../../dev/demo/logins.js';
import { sql } from '../../../dev/lib/database.js';
import { answering, button, field } from '../../support/browser.js';

const path = '/account';
const deletion = '/account/delete';

const opening = (key) => (page, t) => page.getByRole('button', { name: t(key) }).click();

const failingAfter = (failures) => async (page, t) => {
  const email = `client.${randomUUID().slice(0, 6)}@varangue.test`;
  await sql('insert into login_attempts (email) select $1 from generate_series(1, $2)', [
    email,
    failures,
  ]);
  await field(page, t('auth.email')).fill(email);
  await field(page, t('auth.password.label')).fill('not-the-one');
  await button(page, t('auth.signIn.action')).click();
  await page.getByRole('alert').or(page.getByRole('timer')).waitFor();
};

// Everyone in the demo who holds something also owes something, which would block the deletion.
const holdingEverything = (page) =>
  page.route('**/deletion_preview', (route) =>
    route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: {
        blockers: [],
        bookings: 3,
        refundable_bookings: 2,
        stalls: 1,
        applications: 1,
        contracts: 1,
      },
    }),
  );

export default [
  { name: 'account-sign-in', path: '/' },
  { name: 'account-sign-in-wrong', path: '/', act: failingAfter(2) },
  { name: 'account-sign-in-locked', path: '/', act: failingAfter(5) },
  { name: 'account-sign-in-offline', path: '/', act: (page) => page.context().setOffline(true) },
  {
    name: 'account-sign-up',
    path: '/sign-up',
    act: async (page, t) => {
      await page.getByRole('link').first().waitFor();
      await field(page, t('auth.password.label')).fill('letchi97');
    },
  },
  { name: 'account-sign-up-errors', path: '/sign-up', act: opening('auth.signUp.action') },
  {
    name: 'account-verify',
    path: `/verify-email?email=${LOGINS.longName.email}`,
    act: (page, t) => field(page, t('auth.code.label')).fill('974021'),
  },
  {
    name: 'account-session-ended',
    as: 'client',
    path: '/',
    act: async (page, t) => {
      await page.route('**/rpc/home', (route) =>
        route.fulfill({
          status: 401,
          headers: { 'access-control-allow-origin': '*' },
          json: { code: 'PT401', hint: 'session_ended', details: '{}' },
        }),
      );
      await page.reload();
      await page.getByText(t('auth.ended.elsewhere.title')).waitFor();
    },
  },
  { name: 'account-forgot', path: '/forgot-password' },
  { name: 'account-reset', path: `/reset-password?email=${LOGINS.client.email}` },
  { name: 'account-tab', as: 'client', path, states: true },
  { name: 'account-tab-new', as: 'newcomer', path },
  { name: 'account-tab-long', as: 'longName', path },
  { name: 'account-details', as: 'client', path, act: opening('account.details.title') },
  { name: 'account-billing', as: 'longName', path, act: opening('account.billing.title') },
  {
    name: 'account-billing-printed',
    as: 'client',
    path,
    act: async (page, t) => {
      await opening('account.billing.title')(page, t);
      await field(page, t('account.billing.company')).fill('陈美玲 Ah-Kiem ☕');
      await page.getByText(t('account.billing.printedAs')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'account-language', as: 'client', path, act: opening('account.language.title') },
  { name: 'account-password', as: 'client', path, act: opening('account.password.title') },
  { name: 'account-sign-out', as: 'staff', path, act: opening('account.signOut.action') },
  { name: 'account-data', as: 'client', path: '/account/data' },
  { name: 'account-delete', as: 'newcomer', path: deletion, states: true },
  { name: 'account-delete-blocked', as: 'client', path: deletion },
  {
    name: 'account-delete-contract',
    as: 'newcomer',
    path: deletion,
    before: answering('deletion_preview', (preview) => ({
      ...preview,
      blockers: [
        { code: 'deletion_contract_term', details: { legal_name: 'Vacoa', until: '2027-06-09' } },
        { code: 'deletion_period_begun', details: { legal_name: 'Vacoa', since: '2027-04-10' } },
        { code: 'from_a_newer_server', message: 'A locker is still rented', details: {} },
      ],
    })),
    act: (page) => page.getByText('A locker is still rented').waitFor(),
  },
  { name: 'account-delete-staff', as: 'staff', path: deletion },
  {
    name: 'account-delete-confirm',
    as: 'client',
    path: deletion,
    before: holdingEverything,
    act: opening('account.deletion.action'),
  },
];
