import { createServer } from 'node:http';

import sirv from 'sirv';

import { WEB_BUILD } from '../../dev/lib/expo.js';
import { ports } from '../../dev/lib/stack.js';

createServer(sirv(WEB_BUILD, { single: true, maxAge: 3600 })).listen(ports.web, '127.0.0.1');
