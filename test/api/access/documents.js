import { randomUUID } from 'node:crypto';

import { addDocument } from '../../../dev/lib/samples.js';
import { OWNER, SIGNED_IN } from './callers.js';

const onOwnersDocument =
  (args) =>
  async ({ owner }) => ({
    p_document_id: (await addDocument(owner)).id,
    p_request_id: randomUUID(),
    ...args,
  });

export default {
  'table documents': { allow: OWNER, prepare: async ({ owner }) => (await addDocument(owner)).id },
  'rpc upload_refusal': { allow: SIGNED_IN, prepare: () => ({ p_key: '' }) },
  'rpc my_documents': { allow: SIGNED_IN },
  'rpc save_document': {
    allow: OWNER,
    prepare: onOwnersDocument({ p_type: 'other', p_name: 'Renamed' }),
  },
  'rpc delete_document': { allow: OWNER, prepare: onOwnersDocument() },
};
