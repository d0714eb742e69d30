import { expect } from '@playwright/test';

import { button, field } from '../../support/browser.js';
import { fillIn } from './forms.js';

const SERVER_MESSAGE = /went wrong on our side/;
const NETWORK_MESSAGE = /could not be reached/;

const STOP_BUTTON = /^(Keep|Not now$|Edit$)/;

const isCall = (url) => /^\/(rest|functions)\/v1\//.test(url.pathname);

const requestIdOf = (request) =>
  isCall(new URL(request.url())) &&
  (request.postDataJSON().p_request_id ?? request.postDataJSON().requestId);

/** Holds back the calls that `matches` until `release()`. `held` lists them. */
export const holdCalls = async (page, matches = isCall) => {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  const held = [];
  await page.route(matches, async (route) => {
    held.push(route.request());
    await released;
    await route.fallback();
  });
  return { held, release };
};

/** Lets the next `request` be `performed`, and keeps its reply until `deliver(changes)` or `lose()`. */
export const holdReply = async (page, request) => {
  let hold;
  const performed = new Promise((resolve) => {
    hold = resolve;
  });
  await page.route(
    `**/${request}`,
    async (route) => hold({ route, response: await route.fetch() }),
    { times: 1 },
  );
  return {
    performed,
    deliver: (changes) =>
      performed.then(({ route, response }) => route.fulfill({ response, ...changes })),
    lose: () => performed.then(({ route }) => route.abort('connectionreset')),
  };
};

/**
 * Presses `submit` four times: going offline half-way, into a server error, with the reply lost
 * after the commit, then again before the app has learnt the outcome. After each fault its message
 * must show and `kept()` pass, and while a request is out no button may offer to stop it. A write
 * with a request id must say that it may have gone through and look it up, and its first request,
 * arriving last of all, must be refused.
 * The caller then checks that the write happened exactly once. `request` is the end of its path.
 */
export const submitThroughFaults = async (page, { request, submit, kept }) => {
  const matches = (url) =>
    request instanceof RegExp ? request.test(url.pathname) : url.pathname.endsWith(`/${request}`);
  const alert = (words) => page.getByRole('alert').filter({ hasText: words });

  const failWith = async (fault, message) => {
    let route;
    await page.route(
      matches,
      (sent) => {
        route = sent;
      },
      { times: 1 },
    );
    await submit.click();
    await expect
      .poll(() => Boolean(route), { message: `${request} is sent`, intervals: [20] })
      .toBe(true);
    await expect(
      page.getByRole('dialog').getByRole('button', { name: STOP_BUTTON, disabled: false }),
    ).toHaveCount(0);
    await fault(route);
    await expect(alert(message)).toBeVisible();
    await kept?.();
    return route.request();
  };

  const delayed = await failWith(async (route) => {
    await page.context().setOffline(true);
    await route.abort('internetdisconnected');
  }, NETWORK_MESSAGE);
  await expect(submit).toBeDisabled();
  await page.context().setOffline(false);

  await failWith(
    (route) =>
      route.fulfill({ status: 500, json: {}, headers: { 'access-control-allow-origin': '*' } }),
    SERVER_MESSAGE,
  );

  let calls;
  const performed = await failWith(async (route) => {
    await route.fetch();
    calls = await holdCalls(page);
    await route.abort('connectionreset');
  }, NETWORK_MESSAGE);

  if (requestIdOf(performed)) {
    await expect(alert(/may have gone through/)).toBeVisible();
    await expect
      .poll(
        () => calls.held.filter((call) => call.url().endsWith('/request_outcome')).map(requestIdOf),
        { intervals: [20] },
      )
      .toEqual([requestIdOf(performed)]);
    expect((await page.request.fetch(delayed)).status()).toBe(409);
  }
  await submit.click();
  calls.release();
};

/** Types `values` into the open sheet or dialog, and sends it through faults until it closes. */
export const confirmThroughFaults = async (page, request, label, values = {}) => {
  const kept = async () => {
    for (const [name, value] of Object.entries(values))
      await expect(field(page, name)).toHaveValue(value);
  };
  await fillIn(page, values);
  await submitThroughFaults(page, { request, submit: button(page, label), kept });
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
