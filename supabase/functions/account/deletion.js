import { removeFiles } from '../_shared/files.js';
import { checkPassword } from './passwords.js';

export const deleteAccount = async (input, context) => {
  await checkPassword(input, context).catch((refusal) => {
    // A retry after a lost reply has no password left to check.
    if (!refusal.details?.is_deleted) throw refusal;
  });
  const keys = await context.asCaller('delete_account');
  // The account has gone whatever Storage answers; the jobs function removes what is left.
  await removeFiles(keys).catch(console.error);
};
