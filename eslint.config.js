const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import only from those before it. */
const LAYERS = [
  'domain',
  'format',
  'calc',
  'lookup',
  'storage',
  'lib',
  'theme',
  'state',
  'components',
  'screens',
];
const PURE_LAYERS = ['domain', 'format', 'calc', 'lookup'];
const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', '@expo/**', '@react-native*/**', 'zustand'];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'bench/build', 'test-results', 'expo-env.d.ts'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', { max: 200, skipBlankLines: true }],
    },
  },
  { files: ['src/lookup/glossaryEntries.ts'], rules: { 'max-lines': 'off' } },
  {
    files: ['{app,src}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes lacks it on one phone or both.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name=/^(at|findLast|findLastIndex|toReversed|hasOwn)$/]',
          message: 'The oldest browsers in docs/browser.md lack it.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(0, -1).map((layer, at) => ({
            target: `src/${layer}`,
            from: LAYERS.slice(at + 1).map((later) => `src/${later}`),
          })),
        },
      ],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [{ group: PLATFORM, message: 'This layer is pure TypeScript.' }],
        },
      ],
    },
  },
]);
