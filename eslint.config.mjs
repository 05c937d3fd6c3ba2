import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APP_SOURCE_FILES = ['apps/*/src/**/*.{ts,tsx}'];

const LETTER = '/[A-Za-zА-я]/';
const TEXT_PROP =
  '/^(aria-)?(label|title|subtitle|placeholder|message|description|hint|unit)$|(Label|Title|Message|accessibilityHint)$/';
const TEXT_ATTRIBUTE = `JSXAttribute[name.name=${TEXT_PROP}]`;
const TEXT_EXPRESSION = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const UNTRANSLATED_TEXT_SELECTORS = [
  `JSXText[value=${LETTER}]`,
  `:matches(${TEXT_ATTRIBUTE}, ${TEXT_EXPRESSION}) > Literal[value=${LETTER}]`,
  `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${LETTER}]`,
  `${TEXT_EXPRESSION} > TemplateLiteral > TemplateElement[value.cooked=${LETTER}]`,
  `Property[key.name=/^(label|title|subtitle|placeholder|message)$/] > Literal.value[value=${LETTER}]`,
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    '**/.cache',
    '{apps,dev}/mobile/{android,ios}',
    'packages/api-client/src',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['{apps,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: APP_SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\()/i]',
          message: 'Use a colour from src/theme.',
        },
        ...UNTRANSLATED_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Move the text to a catalogue.',
        })),
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}', 'dev/mobile/index.ts', 'benchmarks/support/run.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Metro bundles every module that an import reaches, used or not.
    files: ['{apps/mobile,packages/common}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: "Import each function from 'date-fns/<name>'." },
        { name: '@hookform/resolvers/zod', message: 'Use useZodForm.' },
      ],
    },
  },
  { files: TEST_FILES, rules: { 'max-lines': 'off' } },
  {
    // React Navigation's root route types are declared by merging into its namespace.
    files: ['apps/mobile/src/navigation/RootStack.tsx'],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
);
