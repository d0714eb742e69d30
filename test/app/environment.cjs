const { testEnvironment } = require('jest-expo/jest-preset');

const NETWORK = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'FormData',
  'Blob',
  'AbortController',
  'AbortSignal',
];

// The preset stubs the network; the app under test talks to the real local Supabase through Node's.
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = Object.fromEntries(NETWORK.map((name) => [name, globalThis[name]]));
  }
};
