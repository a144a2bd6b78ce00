import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

// Imports run one way: app → src → domain ← server. Only dev/ and test/ may import dev/.
const mayNotImport = {
  './index.js': ['server', 'dev', 'test'],
  './app': ['server', 'dev', 'test'],
  './src': ['app', 'server', 'dev', 'test'],
  './domain': ['app', 'src', 'server', 'dev', 'test'],
  './server': ['app', 'src', 'dev', 'test'],
};
const zones = Object.entries(mayNotImport).map(([target, from]) => ({ target, from }));

const forbidden = (message, selectors) => selectors.map((selector) => ({ selector, message }));

const ownClocks = forbidden('Take the time from the clock that is handed in.', [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
]);

const leaningOnUndefined = forbidden(
  'Check for null first: undefined compares false, and hides a typo.',
  ['BinaryExpression[operator=/^([<>]=?|-)$/] > ChainExpression'],
);

// Node and Chromium have all of these, so no test would notice one.
const HERMES_LACKS = 'Hermes, which runs this code on a phone, lacks this or gets it wrong.';
const ITERATOR_HELPER = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const notInHermes = forbidden(HERMES_LACKS, [
  'MemberExpression[property.name=/^to(Sorted|Reversed|Spliced)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name=/^(globalThis|global|window)$/][property.name="crypto"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object[callee.property.name="matchAll"]`,
  `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]`,
  'Literal[regex.flags=/v/]',
  '[callee.name="RegExp"][arguments.1.value=/v/]',
  String.raw`Literal[regex.pattern=/\[\^[^\]]*\\P\{/]`,
]);

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Its shortcut builds the graph again for each file, which is slower than the plain search.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['server/**'],
    ignores: ['server/main.js'],
    rules: { 'no-restricted-syntax': ['error', ...ownClocks, ...leaningOnUndefined] },
  },
  {
    files: ['app/**', 'src/**', 'domain/**'],
    rules: {
      'no-restricted-syntax': ['error', ...ownClocks, ...leaningOnUndefined, ...notInHermes],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_LACKS })),
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/lib/storage.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@react-native-async-storage/async-storage',
          message: 'Use src/lib/storage.js, which keys every value by athlete.',
        },
      ],
    },
  },
  { files: ['domain/**'], rules: { 'import/no-nodejs-modules': 'error' } },
  {
    files: ['server/**', 'dev/**', 'test/**', 'plugins/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
