// `npm test` runs every step. `npm test -- api rooms` runs one step, with its runner's arguments.
import { loadDemo } from './demo/index.js';
import { chromiumOptions, playwright } from './lib/chromium.js';
import { emptyCentre } from './lib/database.js';
import { runEveryStep } from './lib/everyStep.js';
import { exportPhones, exportWeb } from './lib/expo.js';
import { findProgram, run, stop } from './lib/shell.js';
import { startStack, supabaseArgs } from './lib/stack.js';

const [only, ...args] = process.argv.slice(2);

// A step's tests share one database, so they run one at a time.
const jest = (...projects) =>
  run(['npx', 'jest', ...args, '--runInBand', '--selectProjects', ...projects]);

// The longest come first, since several run at once.
const steps = {
  e2e: async () => {
    await exportWeb();
    await playwright('e2e', args);
  },
  audit: async () => {
    await Promise.all([loadDemo(), exportWeb()]);
    await playwright('audit', args);
  },
  // The SDK warns about Node 20 once in every file.
  api: () => jest('api', '--silent'),
  app: () => jest('ios', 'android'),
  bundles: async () => {
    await exportPhones();
    await jest('bundles');
  },
  lint: async () => {
    await run(['npx', 'eslint', '--max-warnings=0', '.']);
    await run(['npx', 'prettier', '--check', '.']);
  },
  upgrade: async () => {
    await run(['node', 'test/upgrade/support/upgrade.js']);
    await jest('upgrade', '--silent');
  },
  db: async () => {
    await run(['node', 'dev/migration.js', '--check']);
    await run(['supabase', ...supabaseArgs('test', 'db')]);
  },
};

if (only && !steps[only])
  stop(`Unknown step "${only}". Choose from: ${Object.keys(steps).join(', ')}.`);

if (only !== 'lint') {
  chromiumOptions();
  if (!findProgram('pdftotext')) stop('Install Poppler (Debian: apt-get install poppler-utils).');
}

if (!only) {
  const failed = await runEveryStep(Object.keys(steps));
  console.log(
    `Steps: ${Object.keys(steps).length - failed.length} passed, ${failed.length} failed`,
  );
  if (failed.length > 0) stop(`Failed: ${failed.join(', ')}`);
} else if (only === 'lint') {
  await steps.lint();
} else {
  await startStack({ reset: true });
  await steps[only]();
  // An empty centre is what makes the next `npm run dev` load the demo.
  await emptyCentre();
}
