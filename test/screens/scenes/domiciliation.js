import { one } from '../../../dev/lib/database.js';
import { answering, button, card, chooseFile, field, tab } from '../../support/browser.js';
import { drawOn } from '../../support/signature.js';
import { CENTRE_LIST, csvFile, csvOf } from '../../support/spreadsheets.js';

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
  (
    await one('select id from domiciliation_files where status = $1 and entered_at is null', [
      status,
    ])
  ).id;

const own = (status, page = '') => ({
  as: OWNERS[status],
  path: async () => `${CLIENT}/${await idOf(status)}/${page}`,
});
const forStaff = (status) => ({ as: 'staff', path: async () => `${STAFF}/${await idOf(status)}` });
const onPaper = (as, prefix, name = 'Perles de Bourbon', page = '') => ({
  as,
  path: async () =>
    `${prefix}/${(await one('select id from domiciliation_files where legal_name = $1', [name])).id}/${page}`,
});
const tapping = (key) => (page, t) => button(page, t(key)).click();

// Scenes run side by side on one centre, so a rare state alters a reply and not the data.
const replying = (rpc, change) => answering(rpc, (reply) => ({ ...reply, ...change(reply) }));

const incomplete = replying('domiciliation_file', ({ draft }) => {
  const extract = draft.documents.find(({ type }) => type === 'registration_extract');
  const blockers = [
    { code: 'domiciliation_document_too_old', name: extract.name },
    { code: 'domiciliation_document_missing', type: 'id_card' },
  ];
  return { draft: { ...draft, blockers, documents: [{ ...extract, fault: 'too_old' }] } };
});

const choosing = (key) => (page, t) => card(page, t(key)).click();

const withTwin = replying('domiciliation_file', ({ id, client }) => ({
  same_company: [
    { id, client, legal_name: 'Alizés Formation Océan Indien', status: 'active', is_running: true },
  ],
}));

const POST = { as: 'staff', path: '/staff/post' };
const searching = (words) => async (page, t) => {
  await field(page, t('post.search')).fill(words);
  await page.waitForResponse('**/post_addressees');
};

const IMPORT = { as: 'staff', path: '/staff/import' };
// Without its renewal dates, which a later day would find past.
const LIST = csvOf(CENTRE_LIST.map((cells) => cells.slice(0, -1)));
const picking = (content) => async (page, t) => {
  await chooseFile(page, csvFile(content), t('import.start.choose'));
  await page.getByRole('dialog').or(page.getByRole('alert')).first().waitFor();
};
const previewing = (tabName) => async (page, t) => {
  await picking(LIST)(page, t);
  await tapping('import.columns.confirm')(page, t);
  await tab(page, t(`import.preview.tabs.${tabName}`, { count: 0 }).split(' (')[0]).click();
};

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
  'no-siren': {
    as: 'newcomer',
    path: `${CLIENT}/company`,
    act: tapping('domiciliation.noSiren.action'),
  },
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
  'id-expired': onPaper('elodie', CLIENT),
  'id-send': { ...onPaper('elodie', CLIENT), act: tapping('domiciliation.identity.action') },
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
  'staff-end': { ...forStaff('suspended'), act: tapping('domiciliation.end.action') },
  'staff-same-company': { ...forStaff('signed'), before: withTwin },

  'paper-contract': onPaper('staff', STAFF),
  'paper-new': { as: 'staff', path: '/staff/contract' },
  'paper-correct': { ...onPaper('staff', '/staff/contract'), states: true },
  'paper-copy': { ...onPaper('staff', STAFF), act: choosing('domiciliation.paper.replace') },
  'paper-id': { ...onPaper('staff', STAFF), act: choosing('domiciliation.identity.title') },
  'paper-termination': {
    ...onPaper('staff', STAFF),
    act: choosing('domiciliation.termination.give.action'),
  },

  'post-today': { ...POST, states: true },
  'post-empty': {
    ...POST,
    before: replying('todays_post', () => ({ items: [], count: 0, companies_to_tell: 0 })),
  },
  'post-search': { ...POST, act: searching('co') },
  'post-no-match': { ...POST, act: searching('zzz') },
  'post-log': { ...forStaff('active'), act: tapping('post.log.action') },
  'post-correct': { ...POST, act: (page) => card(page, 'Perles de Bourbon').click() },
  'post-waiting': onPaper('staff', CLIENT, 'Bichique Conseil', 'mail'),
  'post-dossier': forStaff('active'),

  'legal-lists': { as: 'staff', path: '/staff/legal-lists', states: true },

  'import-start': IMPORT,
  'import-unreadable': { ...IMPORT, act: picking(Buffer.from('Nom\nAnaïs', 'latin1')) },
  'import-columns': { ...IMPORT, act: picking(LIST) },
  'import-unclear': { ...IMPORT, act: picking('Qui;Début;Boîte\nZoé Lebon;01/02/2025;12') },
  'import-faults': { ...IMPORT, act: previewing('fault') },
  'import-preview': { ...IMPORT, act: previewing('new') },
  'import-done': {
    ...IMPORT,
    before: (page) =>
      page.route('**/rpc/import_clients', (route) =>
        route.continue({
          url: route.request().url().replace('import_clients', 'preview_import'),
          postData: JSON.stringify({ p_rows: route.request().postDataJSON().p_rows }),
        }),
      ),
    act: async (page, t) => {
      await previewing('new')(page, t);
      await card(page, /^Import.* 4 contra/).click();
      await page.getByText(t('import.done.title')).waitFor();
    },
  },
};

export default Object.entries(scenes).map(([name, scene]) => ({
  name: `domiciliation-${name}`,
  ...scene,
}));
