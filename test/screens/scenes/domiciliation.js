import { one } from '../../../dev/lib/database.js';
import { button } from '../../support/browser.js';
import { drawOn } from '../../support/signature.js';

const CLIENT = '/domiciliation';
const STAFF = '/staff/domiciliation';
const OWNERS = {
  draft: 'client',
  submitted: 'elodie',
  approved: 'yanis',
  rejected: 'longName',
  signed: 'samuel',
  active: 'client',
  suspended: 'longName',
  ended: 'samuel',
};

const idOf = async (status) =>
  (await one('select id from domiciliation_files where status = $1', [status])).id;

const own = (status, page = '') => ({
  as: OWNERS[status],
  path: async () => `${CLIENT}/${await idOf(status)}/${page}`,
});
const forStaff = (status) => ({ as: 'staff', path: async () => `${STAFF}/${await idOf(status)}` });
const tapping = (key) => (page, t) => button(page, t(key)).click();

// Scenes run side by side on one centre, so a rare state alters a reply and not the data.
const replying = (rpc, change) => (page) =>
  page.route(`**/rpc/${rpc}`, async (route) => {
    const response = await route.fetch();
    const reply = await response.json();
    await route.fulfill({ response, json: { ...reply, ...change(reply) } });
  });

const incomplete = replying('domiciliation_file', ({ draft }) => {
  const extract = draft.documents.find(({ type }) => type === 'registration_extract');
  const blockers = [
    { code: 'domiciliation_document_too_old', name: extract.name },
    { code: 'domiciliation_document_missing', type: 'id_card' },
  ];
  return { draft: { ...draft, blockers, documents: [{ ...extract, fault: 'too_old' }] } };
});

const scenes = {
  welcome: { as: 'newcomer', path: CLIENT },
  'welcome-no-prices': {
    as: 'newcomer',
    path: CLIENT,
    before: replying('my_domiciliations', () => ({ plans: [] })),
  },
  list: { as: 'client', path: CLIENT, states: true },
  'list-long': { as: 'longName', path: CLIENT },
  'step-company': { as: 'newcomer', path: `${CLIENT}/company` },
  'step-plan': { ...own('draft', 'plan'), states: true },
  'step-documents': own('draft', 'documents'),
  'step-documents-incomplete': { ...own('rejected', 'documents'), before: incomplete },
  'step-review': own('draft', 'review'),
  'step-review-incomplete': { ...own('rejected', 'review'), before: incomplete },
  delete: { ...own('rejected'), act: tapping('domiciliation.deletion.action') },
  'file-submitted': own('submitted'),
  'file-rejected': own('rejected'),
  'file-approved': own('approved'),
  'file-active': { ...own('active'), states: true },
  'file-suspended': own('suspended'),
  'file-ended': own('ended'),
  notice: { ...own('active'), act: tapping('domiciliation.notice.give.action') },
  contract: { ...own('approved', 'contract'), states: true },
  signature: {
    ...own('approved', 'contract'),
    act: async (page, t) => {
      await button(page, t('domiciliation.signing.start')).click();
      await drawOn(page.getByRole('img', { name: t('domiciliation.signing.pad') }));
    },
  },
  mail: { ...own('active', 'mail'), states: true },
  'mail-empty': own('ended', 'mail'),
  'staff-queue': { as: 'staff', path: STAFF, states: true },
  'staff-queue-running': { as: 'staff', path: `${STAFF}?queue=running` },
  'staff-queue-empty': {
    as: 'staff',
    path: STAFF,
    before: replying('staff_domiciliations', () => ({ items: [], is_on_sale: false })),
  },
  'staff-submitted': { ...forStaff('submitted'), states: true },
  'staff-approved': forStaff('approved'),
  'staff-suspended': forStaff('suspended'),
  'staff-approve': {
    ...forStaff('submitted'),
    act: tapping('domiciliation.approve.submitted.action'),
  },
  'staff-reject': { ...forStaff('submitted'), act: tapping('domiciliation.reject.action') },
  'staff-activate': { ...forStaff('signed'), act: tapping('domiciliation.activate.action') },
  'staff-log-mail': { ...forStaff('active'), act: tapping('domiciliation.logging.action') },
  'staff-end': { ...forStaff('suspended'), act: tapping('domiciliation.end.action') },
};

export default Object.entries(scenes).map(([name, scene]) => ({
  name: `domiciliation-${name}`,
  ...scene,
}));
