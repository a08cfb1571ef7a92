import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js'];

/** Imports point one way: app -> core <- server, and routes -> controllers -> models. */
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: patterns.map((regex) => ({ regex, message: 'See docs/architecture.md.' })) },
    ],
  },
});

export default defineConfig(
  globalIgnores(['web/', 'data/', 'app/dist/', 'app/.expo/', 'app/android/', 'app/ios/', 'e2e/output/']),
  js.configs.recommended,
  {
    files: ['app/**'],
    extends: [expo],
    rules: { 'import/named': 'error', 'import/no-unresolved': ['error', { ignore: ['^#core/'] }] },
  },
  {
    files: ['app/**/*.test.js', 'app/**/testing/**', 'app/jest*'],
    languageOptions: { globals: globals.jest },
  },
  { ignores: ['app/src/**', 'core/**'], languageOptions: { globals: globals.node } },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] } },
  forbid(['core/**'], '^node:', '^react', '/(server|app)/'),
  forbid(['app/src/**'], '/server/'),
  forbid(['server/routes/**'], '/models/'),
  forbid(['server/controllers/**'], '/routes/', '^express'),
  forbid(['server/models/**'], '/(routes|controllers)/'),
  forbid(['server/recognition/**'], '/(routes|controllers|database)/'),
);
