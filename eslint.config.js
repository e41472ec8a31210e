const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { configs: typescriptConfigs } = require('typescript-eslint');

const hermesRules = require('./eslint.hermes');

const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const COLOR_MESSAGE = 'Take colours from the theme.';
const SERVER_PACKAGES = '^(node:|firebase-admin|firebase-functions)';
const BACKEND_CLIENTS = {
  regex: '^@?firebase/|/lib/(call-server|commit-write|firebase)$|/bind-callable$',
  allowImportNames: ['createDocumentId'],
  message: 'Reach the server and Firestore through a function in src/services.',
};

/** The directories of `src/`, highest first. Each may import only those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'dashboard',
  'components',
  'hooks',
  'contexts',
  'services',
  'stores',
  'lib',
  'theme',
  'i18n',
  'schemas',
  'utils',
];

/** Outside the code that stores them, only the table provider reads a dataset's columns. */
const STORED_COLUMNS_ZONE = {
  target: 'functions/src/!(datasets)/**/!(table-provider|stored-columns).ts',
  // The two exempt modules only rearrange columns that are already in memory.
  from: [
    'functions/src/datasets/{load-table,segments/!(column-values|concatenate-columns)}.ts',
    'functions/src/**/stored-columns.ts',
  ],
  message: 'Read columns through createTableProvider, which applies the caller’s access.',
};

/** Files in `directory` may import only from it, from `allowedPaths` and from packages. */
function createImportZone(directory, allowedPaths) {
  return { target: directory, from: '.', except: [directory, ...allowedPaths, 'node_modules'] };
}

/** Forbids imports from the layers that precede `layer` in `APP_LAYERS`. */
function createLayerZones(layer, index) {
  return APP_LAYERS.slice(0, index).map((higherLayer) => ({
    target: `src/${layer}`,
    from: `src/${higherLayer}`,
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  }));
}

function restrictAppImports(...patterns) {
  const iconIndex = {
    name: '@tabler/icons-react-native',
    allowTypeImports: true,
    message: 'Import each icon by its own path: the index doubles the bundle size.',
  };
  const serverPackages = { regex: SERVER_PACKAGES, message: 'This package does not run on a phone.' };
  return {
    'no-restricted-imports': ['error', { paths: [iconIndex], patterns: [serverPackages, ...patterns] }],
  };
}

function restrictPackages(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

const REACT_RULE_NAMES = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react'));

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', '**/functions/lib', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // These parse every imported package to repeat what the compiler checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^@tabler/icons-react-native/'] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            createImportZone('core', []),
            createImportZone('functions/src', ['core']),
            createImportZone('src', ['core', 'assets']),
            createImportZone('index.ts', ['src', 'core']),
            ...APP_LAYERS.flatMap(createLayerZones),
            STORED_COLUMNS_ZONE,
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.base],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{index,app.config}.ts', '{core,src,functions/src,dev,bench}/**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // The compiler reports this.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: restrictPackages('^(node:|react|expo|@?firebase)', 'core/ runs in the app and on the server.'),
  },
  {
    files: ['functions/src/engine/**'],
    rules: restrictPackages('^@?firebase|/platform/', 'The engine is independent of Firebase.'),
  },
  { files: ['src/**'], rules: restrictAppImports() },
  {
    files: APP_LAYERS.slice(0, APP_LAYERS.indexOf('services')).map((layer) => `src/${layer}/**`),
    rules: restrictAppImports(BACKEND_CLIENTS),
  },
  { files: ['{core,src}/**'], rules: hermesRules },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        ...hermesRules['no-restricted-syntax'],
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      ],
    },
  },
  {
    files: ['test/app/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name=waitFor] MemberExpression[object.arguments.0.callee.object.name=screen][property.name=/^(toBeNull|toHaveLength)$/]',
          message:
            'Each failed attempt takes seconds to print the React tree. Use .not.toBeOnTheScreen() or compare .length.',
        },
      ],
    },
  },
  // These rules are slow even on files without components.
  {
    ignores: ['src/**', 'test/app/**'],
    rules: Object.fromEntries(REACT_RULE_NAMES.map((name) => [name, 'off'])),
  },
  { files: ['{core,src,functions/src}/**'], rules: { 'no-console': 'error' } },
  { files: ['**/*.{js,mjs,mts}'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
