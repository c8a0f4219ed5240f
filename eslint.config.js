const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_FILES = ['index.ts', 'src/**', 'functions/src/**', 'modules/**'];
const TEST_FILES = ['**/*.test.*'];

const DEV_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|tests|scripts)/',
  message: 'Shipped code must not import dev/, tests/ or scripts/.',
};
const FIREBASE_IMPORTS = { regex: '^@?firebase/', message: 'Only src/services may import Firebase.' };
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@react|@expo)',
  message: 'src/domain must stay platform-free.',
};
const ZOD_IMPORTS = {
  regex: '^zod(?!/v3$)',
  message: 'Import zod/v3; the other entry points add 0.4 MB to the bundle.',
};
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports point one way: screens, store, services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ZOD_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/.cache', '**/.expo', '**/dist', '**/lib', 'test-results'] },
  expoConfig,
  {
    rules: {
      // The TypeScript compiler performs these checks, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(SHIPPED_FILES),
  restrictImports(['src/**'], FIREBASE_IMPORTS),
  restrictImports(['src/components/**', 'src/hooks/**'], FIREBASE_IMPORTS, forbidLayers('screens')),
  restrictImports(['src/store/**'], FIREBASE_IMPORTS, forbidLayers(...UI_LAYERS)),
  restrictImports(['src/services/**'], forbidLayers(...UI_LAYERS, 'store')),
  restrictImports(
    ['src/domain/**'],
    FIREBASE_IMPORTS,
    PLATFORM_IMPORTS,
    forbidLayers(...UI_LAYERS, 'store', 'services', 'i18n'),
  ),
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter or read the Clock service.' },
      ],
    },
  },
]);
