import { answering, button, card, field } from '../../support/browser.js';

const changeName = async (page, t) => {
  await card(page, t('account.details.title')).click();
  await page.getByRole('textbox').first().fill('Camille Hoarau-Payet');
};

// The phone's copy is older than the server's.
const withOldName = answering('rpc/home', (home) => ({
  ...home,
  profile: { ...home.profile, full_name: 'Camille H.' },
}));

export default [
  {
    name: 'forms-discard',
    as: 'client',
    path: '/account',
    act: async (page, t) => {
      await changeName(page, t);
      await button(page, t('common.close')).click();
    },
  },
  {
    name: 'forms-clash',
    as: 'client',
    path: '/account',
    before: withOldName,
    act: async (page, t) => {
      await changeName(page, t);
      await button(page, t('common.save')).click();
    },
  },
  {
    name: 'forms-draft',
    as: 'staff',
    path: '/staff/messages/new',
    act: async (page, t) => {
      await field(page, t('messages.new.subject')).fill('Travaux sur le parking');
      await page.reload();
      await button(page, t('common.drafts.discard')).waitFor();
    },
  },
];
