import { asService, newServiceClient, rpcThrough } from '../_shared/database.js';
import { invalidInput, Refusal } from '../_shared/refusal.js';

// Auth limits tries per IP address, and would otherwise see only this function's. The edge sets
// this header itself, whereas a caller can write anything in x-forwarded-for.
const clientFor = (request) => {
  const address = request.headers.get('cf-connecting-ip');
  return newServiceClient(address ? { 'Sb-Forwarded-For': address } : {});
};

const outcomeOf = (error) => {
  if (!error) return 'right';
  return error.code === 'invalid_credentials' ? 'wrong' : 'unchecked';
};

const AUTH_REFUSALS = {
  email_not_confirmed: () => new Refusal(403, 'email_not_confirmed', 'Verify your e-mail'),
  over_request_rate_limit: () => new Refusal(429, 'auth_busy', 'Too many requests'),
  user_banned: () => new Refusal(403, 'account_barred', 'This account is suspended'),
  validation_failed: () => invalidInput('credentials'),
};

/** Checks a password under the lockout. `refuseWrong(standing)` gives the refusal of a wrong one. */
const openSession = async (auth, { email = null, password }, refuseWrong) => {
  if (typeof password !== 'string' || !password) throw invalidInput('password');
  const attempt = await asService('begin_login_attempt', { p_email: email });
  const { data, error } = await auth.signInWithPassword({ email: attempt.email, password });
  const outcome = outcomeOf(error);
  await asService('end_login_attempt', { p_id: attempt.id, p_outcome: outcome });

  if (outcome === 'wrong') throw refuseWrong(attempt.if_wrong);
  if (error) throw AUTH_REFUSALS[error.code]?.() ?? error;
  return data.session;
};

export const signIn = async (credentials, { request }) => {
  const client = clientFor(request);
  const { access_token, refresh_token } = await openSession(
    client.auth,
    credentials,
    (standing) => new Refusal(400, 'invalid_credentials', 'Wrong e-mail or password', standing),
  );
  return { access_token, refresh_token, profile: await rpcThrough(client)('my_profile') };
};

/** Auth checks a password only by signing in, so the session that this opens is closed at once. */
export const checkPassword = async ({ password }, { request, asCaller }) => {
  const { email } = await asCaller('my_profile');
  const { auth } = clientFor(request);
  await openSession(
    auth,
    { email, password },
    (standing) => new Refusal(400, 'wrong_password', 'Wrong current password', standing),
  );
  await auth.signOut({ scope: 'local' });
};
