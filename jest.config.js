const ESM_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'color',
  'd3-array',
  'gifted-charts-core',
  'immer',
  'internmap',
  'react-redux',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      // Modules without React run in plain Node, which starts much faster.
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      setupFiles: ['./test/support/setupIdleCallbacks.js'],
      transform: { '\\.m?jsx?$': 'babel-jest' },
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        './test/support/setupApp.js',
        './test/support/setupIdleCallbacks.js',
      ],
      transform: {
        '\\.m?jsx?$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
    },
  ],
};
