import { spawnSync } from 'node:child_process';

import { run, stop } from './lib/shell.js';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19))
  stop('Install Node.js 20.19 or later: https://nodejs.org');

const isInstalled = spawnSync('npm', ['ls', '--depth=0', '--include=dev']).status === 0;
await run(isInstalled ? ['node', 'scripts/build-pdf-viewer.js'] : ['npm', 'ci', '--include=dev']);
