// `npm run screenshots` captures and audits every scene; a pattern keeps those whose name matches.
import { loadDemo } from './demo/index.js';
import { playwright } from './lib/chromium.js';
import { exportWeb } from './lib/expo.js';
import { startStack } from './lib/stack.js';

const [pattern = '.', ...args] = process.argv.slice(2);

await startStack({ reset: true });
await Promise.all([loadDemo(), exportWeb()]);
await playwright('screens', [`--grep=${pattern}`, ...args]);
