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

const useTheClock = 'Take the time from the clock that is handed in.';

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['app/**', 'src/**', 'domain/**', 'server/**'],
    ignores: ['server/main.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: useTheClock },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: useTheClock,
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
