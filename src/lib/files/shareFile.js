import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands text or bytes to the system's share sheet, from which they can also be saved. */
export const shareFile = async ({ name, mime, content }) => {
  // The receiving app may read after the sheet has closed, so a copy stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
};
