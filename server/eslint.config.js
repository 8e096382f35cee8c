import js from '@eslint/js';
import globals from 'globals';

function restrictImports(files, directories) {
  const group = [...directories, 'dev'].map((directory) => `**/${directory}/**`);
  const message = 'Imports run route or command → service → repository, and never into dev/.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/routes/**', 'src/middleware/**'], ['repositories']),
  restrictImports(['src/services/**'], ['routes', 'middleware', 'cli']),
  restrictImports(['src/repositories/**'], ['routes', 'middleware', 'cli', 'services']),
];
