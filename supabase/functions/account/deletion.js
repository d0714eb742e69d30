import { removeFiles } from '../_shared/files.js';

export const deleteAccount = async (_input, { asCaller }) => {
  const keys = await asCaller('delete_account');
  // The account has gone whatever Storage answers; the jobs function removes what is left.
  await removeFiles(keys).catch(console.error);
};
