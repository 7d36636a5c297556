const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const HERMES_MESSAGE = 'Hermes does not implement this.';

function restrictImports(directories, forbiddenDirectories) {
  const patterns = [
    {
      group: ['**/dev/**', '**/e2e/**', '**/test/**'],
      message: 'Production code must not import from dev/, e2e/ or test/.',
    },
    { regex: '^@expo/vector-icons$', message: 'Use the Icon component: this import bundles every icon set.' },
    ...forbiddenDirectories.map((directory) => ({
      group: [`@/${directory}/*`],
      message: 'Import order: navigation → features → components, api, stores, services → theme, lib.',
    })),
  ];
  return {
    files: directories.map((directory) => `src/${directory}/*.{ts,tsx}`),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'test-results', 'src/api/schema.d.ts'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['**'], []),
  restrictImports(['features/**'], ['navigation']),
  restrictImports(['components/**', 'api/**', 'stores/**', 'services/**'], ['navigation', 'features']),
  restrictImports(
    ['theme/**', 'lib/**', 'i18n/**'],
    ['navigation', 'features', 'components', 'api', 'stores', 'services'],
  ),
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'An entry point chooses implementations.' },
      ],
    },
  },
  {
    files: ['src/{components,features,navigation}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{6}|rgba?\\()/]', message: 'Take colours from src/theme.' },
        {
          selector:
            "JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'React Native accepts a string, even a space, only inside Text.',
        },
      ],
    },
  },
);
