const TRANSFORMED_PACKAGES = '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|fast-check|pure-rand';
const BABEL_PRESET = require.resolve('expo/internal/babel-preset');

function createProject(displayName, platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  const createTransform = (options) => ['babel-jest', { presets: [BABEL_PRESET], caller: { ...caller, ...options } }];
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const assetTransforms = Object.entries(preset.transform).filter(
    ([, transformer]) => !String(transformer).includes('babel-jest'),
  );
  return {
    ...preset,
    displayName,
    testMatch,
    roots: ['app', 'components', 'constants', 'hooks', 'lib', 'services', 'stores', 'tests'].map(
      (name) => `<rootDir>/${name}`,
    ),
    cacheDirectory: '<rootDir>/.cache/jest',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      // Screens are tested as they ship, compiled by React Compiler.
      [`^${RegExp.escape(__dirname)}/(app|components|hooks|services)/.+\\.tsx?$`]: createTransform({
        supportsReactCompiler: true,
      }),
      '\\.[jt]sx?$': createTransform(),
      ...Object.fromEntries(assetTransforms),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-native-modules.ts'],
  };
}

const NATIVE_TESTS = ['<rootDir>/tests/{screens,device}/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'lib',
      roots: ['<rootDir>/tests/lib'],
      cacheDirectory: '<rootDir>/.cache/jest',
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: [BABEL_PRESET] }] },
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
    },
    createProject('ios', 'ios', NATIVE_TESTS),
    createProject('android', 'android', NATIVE_TESTS),
  ],
};
