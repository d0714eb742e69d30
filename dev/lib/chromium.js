import { findProgram, run, stop } from './shell.js';

export const chromiumOptions = () => ({
  executablePath:
    process.env.CHROMIUM_PATH ??
    // The headless shell opens a window for a fraction of the full browser's work.
    findProgram('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome') ??
    stop('Install Chromium (Debian: apt-get install chromium), or set CHROMIUM_PATH to Chrome.'),
  args: ['--disable-gpu'],
});

export const playwright = (project, args, env) =>
  run(
    [
      'npx',
      'playwright',
      'test',
      '--config=test/playwright.config.js',
      `--project=${project}`,
      ...args,
    ],
    env,
  );
