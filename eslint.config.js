import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { boundaries } from './scripts/eslint/boundaries.js';
import { phoneGaps } from './scripts/eslint/phone-gaps.js';
import { rawText } from './scripts/eslint/raw-text.js';
import { restrictions } from './scripts/eslint/restrictions.js';

const rulesOfHooks = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react-hooks/'));

export default defineConfig(
  globalIgnores([
    '{.cache,data,dist,playwright-report,test-results}/',
    'mobile/{.expo,android,dist,ios}/',
    'mobile/expo-env.d.ts',
  ]),

  js.configs.recommended,
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // Oxlint has these.
      ...Object.fromEntries(rulesOfHooks.map((rule) => [rule, 'off'])),
      // The compiler checks these, and most would parse every library again.
      '@typescript-eslint/no-redeclare': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['mobile/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro loads images with require, and so do Jest's mock factories.
      '@typescript-eslint/no-require-imports': 'off',
      eqeqeq: ['error', 'smart'],
    },
  },

  {
    plugins: { allone: { rules: { boundaries, 'raw-text': rawText } } },
    rules: {
      'allone/boundaries': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['**/*.{test,spec}.*'], rules: { 'max-lines': 'off' } },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: ['**/*.test.*', 'mobile/src/testing/**'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { 'allone/raw-text': 'error' },
  },
  restrictions,
  phoneGaps,
);
