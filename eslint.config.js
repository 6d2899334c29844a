const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const APP = ['index.tsx', '{app,components,constants,hooks}/**/*.{ts,tsx}'];

// Imports run one way: app → components → hooks → constants, and none reaches dev/ or test/.
const LAYERS = [
  './test',
  './dev',
  './index.tsx',
  './app',
  './components',
  './hooks',
  './constants',
];
const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: './hooks/bend', from: './hooks', except: ['./bend'] },
  { target: './hooks/drawing', from: './hooks', except: ['./bend', './drawing'] },
];

// TypeScript, Node and Chromium all accept these, so only a lint rule keeps them off a phone.
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not have it.' }));

const OTHER_ROUNDING = [
  { object: 'Intl', property: 'NumberFormat' },
  { property: 'toLocaleString' },
  { property: 'toFixed' },
].map((entry) => ({ ...entry, message: 'Figures are rounded in hooks/bend/format.ts alone.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', 'test-results', '**/.expo', '**/expo-env.d.ts']),
  expo,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: [...APP, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES, ...OTHER_ROUNDING] },
  },
  {
    files: ['hooks/bend/format.ts'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['hooks/{bend,drawing}/**', 'constants/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['{app,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-f]{3,8}$|rgb)/i], Property[key.name=fontSize] > Literal',
          message: 'Colours and font sizes come from constants/theme.ts.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
