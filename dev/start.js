// `npm run dev` keeps everything on this computer; `npm run dev -- --phone` shares it on the network.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { EXPO_SETTINGS } from './lib/expo.js';
import { run } from './lib/shell.js';
import { startLocalCentre } from './localCentre.js';

const args = process.argv.slice(2);
const forPhone = args.includes('--phone');

const settings = {
  ...(existsSync('.env') && parseEnv(readFileSync('.env', 'utf8'))),
  ...process.env,
};
const ownSupabase = settings.EXPO_PUBLIC_SUPABASE_URL;
if (ownSupabase) console.log(`Using the Supabase at ${ownSupabase}.`);

await run(
  [
    'npx',
    'expo',
    'start',
    forPhone ? '--lan' : '--localhost',
    ...args.filter((arg) => arg !== '--phone'),
  ],
  {
    ...EXPO_SETTINGS,
    // Without a terminal there is nobody to use Expo's desktop debugger.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...(!ownSupabase && (await startLocalCentre({ forPhone }))),
  },
);
// The mail catcher and the card processor would outlive Expo.
process.exit();
