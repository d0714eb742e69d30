import { createServer } from 'node:http';

import sirv from 'sirv';

import { ports } from '../../dev/lib/stack.js';

createServer(sirv('dist/web', { single: true, maxAge: 3600 })).listen(ports.web, '127.0.0.1');
