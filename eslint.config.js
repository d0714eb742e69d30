const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

// Top to bottom: a layer imports only those after it.
const LAYERS = ['navigation', 'presentation', 'components', 'lib', 'utils', 'i18n', 'constants'];

const toolingOnly = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The product must work with dev/ and test/ deleted.',
};
const libOnly = {
  group: ['@supabase/*', '**/lib/core/supabase', '**/lib/core/calls'],
  message: 'Only src/lib talks to Supabase.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const layerRules = LAYERS.map((layer, depth) => ({
  files: [`src/${layer}/**/*.{js,jsx}`],
  rules: forbid(
    toolingOnly,
    ...(layer === 'lib' ? [] : [libOnly]),
    ...LAYERS.slice(0, depth).map((above) => ({
      regex: `^(\\.\\./)+${above}/`,
      message: 'Imports run downwards only.',
    })),
  ),
}));

const foldersIn = (parent) =>
  readdirSync(`${__dirname}/${parent}`).map((name) => `${parent}/${name}`);

// Each folder of `staff/` is an area too, so no client area can reach one.
const areaBorders = [...foldersIn('src/presentation'), ...foldersIn('src/presentation/staff')]
  .filter((area) => area !== 'src/presentation/staff')
  .map((area) => ({
    target: area,
    from: 'src/presentation',
    except: [area.replace('src/presentation', '.'), 'shared'],
    message: 'A piece that several areas use lives in src/presentation/shared.',
  }));

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'supabase/functions/_shared/pdf/fonts']),
  expo,
  prettier,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  ...layerRules,
  {
    files: ['src/presentation/**/*.{js,jsx}'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: areaBorders }] },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/constants/theme.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['**/*.web.{js,jsx}'],
    rules: { 'no-restricted-globals': ['error', 'document', 'window', 'localStorage'] },
  },
  {
    files: ['supabase/functions/**/*.js'],
    languageOptions: { globals: { Deno: 'readonly' } },
    rules: { ...forbid(toolingOnly), 'import/no-unresolved': ['error', { ignore: ['^npm:'] }] },
  },
  {
    files: ['*.config.js', '{dev,scripts,test}/**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/{api,app,bundles,unit,upgrade}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
]);
