const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'kysely',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^react-native-worklets$': 'react-native-worklets/src/mock',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@carreta/dev/testing/screens/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test compiles the modules that React Native loads lazily.
  testTimeout: 300_000,
  maxWorkers: 2,
};
