import { newClient } from '../../dev/lib/people.js';
import { localStack } from '../../dev/lib/stack.js';

export const storeAsServer = async (key, pdf) => {
  const files = newClient({}, localStack().secretKey).storage.from('files');
  const { error } = await files.upload(key, pdf, { contentType: 'application/pdf' });
  if (error) throw error;
  return key;
};

/** The file's bytes as `person` may read them, or null when they may not or it is gone. */
export const download = async (person, key) => {
  const { data } = await person.supabase.storage.from('files').download(key);
  return data && Buffer.from(await data.arrayBuffer());
};
