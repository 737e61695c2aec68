const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Import direction, from the top layer to the bottom one. No layer imports a layer above it. */
const LAYERS = [
  ['./src/app'],
  ['./src/components'],
  ['./src/lib/hooks', './src/lib/stores'],
  ['./src/lib/api', './src/lib/billing', './src/lib/documents'],
  ['./src/lib/operations'],
  ['./src/lib/catalog', './src/lib/db', './src/lib/adapter'],
  ['./src/lib/protocol', './src/lib/i18n', './src/lib/units', './src/lib/device'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from upper layers to lower layers (docs/architecture.md).',
}));

/** These directories also run in Node, so they import no React, React Native or Expo module. */
const platformIndependentFiles = LAYERS.slice(3)
  .flat()
  .map((directory) => `${directory.slice('./'.length)}/**`);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type check covers these rules, and each of them parses every imported module again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev,contract,server/src}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './e2e', './server'] },
            {
              target: [...LAYERS.flat(), './src/App.tsx'],
              from: './src/lib/native',
              message: 'Only entry points import native implementations.',
            },
          ],
        },
      ],
    },
  },
  {
    files: platformIndependentFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|react-native|expo|@expo|@react-native)($|[-/])' }] },
      ],
    },
  },
]);
