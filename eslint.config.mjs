import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/{browser,compatibility,corpus,native,screenshots,soak}/**',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}', '**/test-results']),
  expoConfig,
  {
    // tsc, dependency-cruiser and knip resolve imports; these rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    // Node runs these, so process.env is a real object; Metro only inlines static reads of it.
    files: ['{apps/server,bench,scripts,test}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
]);
