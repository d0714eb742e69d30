import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import i18n from '../i18n';
import { endOtherSessions, fromAuth, sendCode, setPassword } from './authCalls';
import { newPasswordRule } from './authRules';
import { invoke, rpc } from './core/calls';
import { AppError, isRefusal } from './core/errors';
import { enterSession } from './core/session';
import { auth, connectApart } from './core/supabase';

// What a flow carries between its screens and its retries. It holds a password, so it stays in
// memory, out of the drafts and the links.
let flow = {};

// Marks the sign-ups made since this launch, so that the server can tell them from a stranger's.
const LAUNCH_ID = randomUUID();

// The only way into the app, so a session is stored only for a password that works.
const openSession = async ({ email, password }) => {
  const { profile, ...tokens } = await invoke('account', { action: 'sign-in', email, password });
  const { user } = await fromAuth(auth.setSession(tokens));
  flow.redeemed?.client.auth.signOut({ scope: 'local' });
  flow = {};
  await enterSession(user, profile);
};

// A code works once, so a retry after a later step failed goes on with the session it gave.
const redeemCode = async (type, email, token) => {
  if (flow.redeemed?.token !== token || flow.redeemed.email !== email) {
    const client = connectApart();
    await fromAuth(client.auth.verifyOtp({ type, email, token }));
    flow.redeemed = { token, email, client };
  }
  return flow.redeemed.client;
};

const choosePassword = async (client, password) => {
  await setPassword(client.auth, password);
  await endOtherSessions(client.auth);
};

export const sendVerificationCode = (email) => sendCode(auth.resend({ type: 'signup', email }));

/** Opens the app, or sends a code and gives `{ unverified: true }`. */
export const signIn = async (credentials) => {
  try {
    await openSession(credentials);
    return {};
  } catch (error) {
    if (error.code !== 'email_not_confirmed') throw error;
    flow = { typed: credentials };
    await sendVerificationCode(credentials.email);
    return { unverified: true };
  }
};

export const signUp = async ({ name, email, password }) => {
  const options = { data: { full_name: name, language: i18n.language, launch_id: LAUNCH_ID } };
  const { user } = await sendCode(auth.signUp({ email, password, options }));
  if (user?.identities?.length === 0) throw new AppError('email_taken');
  flow = { typed: { email, password } };
};

/** The password just typed for an address. After a restart there is none. */
export const typedPassword = (email) => {
  const password = flow.typed?.email === email ? flow.typed?.password : '';
  return newPasswordRule().isValidSync(password) ? password : '';
};

/** Auth keeps the password and name of an address's first sign-up, which anyone could have made. */
export const verifyEmail = async ({ code, name, ...credentials }) => {
  await invoke('account', {
    action: 'doubt-password',
    email: credentials.email,
    launchId: LAUNCH_ID,
  });
  try {
    const client = await redeemCode('signup', credentials.email, code);
    await choosePassword(client, credentials.password);
    if (name) await rpc('update_profile', { p_full_name: name, p_was: { phone: null } }, client);
  } catch (error) {
    flow.wasCutOff ||= !isRefusal(error);
    // A try whose reply was lost may have used the code up, and the password may work already.
    if (!(flow.wasCutOff && error.code === 'code_invalid')) throw error;
    return openSession(credentials).catch((failure) => {
      if (failure.code === 'invalid_credentials') throw new AppError('code_spent');
      throw failure.code === 'email_not_confirmed' ? error : failure;
    });
  }
  return openSession(credentials);
};

export const sendResetCode = (email) => sendCode(auth.resetPasswordForEmail(email));

export const resetPassword = async ({ email, code, password }) => {
  await choosePassword(await redeemCode('recovery', email, code), password);
  await openSession({ email, password });
};

export const useLegalLinks = () =>
  useQuery({
    queryKey: ['legal-links'],
    queryFn: () => invoke('account', { action: 'legal-links' }),
  }).data;
