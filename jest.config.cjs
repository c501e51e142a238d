module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/testing/jest-native-modules.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['./testing/jest-import-meta.cjs'] }],
  },
  // These packages ship ES modules or JSX only.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@sayem314|standard-navigation)',
  ],
  testTimeout: 60_000,
};
