import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import i18n from '../../i18n';
import { AppError } from '../core/errors';
import { pickDocument } from './pickDocument';
import { prepareFile } from './prepareFile';

const fromFiles = async ({ imagesOnly, pdfOnly, longSide }) => {
  const types = [!imagesOnly && 'application/pdf', !pdfOnly && 'image/*'].filter(Boolean);
  const asset = await pickDocument(types).catch(() => {
    throw new AppError('files_failed');
  });
  return asset && prepareFile(asset, { isPhoto: imagesOnly, longSide });
};

// The system's photo picker asks for no permission.
const photoPickers = {
  camera: async () => (await requestCameraPermissionsAsync()).granted && launchCameraAsync(),
  photos: () => launchImageLibraryAsync(),
};

/** `source` is files, photos or camera. Gives a prepared file, or null if the person backs out. */
export const pickFile = async (source, { onDenied, ...options }) => {
  if (source === 'files') return fromFiles(options);

  const result = await photoPickers[source]().catch((error) => {
    if (!/PERMISSION/.test(error.code)) throw new AppError(`${source}_failed`);
  });
  if (!result) {
    onDenied(source);
    return fromFiles(options);
  }
  const [photo] = result.assets ?? [];
  if (!photo) return null;
  const asset = {
    uri: photo.uri,
    name: photo.fileName ?? i18n.t('files.photoName'),
    size: photo.fileSize,
  };
  return prepareFile(asset, { isPhoto: true, longSide: options.longSide });
};
