const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP = ['./index.ts', './App.tsx', './src'];
const TOOLING = ['./dev', './test', './bench'];
const UI = ['./src/screens', './src/components', './src/navigation', './src/hooks'];

/** Files in `target` may not import from `from`. */
const IMPORT_ZONES = [
  { target: './domain', from: [...APP, './server', ...TOOLING] },
  { target: './server', from: [...APP, ...TOOLING] },
  { target: APP, from: ['./server', ...TOOLING] },
  { target: './dev', from: ['./test', './bench'] },
  { target: ['./src/db', './src/api', './src/services/sync'], from: [...UI, './src/store'] },
  { target: ['./src/db', './src/api'], from: './src/services' },
  { target: './src/db', from: './src/api' },
  { target: ['./src/services', './src/store', './src/utils'], from: UI },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  { target: ['./src/screens', './src/components'], from: './src/api' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'android', 'ios', 'test-results']),
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['{src,domain,server,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  // The benchmark's dependencies are installed only when it runs.
  {
    files: ['bench/**'],
    rules: {
      'import/no-unresolved': [
        'error',
        { ignore: ['pouchdb', 'better-sqlite3', '^express$', '^compression$'] },
      ],
    },
  },
]);
