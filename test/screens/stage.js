import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { LOGINS } from '../../dev/demo/logins.js';
import { signIn } from '../../dev/lib/people.js';
import { openApp, recordFaults } from '../support/browser.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const wordsIn =
  (language) =>
  (key, values = {}) => {
    const [area, ...path] = key.split('.');
    const words = JSON.parse(readFileSync(`src/i18n/${language}/${area}.json`, 'utf8'));
    return path
      .reduce((branch, name) => branch[name], words)
      .replace(/\{\{(\w+)\}\}/g, (_, name) => values[name]);
  };

export const settle = async (page, isBusy) => {
  await page.getByRole('heading').first().waitFor();
  if (!isBusy) await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ),
  );
  await page.waitForTimeout(150);
};

/** Opens a scene in a new browser window. `faults` grows with that page's errors. */
export const stage = async (browser, scene, { state = {}, language }) => {
  const page = await (await browser.newContext({ locale: language })).newPage();
  const faults = recordFaults(page);
  await scene.before?.(page);
  await state.before?.(page);
  const person = scene.as && (await signIn(LOGINS[scene.as].email));
  await openApp(page, person, typeof scene.path === 'function' ? await scene.path() : scene.path);
  await settle(page, state.isBusy);
  if (!state.before) await scene.act?.(page, wordsIn(language));
  await settle(page, state.isBusy || scene.isBusy);
  await state.after?.(page);
  if (await page.getByText(wordsIn(language)('common.errors.not_found')).isVisible())
    faults.push('The scene’s record is missing from the demo');
  return { page, faults };
};
