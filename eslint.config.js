const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const SHARED = ['constants', 'i18n', 'utils'];

/** What each folder of `src` may import, besides itself. */
const LAYERS = {
  navigation: ['screens', ...SHARED],
  screens: ['components', 'hooks', 'store', 'domain', ...SHARED],
  components: ['domain', ...SHARED],
  hooks: ['store', 'services', 'db', 'domain', ...SHARED],
  store: ['services', 'db', 'domain', ...SHARED],
  services: ['db', 'domain', ...SHARED],
  db: ['domain', ...SHARED],
  domain: SHARED,
  ...Object.fromEntries(SHARED.map((folder) => [folder, SHARED])),
};

const zones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [...new Set([folder, ...allowed])].map((name) => `./${name}`),
}));

const meterIsPrivate = {
  target: ['./src/!(domain)/**', './src/domain/*.js', './src/domain/!(meter)/**', './scripts/**'],
  from: './src/domain/meter',
  except: ['./index.js'],
};

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...zones, meterIsPrivate] }],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
        ].map((name) => ({ ...name, message: 'Hermes does not have it.' })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@expo*', '**/constants/theme'] },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-console': 'off' },
  },
]);
