import { run } from './shell.js';
import { appSettings, ports } from './stack.js';

export const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The Edge Functions' entry files would make Expo take this for a TypeScript project.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

const exportApp = (folder, ...args) =>
  run(['npx', 'expo', 'export', '--output-dir', folder, ...args], {
    ...appSettings(),
    ...EXPO_SETTINGS,
  });

// A build holds its server's address, so each local stack has its own.
export const WEB_BUILD = `dist/web-${ports.web}`;

export const exportWeb = () => exportApp(WEB_BUILD, '--platform', 'web');

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

export const exportPhones = () =>
  exportApp('dist/phones', '--platform', 'ios', '--platform', 'android', ...bytecode);
