const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '__tests__/**', 'e2e/**', 'dev/testing/*.js'];
const APP_CODE = ['index.ts', '{app,components,src,watch,modules}/**/*.{ts,tsx}'];

// Imports run one way: each layer may use only those after it.
const LAYERS = [
  'app',
  'components',
  'src/hooks',
  'src/wiring',
  'src/store',
  'src/services',
  'src/db',
  'src/ports',
  'src/domain',
  'src/utils',
];
const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS, from: 'src/adapters', message: 'Only entry points import adapters.' },
  { target: ['src/adapters', 'src/contracts'], from: LAYERS.slice(0, LAYERS.indexOf('src/ports')) },
  { target: ['app', 'components', 'src/hooks'], from: 'src/db', message: 'Go through a service.' },
  {
    target: ['index.ts', 'app', 'components', 'src', 'watch', 'modules', 'server'],
    from: ['dev', 'e2e', 'bench', '__tests__'],
  },
  { target: 'server', from: ['app', 'components'] },
  { target: 'server', from: 'src', except: ['contracts'] },
  { target: ['app', 'components', 'src', 'watch'], from: 'server' },
];

const missingOnPhones = 'Hermes, the phones’ engine, lacks this.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'android', 'ios', 'watch/android', 'test-results']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: [...APP_CODE, 'server/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: APP_CODE,
    ignores: [...TESTS, '**/*.web.{ts,tsx}', '**/app.config.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Entry points hand in what differs.' },
        ...['crypto', 'Buffer', 'CompressionStream', 'DOMParser', 'WebAssembly'].map((name) => ({
          name,
          message: missingOnPhones,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Uint8Array', property: 'fromBase64' },
          { object: 'AbortSignal', property: 'any' },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((rule) => ({ ...rule, message: missingOnPhones })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
          message: `Iterator helpers: ${missingOnPhones}`,
        },
      ],
    },
  },
]);
