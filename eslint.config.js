const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');
const hermesRules = require('./scripts/eslint/hermesRules');
const importRules = require('./scripts/eslint/importRules');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const APP_FILES = ['*.tsx', '{app,components,constants,hooks,stores,lib,domain}/**'];

module.exports = defineConfig([
  globalIgnores(['dist/', '**/.expo/', '**/functions/lib/', '.emulator-data/', 'expo-env.d.ts']),
  expoConfig,
  {
    // These rules parse every imported package. The compiler makes the same checks.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      // A zod schema and its inferred type can share a name; the compiler rejects real conflicts.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Only Metro needs literal variable names, and these directories run in Node.
    files: ['{functions,scripts,bench,test}/**', 'dev/functions/**', 'app.config.ts'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: APP_FILES, ignores: TEST_FILES, rules: hermesRules },
  { ignores: TEST_FILES, extends: importRules },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fit', 'fdescribe', 'xit', 'xtest', 'xdescribe'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(only|skip|todo)$/]',
          message: 'Every committed test runs: remove .only, .skip and .todo.',
        },
      ],
    },
  },
]);
