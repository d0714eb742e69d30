import { corsHeaders } from 'npm:@supabase/supabase-js@2.109.0/cors';

import { asCallerOf } from './database.js';
import { invalidInput, Refusal } from './refusal.js';

const MAX_BODY_BYTES = 256 * 1024;

const headers = {
  ...corsHeaders,
  'Access-Control-Allow-Headers': `${corsHeaders['Access-Control-Allow-Headers']}, x-region`,
  'Access-Control-Max-Age': '7200',
};

/** The body as text, refused as soon as it passes the size limit. */
export const readBody = (request) => {
  let size = 0;
  const limit = new TransformStream({
    transform(chunk, stream) {
      size += chunk.length;
      if (size > MAX_BODY_BYTES) throw new Refusal(413, 'request_too_large', 'Request too large');
      stream.enqueue(chunk);
    },
  });
  return new Response(request.body?.pipeThrough(limit)).text();
};

const readJson = async (request) => {
  const text = await readBody(request);
  try {
    return JSON.parse(text) ?? {};
  } catch {
    throw invalidInput('request');
  }
};

/** Serves `handle(request)` as JSON. A fault is logged and never described to the caller. */
export const serveJson = (handle) =>
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers });
    try {
      return Response.json((await handle(request)) ?? {}, { headers });
    } catch (error) {
      if (error instanceof Refusal) {
        const { status, code, message, details } = error;
        return Response.json({ code, message, details }, { status, headers });
      }
      console.error(error);
      return Response.json({ code: 'server', message: 'Server error' }, { status: 500, headers });
    }
  });

/** Routes `{ action, ...input }` to `actions[action](input, { request, asCaller })`. */
export const serveActions = (actions) =>
  serveJson(async (request) => {
    const { action, ...input } = await readJson(request);
    if (!Object.hasOwn(actions, action)) {
      throw new Refusal(400, 'invalid_input', 'Unknown action', { actions: Object.keys(actions) });
    }
    return actions[action](input, { request, asCaller: asCallerOf(request) });
  });
