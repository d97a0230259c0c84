import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const missingOnHermes = 'Hermes, which runs the app on phones, lacks this.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.toolchain/', '.data/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: tests, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
  {
    files: ['**/*.cjs', 'apps/mobile/*.js', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { react },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      // Words on a screen come from a messages file, where all three languages are required.
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'EventSource', 'document', 'localStorage'].map((name) => ({
          name,
          message: missingOnHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: missingOnHermes,
        })),
        { property: 'toSorted', message: missingOnHermes },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'dayjs/plugin/timezone',
          message: 'It misreads times on Hermes: use rules/calendar.',
        },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME, or all icons are bundled.',
        },
      ],
    },
  },
);
