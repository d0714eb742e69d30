import { ImageManipulator } from 'expo-image-manipulator';

import { inspectFile, refusalOf } from './inspectFile';
import { savePicture } from './savePicture';

/** The longest side, in pixels, that every phone can draw. */
export const MAX_PICTURE_SIDE = 4096;
// An A4 page at about 200 dots an inch: small print stays legible.
const PHOTO_SIDE = 2400;
const PHOTO_QUALITY = 0.8;
const WITH_TRANSPARENCY = ['image/png', 'image/webp', 'image/gif'];

/** Redraws a photo, or a picture that is unfit as it is. Throws when the file is no picture. */
export const fitPicture = async (file, { isPhoto, longSide = PHOTO_SIDE }) => {
  const context = ImageManipulator.manipulate(file.uri);
  const { width, height } = await context.renderAsync();
  const side = Math.max(width, height);
  if (!isPhoto && !refusalOf(file) && side <= MAX_PICTURE_SIDE) return file;

  const fitted = (length) => Math.ceil((length * Math.min(side, longSide)) / side);
  const size = { width: fitted(width), height: fitted(height) };
  if (side > longSide) context.resize(size);
  const save = async (mayBeTransparent) => {
    const { uri } = await savePicture(context, { size, mayBeTransparent, compress: PHOTO_QUALITY });
    return inspectFile(uri);
  };
  const saved = await save(WITH_TRANSPARENCY.includes(file.mime));
  // Only a photograph is still too heavy as a PNG.
  return refusalOf(saved) ? save(false) : saved;
};
