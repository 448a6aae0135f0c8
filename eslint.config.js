const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Data runs one way: xlights, wiring, hooks, screens. A layer never imports a later one. */
const layer = (files, banned) => ({
  files,
  ignores: ['**/*.test.ts'],
  rules: { 'no-restricted-imports': ['error', { patterns: [...banned, '**/tools/**'] }] },
});
const screens = ['@/screens/*', '@/navigation/*Navigator'];
const views = [...screens, '@/components/*'];
const state = [...views, '@/hooks/*', '@/contexts/*'];
const react = ['react', 'react-native', 'expo*'];

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', '.expo/', 'test-results/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  layer(['src/types/**', 'src/utils/**', 'src/constants/**'], [...state, '@/services/*']),
  layer(['src/services/xlights/**'], [...state, ...react, '@/services/*']),
  layer(['src/services/wiring/**'], [...state, ...react, '@/services/*']),
  layer(['src/services/operations/**'], [...state, ...react, '@/services/device/*']),
  layer(['src/services/device/**'], state),
  layer(['src/contexts/**', 'src/hooks/**'], views),
  layer(['src/components/**'], [...screens, '@/services/xlights/*']),
  layer(['src/screens/**'], ['@/services/xlights/*']),
  {
    files: ['tools/stand-in/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@/*', '**/src/**'] }] },
  },
]);
