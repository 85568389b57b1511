import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const source = ['**/*.{ts,tsx}'];
const tests = ['**/*.{test,spec}.{ts,tsx}', '**/*.config.ts', '**/jest.setup.ts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'apps/mobile/{android,ios}/']),
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    files: ['apps/mobile/**'],
    // The type checker resolves imports, and does so faster.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'named', 'default', 'export']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map(rule => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: source,
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', { max: 280, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: source,
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: tests, rules: { 'max-lines': ['error', 450] } },
);
