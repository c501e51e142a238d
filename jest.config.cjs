const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/testing/jest-native-modules.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['./testing/jest-import-meta.cjs'] }],
  },
  // These packages ship ES modules or JSX only.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
