import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORD = '/[A-Za-z]{2}/';
const TEXT_PROPS =
  '/^(title|subtitle|text|label|description|placeholder|aria-label|accessibility(Label|Hint))$/';

export default defineConfig(
  { ignores: ['server', 'android', 'ios', 'build', 'dev/.state', '**/generated'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Immer drafts of keyed state are changed with delete.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            `JSXText[value=${WORD}]`,
            `JSXElement > JSXExpressionContainer > Literal[value=${WORD}]`,
            `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${WORD}]`,
            `Property[key.name=${TEXT_PROPS}] > Literal[value=/^[A-Z][a-z]+( |$)/]`,
          ].join(),
          message: 'User-facing text must come from a translation key.',
        },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // jest.mock factories and configuration files load modules with require().
    files: ['**/*.{js,cjs}', '**/__tests__/**', 'test/**'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
