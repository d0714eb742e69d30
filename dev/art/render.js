// Draws the app's icons and the demo centre's room pictures: `npm run art`.
import { chromium } from '@playwright/test';

import { LOGO } from '../../src/constants/logo.js';
import { colors, gradients } from '../../src/constants/theme.js';
import { chromiumOptions } from '../lib/chromium.js';
import { ROOM_PICTURES } from './rooms.js';
import { disc, fade, line, place, rect, shape } from './shapes.js';

const logo = (share) =>
  place(
    50 - 50 * share,
    50 - 50 * share,
    share,
    disc(LOGO.sun.cx, LOGO.sun.cy, LOGO.sun.r, colors.sun),
    shape(LOGO.solid, colors.inverse),
    line(LOGO.lines, colors.inverse, LOGO.lineWidth),
  );

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

const render = async (
  path,
  { width, height = width, viewBox = LOGO.viewBox, ...options },
  drawing,
) => {
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${drawing}</svg>`,
  );
  await page.screenshot({ path, ...options });
};

const clear = { omitBackground: true };
await render(
  'assets/icon.png',
  { width: 1024 },
  fade(0, 0, 100, 100, ...gradients.hero) + logo(0.7),
);
// Android masks all but the middle two thirds.
await render('assets/adaptive-icon.png', { width: 1024, ...clear }, logo(0.48));
await render('assets/splash.png', { width: 1024, ...clear }, logo(0.85));
await render(
  'assets/favicon.png',
  { width: 96, ...clear },
  rect(0, 0, 100, 100, colors.primaryDark, 22) + logo(0.8),
);

for (const [name, parts] of Object.entries(ROOM_PICTURES)) {
  await render(
    `dev/demo/pictures/${name}.jpg`,
    { width: 1200, height: 750, viewBox: '0 0 1200 750', quality: 86 },
    parts.join(''),
  );
}
await browser.close();
