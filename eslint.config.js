const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED_DIRECTORIES = [
  'components',
  'constants',
  'context',
  'hooks',
  'i18n',
  'services',
  'utils',
].map((name) => `src/${name}`);

// Imports point one way: entry point, navigation, screens, features, shared code.
const IMPORT_ZONES = [
  { target: ['src', 'index.ts'], from: ['dev', 'e2e'] },
  {
    target: ['src/screens', 'src/features', ...SHARED_DIRECTORIES],
    from: 'src/navigation',
    except: ['./types.ts'],
  },
  { target: ['src/features', ...SHARED_DIRECTORIES], from: 'src/screens' },
  { target: SHARED_DIRECTORIES, from: 'src/features' },
  ...readdirSync('src/features').map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [`./${name}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', 'server', 'test-results', '**/.expo', 'src/services/api/generated'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/constants/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colors in src/constants.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a browser stand-in from dev/preview instead.',
        },
      ],
    },
  },
]);
