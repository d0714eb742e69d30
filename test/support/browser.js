import { localStack } from '../../dev/lib/stack.js';

/** Opens the app at `path`, signed in as `person` if there is one. A reload keeps what happened since. */
export const openApp = async (page, person, path = '/') => {
  if (person) {
    await page.addInitScript((session) => {
      if (window !== window.top || sessionStorage.getItem(session.refresh_token)) return;
      sessionStorage.setItem(session.refresh_token, 'used');
      localStorage.setItem('varangue.session', JSON.stringify(session));
    }, person.session);
  }
  await page.goto(path);
};

/**
 * A list that grows by the name of each RPC, function or Auth route called. Files are left out, and
 * so is reading ahead, which no screen waits for, unless `withReadAhead`.
 */
export const recordCalls = (page, { withReadAhead } = {}) => {
  const calls = [];
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (pathname.endsWith('/read_ahead') && !withReadAhead) return;
    if (origin === localStack().apiUrl && !pathname.startsWith('/storage/'))
      calls.push(pathname.split('/').pop());
  });
  return calls;
};

/** A list that grows by each uncaught error in the page, and each translation that it lacks. */
export const recordFaults = (page) => {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'console',
    (line) => line.text().startsWith('No translation') && faults.push(line.text()),
  );
  return faults;
};

/** Has a page receive an RPC's real reply as `change` alters it. */
export const answering = (rpc, change) => (page) =>
  page.route(`**/${rpc}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: change(await response.json()) });
  });

/** Screens under the top one stay in the page, so text is looked for only where it shows. */
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const radio = (scope, name) => scope.getByRole('radio', { name });

export const tab = (scope, name) => scope.getByRole('tab', { name });

/** A card, tile or row, whose name goes on after `words`. */
export const card = (scope, words) => scope.getByRole('button', { name: words });

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Taps a source of FileSources and answers the picker with `{ name, mimeType, buffer }`. */
export const chooseFile = async (page, file, source = 'Files') => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles({ mimeType: 'application/pdf', ...file });
};
