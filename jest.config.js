const expoPreset = require('jest-expo/jest-preset');

const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@formatjs',
  'standard-navigation',
  'react-error-boundary',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    ...expoPreset.transform,
    // With React Compiler on, tests run the code that ships.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.build/', '<rootDir>/dist/'],
  resolver: '<rootDir>/test/support/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  // The first test of a file transpiles the app when the cache is cold.
  testTimeout: 600_000,
  workerIdleMemoryLimit: '2GB',
};
