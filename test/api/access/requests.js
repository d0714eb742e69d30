import { randomUUID } from 'node:crypto';

import { SIGNED_IN } from './callers.js';

export default {
  'rpc request_outcome': { allow: SIGNED_IN, prepare: () => ({ p_request_id: randomUUID() }) },
};
