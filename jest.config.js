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

const defineProject = (platform, root) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: [root],
  testMatch: ['**/*.test.js?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro bundles gesture-handler's source. In its CommonJS build, which Jest would resolve, the
  // worklets plug-in does not recognise the gesture callbacks.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/src/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

export default {
  projects: [
    defineProject('ios', '<rootDir>/tests/src'),
    defineProject('android', '<rootDir>/tests/src/entry'),
  ],
  // A worker with a large heap takes longer to exit than the 500 ms that Jest allows it.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 120_000,
};
