import { one, setClock, sql } from '../../dev/lib/database.js';
import {
  createAccount,
  createPerson,
  newClient,
  PASSWORD,
  signedOut,
  signIn,
} from '../../dev/lib/people.js';
import { runJobs } from '../../dev/lib/stack.js';
import { codeSentBy } from '../support/authCodes.js';
import { countRows } from '../support/fixtures.js';

const email = 'client@example.test';
const WRONG = 'Wrong-password-1';
const START = Date.parse('2027-03-01T08:00:00Z');

const atMinute = (minutes, seconds = 0) => setClock(START + (minutes * 60 + seconds) * 1000);

const attempt = (password, address = email) =>
  signedOut()
    .invoke('account', { action: 'sign-in', email: address, password })
    .then(
      (tokens) => ({ code: 'signed_in', tokens }),
      ({ code, details }) => ({ code, ...details }),
    );

const fail = async (times, address) => {
  for (let count = 0; count < times; count += 1) {
    expect((await attempt(WRONG, address)).code).toBe('invalid_credentials');
  }
};

const expectOpen = async () => expect((await attempt(PASSWORD)).code).toBe('signed_in');

test('the right password gives tokens for that account, however the address is typed', async () => {
  const { id } = await createAccount({ email });
  const { tokens } = await attempt(PASSWORD, ' Client@Example.TEST ');
  expect((await newClient().auth.setSession(tokens)).data.user.id).toBe(id);
});

test('20 simultaneous wrong passwords get 5 tries', async () => {
  await createAccount({ email });
  const outcomes = await Promise.all(Array.from({ length: 20 }, () => attempt(WRONG)));
  expect(outcomes.map(({ code }) => code).sort()).toEqual([
    ...Array(15).fill('account_locked'),
    ...Array(5).fill('invalid_credentials'),
  ]);
  expect(await countRows('login_attempts where not success and not in_flight')).toBe(5);
});

test('failures in any letter case lock one account, against Auth itself too', async () => {
  const [client, other] = [await createPerson({ email }), await createAccount()];
  await fail(3, 'Client@Example.test');
  await fail(2);

  expect((await attempt(PASSWORD)).code).toBe('account_locked');
  await expect(signIn(email)).rejects.toThrow();
  expect((await attempt(PASSWORD, other.email)).code).toBe('signed_in');
  expect((await newClient().auth.refreshSession(client.session)).error).toBeNull();
});

test('the fifth try may be the right one, and starts the count again', async () => {
  await createAccount({ email });
  await fail(4);
  await expectOpen();
  expect(await attempt(WRONG)).toMatchObject({ tries_left: 4, locked_seconds: 0 });
});

test('the lock lasts 15 minutes from the fifth failure, whatever is tried meanwhile', async () => {
  await createAccount({ email });
  await atMinute(0);
  await fail(4);
  await atMinute(14, 59);
  expect(await attempt(WRONG)).toEqual({
    code: 'invalid_credentials',
    tries_left: 0,
    locked_seconds: 900,
  });

  await atMinute(20);
  expect(await attempt(WRONG)).toEqual({ code: 'account_locked', locked_seconds: 599 });
  await atMinute(29, 58);
  expect(await attempt(PASSWORD)).toEqual({ code: 'account_locked', locked_seconds: 1 });
  await atMinute(29, 59);
  expect(await attempt(WRONG)).toMatchObject({ tries_left: 4, locked_seconds: 0 });
  await expectOpen();
});

test('a failure stops counting after 15 minutes', async () => {
  await createAccount({ email });
  await atMinute(0);
  await fail(1);
  await atMinute(15);
  await fail(4);
  await expectOpen();
});

test('an unknown address gets the same answers as a known one', async () => {
  await createAccount({ email });
  await atMinute(0);
  for (let count = 0; count < 6; count += 1) {
    expect(await attempt(WRONG, 'nobody@example.test')).toEqual(await attempt(WRONG));
  }
});

test('a fifth try that never ends locks Auth too', async () => {
  await createAccount({ email });
  await atMinute(0);
  await fail(4);
  await sql('select begin_login_attempt($1)', [email]);
  await atMinute(2);
  await expect(signIn(email)).rejects.toThrow();
});

