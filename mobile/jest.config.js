const untranspiled = 'react-native|expo|tamagui|sonner|standard-navigation|legendapp|d3-|internmap';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  cacheDirectory: '<rootDir>/../.cache/jest',
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/src/testing/native-modules.ts'],
  moduleNameMapper: {
    '^@/(.*)': '<rootDir>/src/$1',
    // Their Node builds, so that the app reaches a real server with no phone's network stack.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
  },
  transform: { '\\.m?[jt]sx?$': ['<rootDir>/jest-transform.js', { platform }] },
  transformIgnorePatterns: [`node_modules/(?!.*(${untranspiled}))`],
});

// The query cache keeps timers for as long as an app would run.
module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 240_000,
  forceExit: true,
};
