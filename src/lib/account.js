import { endOtherSessions, setPassword } from './authCalls';
import { invoke, rpc } from './core/calls';
import { useRpc } from './core/queries';
import { patchPart } from './core/replies';
import { currentUserId, loseSession } from './core/session';
import { auth } from './core/supabase';
import { applyLanguage } from './language';

const editProfile = async (name, args, { cache, was }) =>
  patchPart(cache, ['home'], 'profile', await rpc(name, { ...args, p_was: was }));

export const saveDetails = ({ name, phone }, write) =>
  editProfile('update_profile', { p_full_name: name, p_phone: phone }, write);

export const saveBilling = (details, write) =>
  editProfile(
    'update_billing',
    {
      p_company_name: details.company_name,
      p_billing_address: details.billing_address,
      p_siren: details.siren,
    },
    write,
  );

/** The profile's language is that of the e-mails. */
export const saveLanguage = async ({ language }) => {
  await rpc('set_language', { p_language: language });
  await applyLanguage(language);
};

const checkPassword = (password) => invoke('account', { action: 'check-password', password });

/** One password change, to call again until it succeeds. */
export const startPasswordChange = () => {
  let sent;
  return async ({ current, password }) => {
    try {
      await checkPassword(current);
      sent = password;
      await setPassword(auth, password, current);
    } catch (error) {
      if (error.code !== 'wrong_password' || sent !== password) throw error;
      // An earlier try may have made the change and lost its reply.
      await checkPassword(password);
    }
    await endOtherSessions(auth);
  };
};

export const useDeletionPreview = () => useRpc('deletion_preview');

export const deleteAccount = async ({ password }) => {
  const userId = currentUserId();
  await invoke('account', { action: 'delete', password });
  // A late reply must not sign out whoever has the phone by then.
  if (currentUserId() === userId) loseSession({ is_deleted: true });
};
