import { endOtherSessions, setPassword } from './authCalls';
import { invoke, rpc } from './core/calls';
import { useRpc } from './core/queries';
import { currentUserId, signOut } from './core/session';
import { applyLanguage } from './language';

const SIREN_LENGTH = 9;

export const saveDetails = ({ name, phone }) =>
  rpc('update_profile', { p_full_name: name, p_phone: phone });

/** A SIRET is accepted too, since it starts with its company's SIREN. */
export const saveBilling = ({ company, address, registration }) =>
  rpc('update_billing', {
    p_company_name: company,
    p_billing_address: address,
    p_siren: registration?.slice(0, SIREN_LENGTH) ?? null,
  });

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
      await setPassword(password, current);
    } catch (error) {
      if (error.code !== 'wrong_password' || sent !== password) throw error;
      // An earlier try may have made the change and lost its reply.
      await checkPassword(password);
    }
    await endOtherSessions();
  };
};

export const useDeletionPreview = () => useRpc('deletion_preview');

export const deleteAccount = async () => {
  const userId = currentUserId();
  await invoke('account', { action: 'delete' });
  // A late reply must not sign out whoever has the phone by then.
  if (currentUserId() === userId) await signOut();
};
