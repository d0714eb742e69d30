import { isAuthSessionMissingError } from '@supabase/supabase-js';

import { AppError, unanswered } from './core/errors';

const REFUSALS = {
  email_address_invalid: 'email_refused',
  email_exists: 'email_taken',
  otp_expired: 'code_invalid',
  over_email_send_rate_limit: 'auth_busy',
  over_request_rate_limit: 'auth_busy',
  signup_disabled: 'sign_up_closed',
  user_already_exists: 'email_taken',
  user_banned: 'account_barred',
  validation_failed: 'invalid_input',
  weak_password: 'password_weak',
};

const toAppError = (error) => {
  const refusal = isAuthSessionMissingError(error) ? 'session_ended' : REFUSALS[error.code];
  return refusal ? new AppError(refusal) : unanswered(error.status === 0 ? 'network' : 'server');
};

/** The data of an Auth call, or an AppError. `isDone(error)` spots a refusal to do it twice. */
export const fromAuth = async (call, isDone) => {
  const { data, error } = await call;
  if (error && !isDone?.(error)) throw toAppError(error);
  return data;
};

// Auth has one code for "this address has just had one" and "the project's hourly quota is spent".
// Only the first names a wait.
const wasJustSent = ({ code, message }) =>
  code === 'over_email_send_rate_limit' && /\d+ seconds/.test(message);

/** For a call that e-mails a code. One sent moments ago, by a try whose reply was lost, will do. */
export const sendCode = (call) => fromAuth(call, wasJustSent);

export const setPassword = (auth, password, currentPassword) =>
  fromAuth(
    auth.updateUser({ password, current_password: currentPassword }),
    ({ code }) => code === 'same_password',
  );

export const endOtherSessions = (auth) => fromAuth(auth.signOut({ scope: 'others' }));
