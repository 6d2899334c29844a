// Packages published as ES modules or as React Native source, which Jest must transform.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  clearMocks: true,
  fakeTimers: { enableGlobally: true },
  testMatch: ['**/test/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    ...moduleNameMapper,
    // Metro resolves this to the source. The worklets plugin cannot transform the CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // The first screen test transforms all of React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['**/test/unit/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!uuid)'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
