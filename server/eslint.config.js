import eslint from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const NON_PRODUCTION_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/benchmarks/**'],
  message: 'Production code must not import from dev/, test/ or benchmarks/.',
};
const ROUTE_IMPORTS = {
  group: ['**/*.routes.ts', '**/*.jobs.ts'],
  message: 'Import order: routes → service → repository.',
};
const SERVICE_IMPORTS = { group: ['**/*.service.ts'], message: ROUTE_IMPORTS.message };
const SQL_IMPORTS = {
  group: ['**/database/sql.ts', 'mysql2', 'mysql2/*'],
  message: 'SQL belongs in a *.repository.ts file.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', 'storage'] },
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { import: importPlugin },
    settings: { 'import/parsers': { '@typescript-eslint/parser': ['.ts'] }, 'import/extensions': ['.ts'] },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  restrictImports(['src/**/*.ts'], []),
  restrictImports(['src/modules/**/*.ts'], [ROUTE_IMPORTS, SQL_IMPORTS]),
  restrictImports(['src/modules/**/*.repository.ts'], [ROUTE_IMPORTS, SERVICE_IMPORTS]),
  {
    // supertest types a response body as `any`, and so does vitest its asymmetric matchers.
    files: ['**/*.test.ts', 'test/**/*.ts'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
