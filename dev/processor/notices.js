import { createHmac } from 'node:crypto';

import { localStack, secrets } from '../lib/stack.js';

/** Posts a signed notice to the server and gives the status of its answer. */
export const sendNotice = async (notice, secret = secrets.payment) => {
  const body = JSON.stringify(notice);
  const reply = await fetch(`${localStack().apiUrl}/functions/v1/payment-notice`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Signature': createHmac('sha256', secret).update(body).digest('hex'),
    },
    body,
  });
  await reply.arrayBuffer();
  return reply.status;
};
