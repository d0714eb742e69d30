import { expect, test } from '@playwright/test';

import { accessibilityFaults, layoutFaults } from './audit.js';
import scenes from './scenes/index.js';
import { settle, SMALL_PHONE, stage } from './stage.js';

// The smallest phone and the longer language leave the least room.
for (const scene of scenes) {
  test(scene.name, async ({ browser }) => {
    const { page, faults } = await stage(browser, scene, { language: 'fr' });
    await page.setViewportSize(SMALL_PHONE);
    await settle(page, scene.isBusy);
    faults.push(...(await layoutFaults(page)), ...(await accessibilityFaults(page)));
    await page.context().close();
    await scene.after?.();
    expect(faults).toEqual([]);
  });
}
