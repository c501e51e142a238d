import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'faults/**', 'testing/**'];
const PARTS = ['src', 'client', 'protocol', 'world', 'server', 'bench', 'testing'];
const FROM_THE_ROOT = { regex: '^\\.\\./', message: 'Start from the root: ~/folder/file.' };

/** Imports point one way: a part reaches only the parts listed for it. */
const mayImport = (part, allowed, bannedPackages = []) => ({
  files: [`${part}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: bannedPackages,
        patterns: [
          FROM_THE_ROOT,
          ...PARTS.filter((other) => other !== part && !allowed.includes(other)).map((other) => ({
            regex: `^~/${other}/`,
            message: `${part}/ may not import ${other}/.`,
          })),
        ],
      },
    ],
  },
});

export default defineConfig(
  { ignores: ['dist', 'data', '.cache', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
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
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FROM_THE_ROOT] }] },
  },
  mayImport('src', ['client', 'protocol']),
  mayImport('client', ['protocol'], ['react', 'react-native']),
  mayImport('protocol', [], ['react', 'react-native', 'three']),
  mayImport('world', ['protocol']),
  mayImport('server', ['protocol']),
);
