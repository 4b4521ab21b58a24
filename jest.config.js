const ES_MODULE_PACKAGE_PREFIXES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@notifee',
  '@shopify',
  'd3-',
  'lucide-react-native',
  'marked',
  'p-map',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGE_PREFIXES.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  clearMocks: true,
  // With a cold cache, the first test of a file also waits for Babel to transform lazy imports.
  testTimeout: 120_000,
};
