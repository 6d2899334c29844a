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

const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/test/screens/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper,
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
    screensOn('ios'),
    screensOn('android'),
  ],
};
