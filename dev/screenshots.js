// `npm run screenshots` captures and audits every scene; a pattern keeps those whose name matches.
import { loadDemo } from './demo/index.js';
import { exportWeb } from './lib/expo.js';
import { run } from './lib/shell.js';
import { startStack } from './lib/stack.js';

const [pattern = '.', ...args] = process.argv.slice(2);

await startStack({ reset: true });
await Promise.all([loadDemo(), exportWeb()]);
await run([
  'npx',
  'playwright',
  'test',
  '--config=test/playwright.config.js',
  '--project=screens',
  `--grep=${pattern}`,
  ...args,
]);
