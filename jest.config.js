const ESM_PACKAGES = [
  '@firebase',
  '@gorhom',
  '@rn-primitives',
  '@shopify/flash-list',
  '@tabler',
  'd3-',
  'firebase',
  'internmap',
  'ohash',
  'p-map',
  'victory',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [transformer, { ...options, presets: ['expo/internal/babel-preset'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/app'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup-native-modules.js'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES.join('|')}|`),
    ),
    // Metro resolves this package to its source too. Its CommonJS build loads every React Native module.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a first render also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
