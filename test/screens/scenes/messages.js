import { one } from '../../../dev/lib/database.js';
import { samplePicture } from '../../../dev/lib/samples.js';
import { button, chooseFile, field } from '../../support/browser.js';

const inbox = '/staff/inbox';

const thread = (start) => async () =>
  `/messages/${(await one('select id from threads where starts_with(subject, $1)', [start])).id}`;

// Opening the demo's unread thread reads it, and other scenes show its badge.
const markUnread = () =>
  one(`update threads set unread_for_user = 2 where starts_with(subject, 'Climatiseur')`);

const addPhoto = async (page, t, name) => {
  const photo = { name, mimeType: 'image/jpeg', buffer: samplePicture('lagon') };
  await chooseFile(page, photo, t('files.sources.photos'));
  await page.getByText(name).waitFor();
};

export default [
  { name: 'messages', as: 'client', path: '/messages', states: true },
  { name: 'messages-empty', as: 'newcomer', path: '/messages' },
  { name: 'messages-long', as: 'longName', path: '/messages' },
  { name: 'messages-new', as: 'client', path: '/messages/new' },
  {
    name: 'messages-new-incomplete',
    as: 'client',
    path: '/messages/new',
    act: async (page, t) => {
      await page.getByRole('radio', { name: t('messages.types.complaint') }).click();
      await addPhoto(page, t, 'Plafond.jpg');
      await button(page, t('messages.send')).click();
    },
  },
  {
    name: 'messages-thread',
    as: 'client',
    path: thread('Climatiseur'),
    states: true,
    after: markUnread,
  },
  { name: 'messages-thread-long', as: 'longName', path: thread('Infiltration') },
  { name: 'messages-thread-closed', as: 'client', path: thread('Badge') },
  {
    name: 'messages-thread-writing',
    as: 'client',
    path: thread('Livraison'),
    act: async (page, t) => {
      const attach = button(page, t('messages.thread.attach'));
      await field(page, t('messages.body')).fill(
        'Voici à quoi ressemblent les cartons. Le livreur passera avant midi.',
      );
      for (const name of ['Cartons.jpg', 'Étiquette.jpg']) {
        await attach.click();
        await addPhoto(page, t, name);
      }
      await attach.click();
    },
  },
  { name: 'messages-inbox', as: 'staff', path: inbox, states: true },
  {
    name: 'messages-inbox-answered',
    as: 'staff',
    path: inbox,
    act: (page, t) => page.getByRole('tab', { name: t('messages.statuses.answered') }).click(),
  },
  {
    name: 'messages-inbox-empty',
    as: 'staff',
    path: inbox,
    before: (page) =>
      page.route('**/staff_inbox', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [], next: null } }),
      ),
  },
  { name: 'messages-staff-thread', as: 'staff', path: thread('Plateaux') },
  { name: 'messages-staff-closed', as: 'staff', path: thread('Badge') },
  {
    name: 'messages-staff-manage',
    as: 'staff',
    path: thread('Infiltration'),
    act: (page, t) => button(page, t('messages.manage.title')).click(),
  },
];
