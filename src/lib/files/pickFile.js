import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import i18n from '../../i18n';
import { prepareFile } from './prepareFile';

const fromFiles = async ({ imagesOnly, pdfOnly, longSide }) => {
  const { assets } = await getDocumentAsync({
    type: [!imagesOnly && 'application/pdf', !pdfOnly && 'image/*'].filter(Boolean),
  });
  return assets?.[0] ? prepareFile(assets[0], { isPhoto: imagesOnly, longSide }) : null;
};

// Each gives null when access is denied. The system's photo picker asks for no permission, and
// only rejects where the phone restricts it.
const photoPickers = {
  camera: async () =>
    (await requestCameraPermissionsAsync()).granted ? launchCameraAsync() : null,
  photos: () => launchImageLibraryAsync().catch(() => null),
};

/** `source` is files, photos or camera. Gives a prepared file, or null if the person backs out. */
export const pickFile = async (source, { onDenied, ...options }) => {
  if (source === 'files') return fromFiles(options);

  const result = await photoPickers[source]();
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
