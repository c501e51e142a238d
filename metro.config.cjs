const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('@react-native/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Metro would go on serving files that it compiled under an earlier Babel configuration.
  cacheVersion: readFileSync(require.resolve('./babel.config.cjs'), 'utf8'),
};
