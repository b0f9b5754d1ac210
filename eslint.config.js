const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const source = ['{app,components,hooks,lib}/**/*.{ts,tsx}'];
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const forbid = (target, ...from) => ({ target, from });
const layers = [
  forbid('./components', './app'),
  forbid('./components/ui', './lib/store'),
  { target: './components/!(shell)/**', from: './components/shell' },
  forbid('./hooks', './app', './components'),
  forbid('./lib', './app', './components', './hooks'),
  forbid(['./lib/platform', './lib/theme', './lib/i18n'], './lib/store'),
  forbid('./lib/domain', './lib/store', './lib/platform', './lib/theme', './lib/i18n'),
  forbid(['./app', './components', './hooks', './lib'], './test', './e2e', './bench'),
];

// Node and Chromium have these, so tests would pass where a phone crashes or crawls.
const unfitForHermes = [
  { property: 'toSorted' },
  { property: 'localeCompare' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'NumberFormat' },
].map((entry) => ({ ...entry, message: 'Missing, incomplete or very slow in Hermes.' }));

const unguardedControls = [
  { name: 'react-native', importNames: ['Pressable', 'TouchableOpacity', 'Button', 'Modal'] },
  { name: 'react-native-paper', allowImportNames: ['PaperProvider', 'ProgressBar'] },
].map((entry) => ({ ...entry, message: 'Use components/ui, which guards against double taps.' }));

const clockReads = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "MemberExpression[object.name='Date'][property.name='now']",
].map((selector) => ({ selector, message: 'Read the time through the Clock service.' }));

const straySpace = {
  selector: 'JSXExpressionContainer > Literal[value=" "]',
  message: 'On a phone, text must be inside a Text.',
};

module.exports = defineConfig([
  { ignores: ['dist*/', '.expo/', 'bench/.build/', 'test-results/', 'expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
    },
  },
  {
    files: source,
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layers }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...unfitForHermes],
      'no-restricted-globals': ['error', 'crypto', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': ['error', ...clockReads, straySpace],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,components}/**'],
    ignores: ['components/ui/**', ...tests],
    rules: { 'no-restricted-imports': ['error', { paths: unguardedControls }] },
  },
  { files: ['lib/platform/clock*.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['lib/domain/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@reduxjs/*'] }] },
  },
  { files: tests, languageOptions: { globals: globals.jest } },
  {
    files: ['*.js', '*.mjs', '{scripts,plugins,bench,e2e,test}/**'],
    languageOptions: { globals: globals.node },
  },
]);
