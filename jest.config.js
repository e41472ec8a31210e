/** Published with JSX, TypeScript or worklets, so they need Babel like React Native itself. */
const BABEL_PACKAGES = ['@gorhom', '@rn-primitives', '@shopify/flash-list'].join('|');
/** Plain ES modules. esbuild converts them many times faster than Babel. */
const ESM_PACKAGES = [
  '@?firebase',
  '@tabler',
  'd3-',
  'internmap',
  'is-network-error',
  'ohash',
  'p-map',
  'p-retry',
  'victory',
].join('|');

/** Every test runs under the iOS preset. These also run under Android's, because their subject differs there. */
const ANDROID_TESTS = [
  'screens',
  'device/date-pickers',
  'device/share-sheet',
  'device/sign-in',
  'components/ui/*',
  'components/datasets/row-entry',
  'components/filters/filter-sheet',
];

function createProject(platform, testPatterns) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/app'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/app/${pattern}.test.ts?(x)`),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup-native-modules.js'],
    transform: {
      [`/node_modules/(${ESM_PACKAGES}).*js$`]: '<rootDir>/test/support/esbuild-transformer.js',
      '\\.[jt]sx?$': [transformer, { ...options, presets: ['expo/internal/babel-preset'] }],
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(.pnpm|', `(.pnpm|${BABEL_PACKAGES}|${ESM_PACKAGES}|`),
      ),
      // Already compiled, and the largest files that a test loads.
      '/react-native/Libraries/Renderer/implementations/',
    ],
    // Metro resolves this package to its source too. Its CommonJS build loads every React Native module.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
}

module.exports = {
  projects: [createProject('ios', ['**/*']), createProject('android', ANDROID_TESTS)],
  // With an empty cache, a first render also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '2GB',
};
