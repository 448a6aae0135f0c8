const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const untranspiled = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'p-queue',
  'p-timeout',
  'react-error-boundary',
  'standard-navigation',
  'uqr',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${untranspiled.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.tsx'],
  testEnvironment: '<rootDir>/tests/phone/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.js'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/phone/support/noStyles.js', ...moduleNameMapper },
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,tools,tests/node}/**/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      moduleNameMapper,
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
