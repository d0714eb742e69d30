import { getDocumentAsync } from 'expo-document-picker';

/** Opens the system's file picker. Gives `{ uri, name, size }`, or null if the person backs out. */
export const pickDocument = async (types) =>
  (await getDocumentAsync({ type: types })).assets?.[0] ?? null;