test('a right reset code lifts the lock; asking for one or guessing does not', async () => {
  await createAccount({ email });
  await fail(5);
  const { auth } = newClient();
  const token = await codeSentBy(email, () => auth.resetPasswordForEmail(email));
  await auth.verifyOtp({ type: 'recovery', email, token: `${token}0` });
  expect((await attempt(PASSWORD)).code).toBe('account_locked');

  expect((await auth.verifyOtp({ type: 'recovery', email, token })).error).toBeNull();
  await expectOpen();
});

test('someone who locked an address before it had an account can still verify it', async () => {
  await fail(5);
  const { auth } = newClient();
  const token = await codeSentBy(email, () => auth.signUp({ email, password: PASSWORD }));
  expect((await attempt(PASSWORD)).code).toBe('account_locked');
  expect((await auth.verifyOtp({ type: 'signup', email, token })).error).toBeNull();
});

test('an unverified account gets no session, and its tries are not failures', async () => {
  await newClient().auth.signUp({ email, password: PASSWORD });
  for (let count = 0; count < 6; count += 1) {
    expect(await attempt(PASSWORD)).toEqual({ code: 'email_not_confirmed' });
  }
  expect(await countRows('auth.sessions')).toBe(0);
});

test.each([
  [{ email }, 'invalid_input'],
  [{ email, password: 1234567890 }, 'invalid_input'],
  [{ password: PASSWORD }, 'text_required'],
  [{ email: `${'a'.repeat(250)}@example.test`, password: PASSWORD }, 'text_too_long'],
])('malformed credentials %# are refused and not counted', async (input, code) => {
  await expect(
    signedOut().invoke('account', { action: 'sign-in', ...input }),
  ).rejects.toMatchObject({ code });
  expect(await countRows('login_attempts')).toBe(0);
});

test('a wrong current password counts towards the lockout; a right one leaves no session', async () => {
  const client = await createPerson({ email });
  const check = (password) => client.invoke('account', { action: 'check-password', password });
  await check(PASSWORD);
  expect(await countRows('auth.sessions')).toBe(1);

  await fail(4);
  await expect(check(WRONG)).rejects.toMatchObject({ code: 'wrong_password' });
  await expect(check(PASSWORD)).rejects.toMatchObject({ code: 'account_locked' });
  expect((await attempt(PASSWORD)).code).toBe('account_locked');
});

// The local Auth runs no hooks, so these call it with the event that Auth sends.
const hook = async ({ id }, valid) =>
  (await one('select private.count_password_try($1) as reply', [{ user_id: id, valid }])).reply;

test('with Auth’s hook, guesses sent straight to Auth lock the account and learn nothing more', async () => {
  const client = await createAccount({ email });
  const replies = await Promise.all(Array.from({ length: 8 }, () => hook(client, false)));
  expect(replies.filter(({ decision }) => decision === 'continue')).toHaveLength(5);
  expect((await attempt(PASSWORD)).code).toBe('account_locked');

  const refusal = await hook(client, true);
  expect(refusal).toMatchObject({ decision: 'reject', should_logout_user: false });
  expect(await hook(client, false)).toEqual(refusal);
  expect(await countRows('login_attempts')).toBe(5);
});

test('with Auth’s hook, a try through the account function counts once, and may be the right fifth', async () => {
  const client = await createAccount({ email });
  for (const outcome of ['wrong', 'wrong', 'wrong', 'wrong', 'right']) {
    const { begun } = await one('select begin_login_attempt($1) as begun', [email]);
    expect(await hook(client, outcome === 'right')).toEqual({ decision: 'continue' });
    await sql('select end_login_attempt($1, $2)', [begun.id, outcome]);
  }
  expect(await countRows('login_attempts')).toBe(5);
  await hook(client, false);
  expect(await attempt(WRONG)).toMatchObject({ tries_left: 3 });
});

test('the jobs forget attempts after 30 days', async () => {
  await atMinute(0);
  await fail(1);
  await atMinute(2);
  await fail(1);
  await atMinute(30 * 24 * 60 + 1);
  await runJobs();
  expect(await countRows('login_attempts')).toBe(1);
});
