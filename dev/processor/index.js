// A fake card processor that speaks the interface in docs/payments.md.
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { sql } from '../lib/database.js';
import { listenForFunctions } from '../lib/network.js';
import { hostFromFunctions, ports, secrets } from '../lib/stack.js';
import { createBank } from './bank.js';
import { renderSheet } from './sheet.js';

export { TEST_CARDS } from './cards.js';

const asJson = (status, body) => ({ status, type: 'application/json', body: JSON.stringify(body) });

const serverRoutes = (bank, sheetUrlOf) => ({
  '/sessions': (details) => asJson(200, { sheetUrl: sheetUrlOf(bank.open(details).token) }),
  '/cancellations': async ({ attemptId }) => asJson(200, { state: await bank.cancel(attemptId) }),
  '/refunds': (details) => {
    const refund = bank.refund(details);
    return refund ? asJson(200, refund) : asJson(422, { message: 'Paiement inconnu.' });
  },
});

const answer = async (request, bank, routes) => {
  if (request.url.startsWith('/pay/')) {
    const session = bank.find(request.url.split('/').pop());
    if (session && request.method === 'POST') {
      await bank.charge(session, new URLSearchParams(await text(request)).get('number') ?? '');
    }
    return { status: 200, type: 'text/html; charset=utf-8', body: renderSheet(session) };
  }
  if (!Object.hasOwn(routes, request.url)) return asJson(404, {});
  if (request.headers.authorization !== `Bearer ${secrets.payment}`) return asJson(401, {});
  return routes[request.url](await json(request));
};

/**
 * Listens on loopback and switches card payment on, until `stop()`. `publicHost` is this computer
 * as the phone reaches it; `books()` gives the charges and refunds made.
 */
export const startProcessor = async ({
  publicHost = '127.0.0.1',
  sheetUrlOf = (token) => `http://${publicHost}:${ports.processor}/pay/${token}`,
} = {}) => {
  const bank = createBank();
  const routes = serverRoutes(bank, sheetUrlOf);
  const server = createServer(async (request, response) => {
    const { status, type, body } = await answer(request, bank, routes).catch(({ message }) =>
      asJson(500, { message }),
    );
    response
      .writeHead(status, { 'Content-Type': type, 'Cache-Control': 'no-store', Connection: 'close' })
      .end(body);
  });
  await listenForFunctions(server, ports.processor);
  await sql(
    `insert into private.payment_processor (url) values ($1)
     on conflict (id) do update set url = excluded.url`,
    [`http://${hostFromFunctions()}:${ports.processor}`],
  );

  const stop = async () => {
    server.close().closeAllConnections();
    await sql('delete from private.payment_processor');
  };
  return { stop, books: bank.books, keepDeciding: bank.keepDeciding };
};

/** Runs `work(processor)` with card payment switched on. */
export const withProcessor = async (work) => {
  const processor = await startProcessor();
  try {
    return await work(processor);
  } finally {
    await processor.stop();
  }
};
