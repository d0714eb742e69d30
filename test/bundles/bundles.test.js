import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { LOGINS } from '../../dev/demo/logins.js';
import { PASSWORD } from '../../dev/lib/people.js';
import { localStack, secrets } from '../../dev/lib/stack.js';

const bundleOf = (platform) => {
  const folder = `dist/phones/_expo/static/js/${platform}`;
  return Buffer.concat(readdirSync(folder).map((file) => readFileSync(`${folder}/${file}`)));
};

// Expo's code that replaces fetch carries this text, and is left out when the setting reaches it.
test.each(['ios', 'android'])('the %s bundle keeps React Native’s fetch', (platform) => {
  const text = 'expo/fetch expected `globalThis.Headers`';
  expect(readFileSync('node_modules/expo/src/winter/runtime.native.ts', 'utf8')).toContain(text);
  expect(bundleOf(platform).includes(text)).toBe(false);
});

test.each(['ios', 'android'])(
  'the %s bundle holds no secret, test login or test card',
  (platform) => {
    const bundle = bundleOf(platform);
    const forbidden = [
      localStack().secretKey,
      ...Object.values(secrets),
      ...Object.values(LOGINS).map(({ email }) => email),
      PASSWORD,
      '4242 4242',
      '42424242',
    ];
    // Finding the public key shows that the search can see the bundle's strings.
    expect(bundle.includes(localStack().publicKey)).toBe(true);
    expect(forbidden.filter((text) => bundle.includes(text))).toEqual([]);
  },
);

describe('the native projects', () => {
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }),
  );

  test('Android keeps the session out of backups and asks for nothing needless', () => {
    const { application, 'uses-permission': permissions } =
      config._internal.modResults.android.manifest.manifest;
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(
      permissions
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].split('.').pop())
        .sort(),
    ).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the iOS privacy manifest covers each kind of API that a library declares', () => {
    const used = execFileSync('grep', [
      '-rhoE',
      '--include=PrivacyInfo.xcprivacy',
      'NSPrivacyAccessedAPICategory[A-Za-z]+',
      'node_modules',
    ]);
    const declared = config.ios.privacyManifests.NSPrivacyAccessedAPITypes;
    expect(new Set(declared.map((api) => api.NSPrivacyAccessedAPIType))).toEqual(
      new Set(String(used).trim().split('\n')),
    );
  });

  test.each(['fr', 'en'])('iOS explains each of its permissions in %s', (language) => {
    const asked = Object.keys(config.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.keys(JSON.parse(readFileSync(config.locales[language])).ios).sort()).toEqual(
      asked.sort(),
    );
  });
});
