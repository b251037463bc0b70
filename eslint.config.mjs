import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];
const SOURCE_FILES = ['{domain,server,mobile,dev,bench}/**/*.{ts,tsx}'];

const NO_DEV = { group: ['@carreta/dev/*'], message: 'Only tests import dev/.' };
const NO_SERVER = { group: ['@carreta/server/*', 'node:*'], message: 'This code runs on the phone.' };
const NO_MOBILE = { group: ['@carreta/mobile/*'], message: 'Share code through domain/.' };
const NO_REACT = { regex: '^(react|expo|@react|@expo)', message: 'This code also runs in Node.' };
const NO_UI = {
  regex: '/(app|components|hooks|context)/',
  message: 'Imports run screen → hook → service → domain.',
};
const NO_SERVICES = {
  regex: '/services/',
  allowTypeImports: true,
  message: 'Screens reach services through hooks.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptConfigs.recommended] },
  {
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      curly: 'error',
      'no-nested-ternary': 'error',
      // Vitest and Playwright read a fixture's dependencies from its destructured parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['domain/**/*.ts'], [NO_DEV, NO_SERVER, NO_MOBILE, NO_REACT]),
  restrictImports(['server/**/*.ts'], [NO_DEV, NO_MOBILE]),
  restrictImports(['mobile/**/*.{ts,tsx}'], [NO_DEV, NO_SERVER]),
  restrictImports(
    ['mobile/services/**/*.ts'],
    [NO_DEV, NO_SERVER, NO_REACT, NO_UI],
    ['mobile/services/device/**'],
  ),
  restrictImports(['mobile/{app,components}/**/*.{ts,tsx}'], [NO_DEV, NO_SERVER, NO_SERVICES]),
  {
    files: ['mobile/{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from styles/colors.ts.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Put text that users see in locales/.' },
        {
          selector: 'JSXAttribute[name.name=/^(label|title|subtitle|message|hint)$/] > Literal',
          message: 'Put text that users see in locales/.',
        },
      ],
    },
  },
);
