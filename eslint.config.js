import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP_FILES = ['index.js', 'src/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

// Expo's configuration declares every browser global. Hermes and React Native provide only these.
const REACT_NATIVE_GLOBALS = [
  'AbortController',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'URLSearchParams',
];
const browserOnlyGlobals = Object.keys(globals.browser).filter(
  (name) => !REACT_NATIVE_GLOBALS.includes(name),
);

// Node and Chromium have these, so no test would fail.
const ABSENT_SIGNAL_PROPERTIES = [
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
].map((rule) => ({ ...rule, message: "React Native's AbortSignal does not have it." }));

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmark', 'server'];
const USER_INTERFACE_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];
const DATA_DIRECTORIES = ['api', 'database', 'sync', 'session', 'photos'];

const inSource = (directories) => directories.map((directory) => `./src/${directory}`);

export default defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/schema.d.ts', 'test-results']),
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: [...TEST_FILES, 'test/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // These are installed only in benchmark/, which linting does not require.
    files: ['benchmark/**/*.js'],
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@nozbe/', '^better-sqlite3$', '^express$'] }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...browserOnlyGlobals],
      'no-restricted-properties': ['error', ...ABSENT_SIGNAL_PROPERTIES],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.js'],
              from: DEVELOPMENT_DIRECTORIES.map((directory) => `./${directory}`),
              message: 'Production code must not import development code.',
            },
            {
              target: inSource(USER_INTERFACE_DIRECTORIES),
              from: inSource(DATA_DIRECTORIES),
              message: 'The user interface reaches data through src/store.',
            },
            {
              target: inSource([...DATA_DIRECTORIES, 'domain']),
              from: inSource([...USER_INTERFACE_DIRECTORIES, 'store', 'platform']),
              message: 'Data modules receive their dependencies as parameters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...DATA_DIRECTORIES, 'domain'].map((directory) => `src/${directory}/**/*.js`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react)', message: 'Must also run in Node.' }] },
      ],
    },
  },
]);
