import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { filetypemime } from 'magic-bytes.js';

import { MAX_FILE_BYTES, MAX_LENGTH } from '../../constants/limits';
import { AppError } from '../core/errors';
import { readBytes } from './readBytes';

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };
// An A4 page at about 200 dots an inch: small print stays legible.
const PHOTO_LONG_SIDE = 2400;
const PHOTO_QUALITY = 0.8;
// No photo is larger, and reading more could exhaust a phone's memory.
const MAX_SOURCE_BYTES = 60 * 1024 * 1024;

const toJpeg = async ({ uri, name }, longSide) => {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longSide) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [side]: longSide }).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  return {
    uri: saved.uri,
    name: /\.jpe?g$/i.test(name) ? name : `${name.replace(/\.\w+$/, '')}.jpg`,
  };
};

// The type comes from the content: a name or a picker can claim anything.
const inspect = async ({ uri, name }) => {
  const bytes = new Uint8Array(await readBytes(uri));
  return { uri, name, size: bytes.length, mime: filetypemime(bytes.subarray(0, 64))[0] ?? '' };
};

/**
 * Turns a picker's asset into `{ id, uri, name, mime, size }`, fit to upload, or throws the cause.
 * Photos, and images that would otherwise be refused, become a JPEG.
 */
export const prepareFile = async (asset, { isPhoto, longSide = PHOTO_LONG_SIDE } = {}) => {
  const refuse = (code) => {
    throw new AppError(code);
  };
  if (asset.size > MAX_SOURCE_BYTES) refuse('file_too_large');

  let file = await inspect(asset);
  if (file.size === 0) refuse('file_empty');

  const isUnfit = !EXTENSIONS[file.mime] || file.size > MAX_FILE_BYTES;
  if (isPhoto || (isUnfit && file.mime.startsWith('image/'))) {
    file = await toJpeg(file, longSide).then(inspect, () =>
      refuse(file.size > MAX_FILE_BYTES ? 'file_too_large' : 'image_unreadable'),
    );
  }
  if (file.size > MAX_FILE_BYTES) refuse('file_too_large');
  if (!EXTENSIONS[file.mime]) refuse('file_type');

  return {
    ...file,
    id: `${randomUUID()}.${EXTENSIONS[file.mime]}`,
    // Apple's file systems store accents as separate marks.
    name: [...file.name.normalize('NFC')].slice(0, MAX_LENGTH.name).join(''),
  };
};
