import { LOGINS } from '../../../dev/demo/logins.js';
import { one } from '../../../dev/lib/database.js';
import { samplePdf, samplePicture } from '../../../dev/lib/samples.js';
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

const picturePath = async () => {
  const picture = await one(
    `select key as "fileKey", 'Photo' as name from messages, unnest(attachment_keys) key where key like '%.jpg'`,
  );
  return `/file?${new URLSearchParams(picture)}`;
};

export default [
  { name: 'documents', as: 'client', path, states: true },
  { name: 'documents-empty', as: 'newcomer', path },
  { name: 'documents-long', as: 'longName', path },
  { name: 'documents-edit', as: 'client', path, act: tapping('documents.editNamed') },
  { name: 'documents-delete', as: 'client', path, act: tapping('documents.deleteNamed') },
  { name: 'documents-viewer', as: 'client', path: viewerPath },
  {
    name: 'documents-viewer-failed',
    as: 'client',
    path: viewerPath,
    before: (page) => page.route(/object\/sign\/.*token=/, (route) => route.abort()),
    act: (page, t) => page.getByText(t('files.viewer.failed')).waitFor(),
  },
  { name: 'documents-picture', as: 'staff', path: picturePath },
  {
    name: 'documents-renew',
    as: 'client',
    path,
    act: async (page, t) => {
      await button(
        page,
        t('documents.editNamed', { name: 'Assurance responsabilité civile.pdf' }),
      ).click();
      await chooseFile(
        page,
        { name: 'Attestation.pdf', buffer: await samplePdf() },
        t('files.sources.files'),
      );
      await page.getByText('Attestation.pdf').waitFor();
      await button(page, t('common.save')).click();
    },
  },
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
