import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { LOGINS } from '../../dev/demo/logins.js';
import { signIn } from '../../dev/lib/people.js';
import { openApp } from '../support/browser.js';
import { accessibilityFaults, enlargeText, layoutFaults } from './audit.js';
import scenes from './scenes/index.js';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LONG_PHONE = { width: 390, height: 1148 };
const API = /\/(rest|functions)\/v1\//;

const STATES = {
  loading: { before: (page) => page.route(API, () => {}), isBusy: true },
  error: { before: (page) => page.route(API, (route) => route.abort()) },
  offline: { after: (page) => page.context().setOffline(true) },
};

const wordsIn =
  (language) =>
  (key, values = {}) => {
    const [area, ...path] = key.split('.');
    const words = JSON.parse(readFileSync(`src/i18n/${language}/${area}.json`, 'utf8'));
    return path
      .reduce((branch, name) => branch[name], words)
      .replace(/\{\{(\w+)\}\}/g, (_, name) => values[name]);
  };

const settle = async (page, isBusy) => {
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

const stage = async (browser, scene, state, language) => {
  const page = await (await browser.newContext({ locale: language })).newPage();
  await scene.before?.(page);
  await state.before?.(page);
  const person = scene.as && (await signIn(LOGINS[scene.as].email));
  await openApp(page, person, typeof scene.path === 'function' ? await scene.path() : scene.path);
  await settle(page, state.isBusy);
  if (!state.before) await scene.act?.(page, wordsIn(language));
  await settle(page, state.isBusy || scene.isBusy);
  await state.after?.(page);
  return page;
};

const saveSheet = async (page, name, columns) => {
  const image = (picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`;
  await page.setViewportSize({ width: 1550, height: 1172 });
  await page.setContent(
    `<body style="margin:12px;display:flex;gap:12px;align-items:start;background:#556">${columns
      .map((pictures) => `<div style="display:grid;gap:12px">${pictures.map(image).join('')}</div>`)
      .join('')}`,
  );
  await page.screenshot({ path: `screenshots/${name}.png` });
};

const capture = (name, scene, state = {}) =>
  test(name, async ({ browser, page: sheet }) => {
    const faults = [];
    const shots = {};
    for (const language of ['fr', 'en']) {
      const page = await stage(browser, scene, state, language);
      const shoot = async (variant, viewport) => {
        await page.setViewportSize(viewport);
        await settle(page, state.isBusy || scene.isBusy);
        faults.push(
          ...(await layoutFaults(page)).map((fault) => `${language}-${variant} ${fault}`),
        );
        shots[language + variant] = await page.screenshot({
          path: `screenshots/each/${name}-${language}-${variant}.png`,
        });
      };
      await shoot('320', SMALL_PHONE);
      await shoot('390', PHONE);
      if (language === 'fr') {
        faults.push(...(await accessibilityFaults(page)));
        await shoot('long', LONG_PHONE);
        await enlargeText(page, 1.5);
        await shoot('large', LONG_PHONE);
      }
      await page.context().close();
      await scene.after?.();
    }
    await saveSheet(sheet, name, [
      [shots.frlong],
      [shots.en390],
      [shots.fr320, shots.en320],
      [shots.frlarge],
    ]);
    expect(faults).toEqual([]);
  });

for (const scene of scenes) {
  capture(scene.name, scene);
  if (scene.states) {
    for (const [name, state] of Object.entries(STATES))
      capture(`${scene.name}-${name}`, scene, state);
  }
}
