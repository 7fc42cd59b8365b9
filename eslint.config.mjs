import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'i18n', 'constants', 'store', 'services', 'lib'];

const PRODUCTION_IMPORT_RESTRICTIONS = [
  {
    regex: '^(@/|(\\.\\.?/)+)(dev|test|scripts)(/|$)',
    message: 'Production code must not import from dev/, test/ or scripts/.',
  },
  {
    regex: '^(react-native-web|react-dom)(/|$)',
    message: 'Browser packages belong in dev/.',
  },
  {
    regex: '^react-native$',
    importNames: ['Alert'],
    message: 'Use the dialog or the sheet in components/ui.',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the index module adds 2 MB to the bundle.',
  },
];

const FRAMEWORK_IMPORT_RESTRICTION = {
  regex: '^(@?react|@?expo|@shopify/|lucide-react-native|zustand)',
  message: 'lib/ must not import React, React Native or Expo.',
};

const PRODUCTION_PROPERTY_RESTRICTIONS = [
  ...['ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes does not implement it.',
  })),
  { property: 'localeCompare', message: 'It is slow on Android. Compare precomputed sort keys.' },
];

function createLayerConfig(layer, layerIndex) {
  const patterns = [
    ...PRODUCTION_IMPORT_RESTRICTIONS,
    ...LAYERS.slice(0, layerIndex).map((higherLayer) => ({
      regex: `^(@/|(\\.\\./)+)${higherLayer}(/|$)`,
      message: `${layer}/ must not import from the higher layer ${higherLayer}/.`,
    })),
    ...(layer === 'lib' ? [FRAMEWORK_IMPORT_RESTRICTION] : []),
  ];
  return { files: [`${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'assets/generated',
    'coverage',
    'test-results',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json', 'scripts/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.tsx', ...LAYERS.map((layer) => `${layer}/**`)],
    rules: {
      'no-restricted-imports': ['error', { patterns: PRODUCTION_IMPORT_RESTRICTIONS }],
      'no-restricted-properties': ['error', ...PRODUCTION_PROPERTY_RESTRICTIONS],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
            'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
          ].join(', '),
          message: 'Browser behaviour belongs in dev/, which passes it in as a service.',
        },
      ],
    },
  },
  LAYERS.map(createLayerConfig),
  prettier,
);
