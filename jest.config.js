// A zone far from Bodrum, so that any use of the device's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom/bottom-sheet',
  '@shopify/flash-list',
  '@tamagui/font-inter',
  'uuid',
  'make-plural',
  'nanoid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Jest reads a package's `main` field. These are the `react-native` fields, which Metro bundles and workletizes. */
const moduleNameMapper = {
  '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,acceptance,device}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModuleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/screenTestSetup.ts'],
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
