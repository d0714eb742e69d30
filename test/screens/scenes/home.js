import { localStack } from '../../../dev/lib/stack.js';
import { answering } from '../../support/browser.js';

// Blanking the inlined address gives the app as it is built without settings.
const withoutSettings = (page) =>
  page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const { apiUrl, publicKey } = localStack();
    await route.fulfill({
      response,
      body: (await response.text()).replace(apiUrl, '').replace(publicKey, ''),
    });
  });

export default [
  { name: 'home-no-settings', path: '/', before: withoutSettings },
  { name: 'home', as: 'client', path: '/', states: true },
  { name: 'home-newcomer', as: 'newcomer', path: '/' },
  { name: 'home-long', as: 'longName', path: '/' },
  { name: 'home-staff', as: 'staff', path: '/' },
  { name: 'home-staff-desk', as: 'staff', path: '/staff', states: true },
  { name: 'home-staff-more', as: 'staff', path: '/staff/more' },
  { name: 'home-staff-billing', as: 'staff', path: '/staff/billing' },
  {
    name: 'home-update',
    as: 'client',
    path: '/',
    before: answering('home', (reply) => ({ ...reply, minimum_app_version: '99.0.0' })),
    act: (page, t) => page.getByText(t('home.update.title')).waitFor(),
  },
  {
    name: 'home-staff-setup',
    as: 'staff',
    path: '/staff',
    before: answering('staff_home', (reply) => ({ ...reply, setup: { identity: true } })),
  },
  { name: 'home-crash', as: 'staff', path: '/staff', before: answering('staff_home', () => ({})) },
];
