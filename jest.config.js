const preset = require('jest-expo/jest-preset');

// nanoid, which the calendar library loads, ships only ES modules for React Native.
const transformIgnorePatterns = preset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(nanoid|'),
);

const phone = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${folders}/**/*.test.{js,jsx}`],
  testEnvironment: '<rootDir>/test/app/environment.cjs',
  transformIgnorePatterns,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
});

module.exports = {
  projects: [
    phone('ios', '{app,unit}'),
    phone('android', 'app'),
    {
      displayName: 'api',
      testMatch: ['<rootDir>/test/api/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/api/setup.js'],
    },
    {
      displayName: 'upgrade',
      testMatch: ['<rootDir>/test/upgrade/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/upgrade/support/setup.js'],
    },
    { displayName: 'bundles', testMatch: ['<rootDir>/test/bundles/*.test.js'] },
  ],
};
