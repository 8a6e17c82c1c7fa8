const project = (platform, ...testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/device.js'],
  setupFilesAfterEnv: ['<rootDir>/test/eachTest.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Node's build, so that calls reach the real server.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|immer|@reduxjs|react-redux|@shopify|@gorhom))',
  ],
});

module.exports = {
  globalSetup: '<rootDir>/test/startServer.ts',
  globalTeardown: '<rootDir>/test/stopServer.ts',
  testTimeout: 120_000,
  projects: [
    project('ios', '**/*.test.ts?(x)'),
    project('android', '**/{reminder,stopwatch}*.test.ts?(x)'),
  ],
};
