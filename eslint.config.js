import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importRules } from './scripts/lint/imports.js';
import { portabilityRules } from './scripts/lint/portability.js';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    'data',
    'test-results',
    '**/*.local.*',
    'mobile/ios',
    'mobile/android',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^#/', '^\\.']] },
      ],
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{core,server,mobile}/src/**', 'demo/**', 'bench/**', 'scripts/**'],
    ignores: ['**/*.test.*'],
    rules: { 'max-lines': ['error', 280] },
  },
  {
    files: ['mobile/**'],
    // The sync tests have no React, and `useServer` there is a Vitest helper.
    ignores: ['mobile/test/sync/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.jest, __DEV__: 'readonly' } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro, Babel and Jest are configured in CommonJS, and Metro loads lazily through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  importRules,
  portabilityRules,
);
