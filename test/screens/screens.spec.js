import { expect, test } from '@playwright/test';

import { accessibilityFaults, enlargeText, layoutFaults } from './audit.js';
import scenes from './scenes/index.js';
import { PHONE, settle, SMALL_PHONE, stage } from './stage.js';

const LONG_PHONE = { width: 390, height: 1148 };
const DESK = { width: 1280, height: 800 };
const API = /\/(rest|functions)\/v1\//;

const STATES = {
  loading: { before: (page) => page.route(API, () => {}), isBusy: true },
  error: { before: (page) => page.route(API, (route) => route.abort()) },
  offline: { after: (page) => page.context().setOffline(true) },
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
      const { page, faults: pageFaults } = await stage(browser, scene, { state, language });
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
      if (page.url().includes('/staff')) await shoot('1280', DESK);
      if (language === 'fr') {
        await shoot('long', LONG_PHONE);
        faults.push(...(await accessibilityFaults(page)));
        await enlargeText(page, 1.5);
        await shoot('large', LONG_PHONE);
      }
      faults.push(...pageFaults);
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
