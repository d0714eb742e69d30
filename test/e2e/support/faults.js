import { expect } from '@playwright/test';

import { button, field } from '../../support/browser.js';
import { fillIn } from './forms.js';

const SERVER_MESSAGE = /went wrong on our side/;
const NETWORK_MESSAGE = /could not be reached/;

/**
 * Presses `submit` four times: into a server error, going offline half-way, with the reply lost
 * after the commit, then for real. After each fault the retry message must show and `kept()` pass.
 * The caller then checks that the write happened exactly once. `request` is the end of its path.
 */
export const submitThroughFaults = async (page, { request, submit, kept }) => {
  const matches = (url) =>
    request instanceof RegExp ? request.test(url.pathname) : url.pathname.endsWith(`/${request}`);

  const failWith = async (fault, message) => {
    let hasStruck = false;
    await page.route(matches, (route) => fault(route).then(() => (hasStruck = true)), { times: 1 });
    await submit.click();
    await expect
      .poll(() => hasStruck, { message: `${request} is sent`, intervals: [20] })
      .toBe(true);
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
    await kept?.();
  };

  await failWith(async (route) => {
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

  await failWith(async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  }, NETWORK_MESSAGE);

  await submit.click();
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
