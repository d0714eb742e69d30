// `npm test` runs every step. `npm test -- api rooms` runs one step, with its runner's arguments.
import { chromiumOptions, playwright } from './lib/chromium.js';
import { emptyCentre } from './lib/database.js';
import { exportPhones, exportWeb } from './lib/expo.js';
import { findProgram, run, stop } from './lib/shell.js';
import { startStack, supabaseArgs } from './lib/stack.js';

const [only, ...args] = process.argv.slice(2);

// The tests share one database, so they run one at a time.
const jest = (...projects) =>
  run(['npx', 'jest', ...args, '--runInBand', '--selectProjects', ...projects]);

const steps = {
  lint: async () => {
    await run(['npx', 'eslint', '--max-warnings=0', '.']);
    await run(['npx', 'prettier', '--check', '.']);
  },
  db: async () => {
    await run(['node', 'dev/migration.js', '--check']);
    await run(['supabase', ...supabaseArgs('test', 'db')]);
  },
  upgrade: async () => {
    await run(['node', 'test/upgrade/support/upgrade.js']);
    await jest('upgrade', '--silent');
  },
  // The SDK warns about Node 20 once in every file.
  api: () => jest('api', '--silent'),
  app: () => jest('ios', 'android'),
  e2e: async () => {
    await exportWeb();
    await playwright('e2e', args);
  },
  bundles: async () => {
    await exportPhones();
    await jest('bundles');
  },
};

if (only && !steps[only])
  stop(`Unknown step "${only}". Choose from: ${Object.keys(steps).join(', ')}.`);

const needsStack = only !== 'lint';
if (needsStack) {
  chromiumOptions();
  if (!findProgram('pdftotext')) stop('Install Poppler (Debian: apt-get install poppler-utils).');
  await startStack({ reset: true });
}
for (const name of only ? [only] : Object.keys(steps)) {
  console.log(`\n── ${name} ──`);
  await steps[name]();
}
// An empty centre is what makes the next `npm run dev` load the demo.
if (needsStack) await emptyCentre();
