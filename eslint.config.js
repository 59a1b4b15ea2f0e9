import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { boundaries } from './scripts/eslint/boundaries.mjs';
import { noCycles } from './scripts/eslint/no-cycles.mjs';

const TESTS = ['**/*.test.ts', '**/*.testing.ts', 'e2e/**'];

const NO_BARRELS = {
  selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
  message: 'Do not re-export: import from the file that defines it.',
};

const NO_CLOCK = {
  selector: [
    'MemberExpression[object.name=/^(Date|performance|moment)$/][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="moment"][arguments.length=0]',
    'CallExpression[callee.object.name="moment"][callee.property.name="utc"][arguments.length=0]',
  ].join(', '),
  message: 'Models have no clock: take the time as an argument.',
};

export default defineConfig(
  globalIgnores(['dist', '.angular', '.cache', 'android', 'ios', 'campus-*', 'test-results', 'playwright-report']),
  {
    files: ['**/*.{ts,js,mjs}'],
    extends: [js.configs.recommended, typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      // The type check finds these, in scripts too.
      'no-undef': 'off',
      'no-restricted-syntax': ['error', NO_BARRELS],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{src,server}/**/*.ts'],
    ignores: TESTS,
    plugins: { layout: { rules: { boundaries, 'no-cycles': noCycles } } },
    rules: { 'layout/boundaries': 'error', 'layout/no-cycles': 'error' },
  },
  {
    files: ['src/models/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', NO_BARRELS, NO_CLOCK] },
  },
  {
    // Its inner loops index typed arrays, where a fallback on each read costs speed.
    files: ['src/models/exams/timetabler/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['src/models/**'],
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: '@ionic/angular', allowTypeImports: true, message: 'Import each part by its own path: it is smaller.' },
        { name: 'zod', message: "Write import * as z from 'zod/mini': it is a tenth of the size." },
      ],
    },
  },
  {
    files: ['src/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
  {
    files: TESTS,
    rules: {
      // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
