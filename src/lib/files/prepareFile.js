import { randomUUID } from 'expo-crypto';

import { MAX_LENGTH } from '../../constants/limits';
import { AppError } from '../core/errors';
import { fitPicture } from './fitPicture';
import { EXTENSIONS, inspectFile, PDF, refusalOf } from './inspectFile';

// No photo is larger, and reading more could exhaust a phone's memory.
const MAX_SOURCE_BYTES = 60 * 1024 * 1024;

const refuse = (code) => {
  throw new AppError(code);
};

/** Turns a picker's asset into `{ id, uri, name, mime, size }`, fit to upload, or throws the cause. */
export const prepareFile = async (asset, options = {}) => {
  if (asset.size > MAX_SOURCE_BYTES) refuse('file_too_large');
  const picked = await inspectFile(asset.uri).catch(() => refuse('files_failed'));
  if (picked.size === 0) refuse('file_empty');

  let file = picked;
  // Only decoding tells what is a picture: the first bytes of some HEICs are those of a video.
  if (options.isPhoto || picked.mime !== PDF) {
    const isPicture = options.isPhoto || picked.mime.startsWith('image/');
    file = await fitPicture(picked, options).catch(() =>
      refuse(isPicture ? 'image_unreadable' : refusalOf(picked)),
    );
  }
  if (refusalOf(file)) refuse(refusalOf(file));

  const extension = EXTENSIONS[file.mime];
  const name =
    file.mime === picked.mime ? asset.name : `${asset.name.replace(/\.\w+$/, '')}.${extension}`;
  return {
    ...file,
    id: `${randomUUID()}.${extension}`,
    // Apple's file systems store accents as separate marks.
    name: [...name.normalize('NFC')].slice(0, MAX_LENGTH.name).join(''),
  };
};
