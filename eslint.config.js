import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const UNTYPED_FILES = [
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'bench/**',
  '*.config.ts',
  '**/*.{js,cjs}',
];
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_CONSTRUCTORS = [
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/ios/', '**/android/', 'test-results/', '.data/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { project: ['tsconfig.app.json', 'tsconfig.node.json'] } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // Fastify requires a plugin to be async even if it awaits nothing.
    files: ['apps/server/**', 'dev/server/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  { files: ['apps/mobile/**', 'dev/preview/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'Temporal',
          'FinalizationRegistry',
          'Buffer',
          'document',
          'window',
          'localStorage',
        ].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'fromBase64', 'formatRange'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: HERMES_MESSAGE,
        })),
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.cjs', 'dev/preview/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
