import { service } from './database.js';

const bucket = (name = 'files') => service.storage.from(name);

export const readFile = async (key) => {
  const { data, error } = await bucket().download(key);
  if (error) throw error;
  return new Uint8Array(await data.arrayBuffer());
};

/** Never overwrites: of two requests that render the same paper at once, the first one's stays. */
export const storePdf = async (key, bytes) => {
  const { error } = await bucket().upload(key, bytes, { contentType: 'application/pdf' });
  if (error && error.statusCode !== '409') throw error;
};

// Storage removes at most 1,000 keys a call.
const REMOVAL_BATCH = 1000;

export const removeFiles = async (keys, bucketName) => {
  for (let start = 0; start < keys.length; start += REMOVAL_BATCH) {
    const { error } = await bucket(bucketName).remove(keys.slice(start, start + REMOVAL_BATCH));
    if (error) throw error;
  }
};
