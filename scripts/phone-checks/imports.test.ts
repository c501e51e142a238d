import { join } from 'node:path';
import { expect, test } from 'vitest';
import { importFaults } from './imports';
import { MODULES } from './project';

const faultsOf = (file: string, code: string) =>
  importFaults([{ path: join(MODULES, 'old-library', file).replaceAll('\\', '/'), code }]);

test.each([
  [
    'InteractionManager',
    "import { InteractionManager } from 'react-native'; InteractionManager.run();",
  ],
  ['ViewPropTypes', "export { ViewPropTypes } from 'react-native';"],
  ['AsyncStorage', "const { View, AsyncStorage } = require('react-native');"],
  ['Picker', "import * as RN from 'react-native'; export default () => <RN.Picker />;"],
  ['createFactory', "import React from 'react'; React.createFactory('a');"],
  ['PropTypes', "var _react = _interopRequireDefault(require('react')); _react.default.PropTypes;"],
])('a library that uses %s is found', (name, code) => {
  expect(faultsOf('index.js', code)).toEqual([
    expect.stringContaining(`old-library uses ${name},`),
  ]);
});

test('names that exist, and types, are no fault', () => {
  const code = `import React, { useState } from 'react';
    import { View, ViewStyle } from 'react-native';
    export const Box = React.memo((style: ViewStyle) => <View style={useState(style)[0]} />);`;
  expect(faultsOf('index.tsx', code)).toEqual([]);
});
