import { one, setClock, sql } from '../../dev/lib/database.js';
import { createAccount, createPerson, newClient, PASSWORD, signIn } from '../../dev/lib/people.js';
import { codeSentBy } from '../support/authCodes.js';
import { button, field, openApp, tab, text } from '../support/browser.js';
import { startOnMonday } from '../support/centre.js';
import { submitThroughFaults } from './support/faults.js';
import { fillIn } from './support/forms.js';
import { storage } from './support/phone.js';
import { expect, test } from './support/test.js';

const EMAIL = 'zoe@example.test';

const trySignIn = async (page, password, email = EMAIL) => {
  await fillIn(page, { 'E-mail': email, Password: password });
  const reply = page.waitForResponse(/functions\/v1\/account/);
  await button(page, 'Sign in').click();
  await reply;
};

test('acceptance 1: an unverified account signs in to “Verify your e-mail”, not Home', async ({
  page,
}) => {
  await newClient().auth.signUp({ email: EMAIL, password: PASSWORD });
  await page.clock.install();
  await openApp(page);
  const first = await codeSentBy(EMAIL, () => trySignIn(page, PASSWORD));
  await expect(text(page, 'Verify your e-mail')).toBeVisible();
  await expect(tab(page, 'Home')).toHaveCount(0);

  await expect(page.getByRole('timer')).toContainText('New code available in');
  await page.clock.fastForward('01:00');
  const second = await codeSentBy(EMAIL, () => button(page, 'Send a new code').click());
  await field(page, 'Code').fill(first);
  await button(page, 'Verify').click();
  await expect(page.getByText('This code is wrong, expired or already used')).toBeVisible();

  await field(page, 'Code').fill(second.replace(/^.../, '$& '));
  await button(page, 'Verify').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('acceptance 2: after 5 wrong passwords, the right one is refused for 15 minutes', async ({
  page,
}) => {
  await startOnMonday();
  await createAccount({ email: EMAIL });
  await openApp(page);
  for (let tries = 1; tries <= 5; tries += 1) await trySignIn(page, `Wrong password ${tries}`);

  await setClock('2040-03-05T06:14:00Z');
  await trySignIn(page, PASSWORD);
  await expect(page.getByRole('timer')).toContainText(
    /Blocked after 5 wrong passwords.*Try again in 0:5\d/,
  );
  await expect(tab(page, 'Home')).toHaveCount(0);

  await field(page, 'E-mail').fill('another@example.test');
  await expect(page.getByRole('timer')).toHaveCount(0);

  await setClock('2040-03-05T06:15:01Z');
  await trySignIn(page, PASSWORD, ' Zoe@Example.TEST ');
  await expect(tab(page, 'Home')).toBeVisible();
});

test('sign-up checks the password as it is typed, and makes one account through faults', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Create an account').click();
  await fillIn(page, {
    'Full name': 'Zoé Técher',
    'E-mail': 'Zoe@Example.test',
    Password: 'abcdefghij',
  });
  await expect(page.getByLabel('At least 10 characters: done')).toBeVisible();
  await expect(page.getByLabel('At least 1 digit: not yet')).toBeVisible();
  await button(page, 'Create my account').click();
  await expect(text(page, 'Use at least 10 characters, with a letter and a digit.')).toBeVisible();

  await field(page, 'Password').fill(PASSWORD);
  const code = await codeSentBy(EMAIL, async () => {
    await submitThroughFaults(page, {
      request: 'signup',
      submit: button(page, 'Create my account'),
      kept: () => expect(field(page, 'Password')).toHaveValue(PASSWORD),
    });
    await field(page, 'Code').waitFor();
  });
  await field(page, 'Code').fill(code);
  await submitThroughFaults(page, { request: 'verify', submit: button(page, 'Verify') });

  await expect(page.getByRole('heading', { name: /, Zoé$/ })).toBeVisible();
  expect(await sql('select email, full_name, email_verified from profiles')).toEqual([
    { email: EMAIL, full_name: 'Zoé Técher', email_verified: true },
  ]);
});

test('whoever signed an address up first, without verifying it, keeps no way in after a restart', async ({
  page,
}) => {
  const squatter = { email: EMAIL, password: 'Squatter12345' };
  await newClient().auth.signUp(squatter);
  await openApp(page, null, '/sign-up');
  await fillIn(page, { 'Full name': 'Zoé Técher', 'E-mail': EMAIL, Password: PASSWORD });
  const code = await codeSentBy(EMAIL, () => button(page, 'Create my account').click());
  await field(page, 'Code').waitFor();
  expect(page.url() + (await storage(page))).not.toContain(PASSWORD);
  await page.reload();
  await fillIn(page, { Code: code, Password: PASSWORD });
  await button(page, 'Verify').click();

  await expect(tab(page, 'Home')).toBeVisible();
  await expect(signIn(EMAIL, squatter.password)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect((await signIn(EMAIL)).email).toBe(EMAIL);
  expect(await one('select full_name from profiles')).toEqual({ full_name: 'Zoé Técher' });
});

test('nor when the owner gives that first code, and their phone stops before the password is set', async ({
  page,
}) => {
  const squatter = { email: EMAIL, password: 'Squatter12345' };
  const code = await codeSentBy(EMAIL, () => newClient().auth.signUp(squatter));
  await page.route('**/auth/v1/user', (route) => route.abort('connectionreset'));
  await openApp(page, null, `/verify-email?email=${EMAIL}`);
  await fillIn(page, { Code: code, Password: PASSWORD });
  await button(page, 'Verify').click();

  await expect
    .poll(() => one('select email_verified from profiles'))
    .toEqual({ email_verified: true });
  await expect(signIn(EMAIL, squatter.password)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('signing in keeps the form through faults, and none counts as a wrong password', async ({
  page,
}) => {
  await createAccount({ email: EMAIL });
  await openApp(page);
  await fillIn(page, { 'E-mail': EMAIL, Password: PASSWORD });
  await submitThroughFaults(page, {
    request: 'account',
    submit: button(page, 'Sign in'),
    kept: () => expect(field(page, 'Password')).toHaveValue(PASSWORD),
  });
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await sql('select from login_attempts where not success')).toEqual([]);
});

test('a forgotten password is reset through faults, and other phones are signed out', async ({
  page,
}) => {
  const otherPhone = await createPerson({ email: EMAIL });
  await openApp(page);
  await field(page, 'E-mail').fill(EMAIL);
  await button(page, 'Forgot password?').click();
  const code = await codeSentBy(EMAIL, async () => {
    await submitThroughFaults(page, { request: 'recover', submit: button(page, 'Send me a code') });
    await field(page, 'Code').waitFor();
  });
  await fillIn(page, { Code: code, 'New password': 'Tamarin97400' });
  await submitThroughFaults(page, {
    request: 'user',
    submit: button(page, 'Save and sign in'),
    kept: () => expect(field(page, 'Code')).toHaveValue(code),
  });

  await expect(tab(page, 'Home')).toBeVisible();
  expect((await signIn(EMAIL, 'Tamarin97400')).id).toBe(otherPhone.id);
  await expect(otherPhone.rpc('home')).rejects.toMatchObject({ code: 'session_ended' });
});

test('a reset that fails after the code leaves no way into the account', async ({ page }) => {
  await createAccount({ email: EMAIL });
  const code = await codeSentBy(EMAIL, () => newClient().auth.resetPasswordForEmail(EMAIL));
  await page.route('**/auth/v1/user', (route) => route.abort());
  await openApp(page, null, `/reset-password?email=${EMAIL}`);
  await fillIn(page, { Code: code, 'New password': 'Tamarin97400' });
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  expect(await storage(page)).not.toContain('access_token');
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
});
