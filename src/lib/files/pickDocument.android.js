import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

// The picker's own copy goes to a folder that an app inside Expo Go may not read.
export const pickDocument = async (types) => {
  const asset = (await getDocumentAsync({ type: types, copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const copy = new File(Paths.cache, randomUUID());
  await new File(asset.uri).copy(copy);
  return { ...asset, uri: copy.uri };
};
