module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Relative, since Metro's cache is shared by all checkouts on a machine.
    [
      'module-resolver',
      { cwd: __dirname, alias: { '~': './' }, extensions: ['.ts', '.tsx', '.json'] },
    ],
  ],
};
