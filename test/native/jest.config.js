const { resolve } = require('node:path');

/** Packages that publish ES modules or JSX, which Jest cannot run untransformed. */
const TRANSFORMED_PACKAGES = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'echarts',
  'kysely',
  'standard-navigation',
  'zrender',
];

const BABEL_OPTIONS = {
  configFile: false,
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = {
  maxWorkers: 2,
  testTimeout: 300_000,
  // TanStack Query keeps a five-minute garbage collection timer for each unmounted query.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: resolve(require.resolve('../../package.json'), '..'),
    roots: ['<rootDir>/test/native'],
    testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/native/mockNativeLibraries.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...BABEL_OPTIONS, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
      '\\.mjs$': ['babel-jest', BABEL_OPTIONS],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
