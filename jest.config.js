const preset = require('@react-native/jest-preset');

const TEST_ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];
// These packages publish JSX, Flow or ES modules, so Babel compiles them for Jest.
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  '@notifee',
  '@shopify',
  'expo[^/]*',
  'standard-navigation',
  'uuid',
];

function createPhoneProject(platform) {
  return {
    ...preset,
    displayName: platform,
    roots: TEST_ROOTS,
    testMatch: ['**/*.test.tsx'],
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/test/support/resolver.js',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
      '\\.(png|jpg|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
  };
}

module.exports = {
  // The first test of a file also compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: TEST_ROOTS,
      testMatch: ['**/*.test.ts'],
      // These need PostgreSQL and Redis, and run with `npm run test:simulation`.
      testPathIgnorePatterns: ['/test/simulation/'],
      transform: { '\\.[jt]sx?$': 'babel-jest' },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
