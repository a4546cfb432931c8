// Packages that publish untranspiled or ES-module source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'standard-navigation',
  'toastify-react-native',
  'gifted-charts-core',
  'color',
];

export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/src'],
  testMatch: ['**/*.test.js?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/src/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  testTimeout: 120_000,
};
