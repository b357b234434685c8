// These libraries publish ES modules, so Jest has to transform them.
const esModules = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@expo-google-fonts',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'features',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      fakeTimers: { enableGlobally: true },
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
      transform: {
        '\\.(js|mjs|ts|tsx)$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [`node_modules/(?!(${esModules.join('|')})/)`],
    },
  ],
};
