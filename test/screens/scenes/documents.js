import { LOGINS } from '../../../dev/demo/logins.js';
import { one } from '../../../dev/lib/database.js';
import { samplePicture } from '../../../dev/lib/samples.js';
import { button, chooseFile } from '../../support/browser.js';

const path = '/documents';
const name = 'Extrait Kbis.pdf';
const tapping = (key) => (page, t) => button(page, t(key, { name })).click();

const viewerPath = async () => {
  const { file_key: fileKey } = await one(
    'select file_key from documents d join profiles p on p.id = user_id where email = $1 and name = $2',
    [LOGINS.client.email, name],
  );
  return `/file?${new URLSearchParams({ fileKey, name })}`;
};

export default [
  { name: 'documents', as: 'client', path, states: true },
  { name: 'documents-empty', as: 'newcomer', path },
  { name: 'documents-long', as: 'longName', path },
  { name: 'documents-edit', as: 'client', path, act: tapping('documents.editNamed') },
  { name: 'documents-delete', as: 'client', path, act: tapping('documents.deleteNamed') },
  { name: 'documents-viewer', as: 'client', path: viewerPath },
  {
    name: 'documents-add',
    as: 'client',
    path,
    act: async (page, t) => {
      await button(page, t('documents.add')).click();
      await chooseFile(
        page,
        { name: 'Local.jpg', mimeType: 'image/jpeg', buffer: samplePicture() },
        t('files.sources.photos'),
      );
      await page.getByText('Local.jpg').waitFor();
      await button(page, t('common.save')).click();
    },
  },
];
