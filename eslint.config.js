const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import only from the layers after it. Screens also read the route types. */
const LAYERS = [
  ['navigation/!(routes).*'],
  ['screens'],
  ['features'],
  ['ui', 'services', 'database'],
  ['i18n'],
  ['lib', 'api'],
];

const toPaths = (directories) =>
  directories.map((directory) =>
    directory.includes('.') ? `./src/${directory}` : `./src/${directory}/**`,
  );

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point down the layers; see docs/architecture.md.',
}));

const entryPointZone = {
  target: toPaths(['*.tsx', 'navigation', 'screens', 'features', 'ui', 'database']),
  from: toPaths(['services/http', 'services/native']),
  message: 'Only entry points import service implementations.',
};

const devZone = { target: ['./src', './index.ts'], from: ['./dev', './testing'] };

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/schema.d.ts', 'playwright-report'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^testing/'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, entryPointZone, devZone] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers: spread the iterator first.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser behaviour belongs in dev/preview.',
        },
      ],
    },
  },
]);
