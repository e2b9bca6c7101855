const shippedAsModules = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/offline/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpLibraries.ts'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsModules.join('|')})/)`],
};
