const sharedOptions = {
  roots: ['<rootDir>/test'],
  // A lookup on the sandbox's global object is slow; these become module-scoped variables.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'String', 'Symbol'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/fail-on-console-error.ts'],
};
const aliasMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Name prefixes of the packages that publish untranspiled code. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

/** Creates the project that runs the component tests under the jest-expo preset of `platform`. */
function createPlatformProject(platform) {
  // `watchPlugins` is a global option, which Jest rejects inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...aliasMapper },
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/test/setup/library-shims.ts',
      '<rootDir>/test/setup/native-text-decoder.ts',
    ],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: aliasMapper,
  // Node needs only type stripping and CommonJS output, which is faster than the Expo preset.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first test of a file also transforms the routes, which is slow with a cold cache.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // A worker retains memory from each file that it has run.
  workerIdleMemoryLimit: '1GB',
};
