import { useQuery } from '@tanstack/react-query';

import i18n from '../i18n';
import { saveDetails } from './account';
import { endOtherSessions, fromAuth, sendCode, setPassword } from './authCalls';
import { invoke } from './core/calls';
import { AppError, isRefusal } from './core/errors';
import { enterSession } from './core/session';
import { supabase } from './core/supabase';

// What a flow carries between its screens and its retries. It holds a password, so it stays in
// memory, out of the drafts and the links.
let flow = {};

const finish = (user) => {
  flow = {};
  return enterSession(user.id);
};

const openSession = async ({ email, password }) => {
  const tokens = await invoke('account', { action: 'sign-in', email, password });
  return (await fromAuth(supabase.auth.setSession(tokens))).user;
};

// A code works once, so a retry after a later step failed goes on with the session it gave.
const redeemCode = async (type, email, token) => {
  if (flow.redeemed?.token !== token) {
    const { user } = await fromAuth(supabase.auth.verifyOtp({ type, email, token }));
    flow.redeemed = { token, user };
  }
  return flow.redeemed.user;
};

export const sendVerificationCode = (email) =>
  sendCode(supabase.auth.resend({ type: 'signup', email }));

/** Opens the app, or sends a code and gives `{ unverified: true }`. */
export const signIn = async (credentials) => {
  try {
    await finish(await openSession(credentials));
    return {};
  } catch (error) {
    if (error.code !== 'email_not_confirmed') throw error;
    flow = { typed: credentials };
    await sendVerificationCode(credentials.email);
    return { unverified: true };
  }
};

export const signUp = async ({ name, email, password }) => {
  const options = { data: { full_name: name, language: i18n.language } };
  const { user } = await sendCode(supabase.auth.signUp({ email, password, options }));
  if (user?.identities?.length === 0) throw new AppError('email_taken');
  flow = { typed: { name, email, password } };
};

export const verifyEmail = async ({ email, code }) => {
  const typed = flow.typed?.email === email ? flow.typed : null;
  const user = await redeemCode('signup', email, code).catch((error) => {
    flow.wasCutOff ||= !isRefusal(error);
    if (!(typed && flow.wasCutOff && error.code === 'code_invalid')) throw error;
    // A try whose reply was lost may have used the code up, in which case the password now works.
    return openSession(typed).catch((failure) => {
      throw isRefusal(failure) ? error : failure;
    });
  });
  // Auth keeps the password and name of an address's first sign-up, which anyone could have made.
  if (typed?.name) await Promise.all([setPassword(typed.password), saveDetails(typed)]);
  await finish(user);
};

export const sendResetCode = (email) => sendCode(supabase.auth.resetPasswordForEmail(email));

export const resetPassword = async ({ email, code, password }) => {
  const user = await redeemCode('recovery', email, code);
  await setPassword(password);
  await endOtherSessions();
  await finish(user);
};

export const useLegalLinks = () =>
  useQuery({
    queryKey: ['legal-links'],
    queryFn: () => invoke('account', { action: 'legal-links' }),
  }).data;
