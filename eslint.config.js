import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { oneWay } from './scripts/lint/oneWay.js';

const forbidImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group, message: 'mobile and server import core, and never each other.' }] },
  ],
});
const app = ['@cashflow/mobile', '@cashflow/mobile/*', '**/mobile/**', '@/*'];
const server = ['@cashflow/server', '@cashflow/server/*', '**/server/**'];
const missingInHermes = 'Hermes, the JavaScript engine on phones, lacks this.';
const iteratorHelper =
  'CallExpression > MemberExpression.callee[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';
const restrictedSyntax = [
  { selector: iteratorHelper, message: missingInHermes },
  { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: missingInHermes },
  {
    selector:
      'CallExpression[callee.name=/^(logError|logAs)$/][arguments.0.type!="Literal"][arguments.0.name!="where"]',
    message: 'Name the place with fixed text, so that no note or amount can reach the error log.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results', 'mobile/ios', 'mobile/android']),
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { files: ['**/*.{ts,tsx,js,mjs}'], ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'mobile/{app,components,hooks,lib,widgets}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/testing/**'],
    plugins: { ...importPlugin.flatConfigs.recommended.plugins, layout: { rules: { 'one-way': oneWay } } },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      // `layout/one-way` leaves only relative imports able to form a cycle, so aliases need no resolving.
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: {
      'layout/one-way': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    },
  },
  { files: ['core/**'], rules: forbidImports(...app, ...server) },
  { files: ['mobile/**'], rules: forbidImports(...server) },
  { files: ['server/**'], rules: forbidImports(...app) },
  {
    files: ['core/**', 'mobile/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'toSorted'].map((property) => ({ property, message: missingInHermes })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'supportedValuesOf'].map(
          (property) => ({ object: 'Intl', property, message: missingInHermes }),
        ),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: missingInHermes })),
        { object: 'Array', property: 'fromAsync', message: missingInHermes },
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['mobile/{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector:
            ':matches(MemberExpression[property.name="write"], ObjectPattern > Property[key.name="write"])',
          message: 'A component does not write to the device. Put the write in a hook.',
        },
      ],
    },
  },
);
