module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/simulation'],
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  globalSetup: '<rootDir>/test/simulation/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/simulation/support/globalTeardown.ts',
  maxConcurrency: 2,
  testTimeout: 300_000,
};
