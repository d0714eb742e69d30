import { one } from '../../../dev/lib/database.js';
import { samplePicture } from '../../../dev/lib/samples.js';
import { answering, button, chooseFile, field } from '../../support/browser.js';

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

const cutOff = (calls) => (page) => page.route(calls, (route) => route.abort());

const reply = async (page, t) => {
  await field(page, t('messages.body')).fill('Le livreur passera avant midi.');
  await button(page, t('messages.send')).click();
};

const toClient = async () =>
  `/staff/messages/new?userId=${(await one(`select id from profiles where full_name = 'Camille Hoarau'`)).id}`;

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
  {
    name: 'messages-thread-subject',
    as: 'longName',
    path: thread('Infiltration'),
    act: (page, t) => button(page, t('messages.thread.wholeSubject')).click(),
  },
  {
    name: 'messages-thread-draft',
    as: 'client',
    path: thread('Livraison'),
    act: async (page, t) => {
      await field(page, t('messages.body')).fill('Le livreur passera avant midi.');
      await page.reload();
      await button(page, t('common.drafts.discard')).waitFor();
    },
  },
  {
    name: 'messages-reply-lost',
    as: 'client',
    path: thread('Livraison'),
    before: cutOff(/send_message|request_outcome/),
    act: reply,
  },
  {
    name: 'messages-reply-unconfirmed',
    as: 'client',
    path: thread('Livraison'),
    before: cutOff(/send_message|request_outcome/),
    act: async (page, t) => {
      await reply(page, t);
      await button(page, t('common.back')).click();
    },
  },
  {
    name: 'messages-reply-failed',
    as: 'client',
    path: thread('Livraison'),
    before: (page) => page.route('**/send_message', () => {}),
    act: async (page, t) => {
      await Promise.all([page.waitForRequest('**/send_message'), reply(page, t)]);
      await page.goto('/messages');
      await button(page, t('common.writes.dismiss')).waitFor();
    },
  },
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
  { name: 'messages-to-client', as: 'staff', path: toClient },
  {
    name: 'messages-to-client-incomplete',
    as: 'staff',
    path: '/staff/messages/new',
    act: (page, t) => button(page, t('messages.send')).click(),
  },
  {
    name: 'messages-to-client-by-mail',
    as: 'staff',
    path: toClient,
    before: answering('staff_client', (client) => ({ ...client, has_login: false })),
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
