import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'faults/**', 'testing/**'];
const PARTS = ['src', 'client', 'protocol', 'world', 'server', 'bench', 'testing'];
const SERVER_CORE = ['core', 'http', 'realtime', 'storage'];
const FROM_THE_ROOT = { regex: '^\\.\\./', message: 'Start from the root: ~/folder/file.' };
const USE_TAPPABLE = {
  name: 'react-native',
  importNames: ['Pressable'],
  message: 'Use Tappable, which counts a double tap once.',
};

const otherParts = (part, allowed) => ({
  regex: `^~/(${PARTS.filter((other) => other !== part && !allowed.includes(other)).join('|')})/`,
  message: `${part}/ may import only ${[...allowed, 'locales'].join(', ')}.`,
});

const restrictImports = (files, patterns, paths = []) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { paths, patterns: [FROM_THE_ROOT, ...patterns] }] },
});

/** Imports point one way: a part reaches only the parts listed for it. */
const mayImport = (part, allowed, bannedPackages) =>
  restrictImports([`${part}/**`], [otherParts(part, allowed)], bannedPackages);

const off = (...rules) =>
  Object.fromEntries(rules.map((rule) => [`@typescript-eslint/${rule}`, 'off']));

export default defineConfig(
  { ignores: ['dist', 'data', '.cache', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      'no-restricted-imports': ['error', { patterns: [FROM_THE_ROOT] }],
      // An interface that returns a promise may have nothing to wait for in one of its forms.
      ...off('require-await'),
    },
  },
  {
    languageOptions: { globals: globals.node },
    plugins: { importSort },
    rules: {
      'importSort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^~/', '^\\.']] },
      ],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.cjs'], rules: off('no-require-imports') },
  {
    files: ['src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*([lL]abel|[tT]itle|[tT]ext|[hH]int|placeholder|caption|confirm)'],
          },
          callees: { exclude: ['t'] },
          words: { exclude: ['[^A-Za-z]*'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
            'CallExpression[callee.object.name="StyleSheet"] Property[key.name=/^(left|right)$/]',
            'Property[key.name="textAlign"][value.value=/left|right/]',
          ].join(),
          message: 'Use start and end, which turn around in a right-to-left language.',
        },
      ],
    },
  },
  {
    // Tests need no types, and the peer's packages are installed for the benchmark only.
    files: [...TESTS, 'bench/colyseus/**'],
    rules: off(
      'no-explicit-any',
      'no-non-null-assertion',
      'no-require-imports',
      'no-unsafe-argument',
      'no-unsafe-assignment',
      'no-unsafe-call',
      'no-unsafe-member-access',
      'no-unsafe-return',
      'prefer-promise-reject-errors',
      'unbound-method',
    ),
  },
  mayImport('src', ['client', 'protocol'], [USE_TAPPABLE]),
  mayImport('client', ['protocol'], ['react', 'react-native', 'zustand']),
  mayImport('protocol', [], ['react', 'react-native', 'three']),
  mayImport('world', ['protocol']),
  mayImport('server', ['protocol']),
  restrictImports(
    ['server/*/**'],
    [
      otherParts('server', ['protocol']),
      {
        regex: `^~/server/(?!(${[...SERVER_CORE, 'settings', 'version'].join('|')})(/|$))`,
        message: 'Only server/features.ts and server/start.ts import a feature.',
      },
    ],
  ),
);
