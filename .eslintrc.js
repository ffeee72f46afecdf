// Top layer first. A module imports only from its own layer or a lower one.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services', 'store'],
  ['api'],
  ['analytics', 'i18n', 'config', 'utils'],
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-share',
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Import only from the same layer or a lower one.',
}));

const deviceMessage = 'Use the injected device services (src/device).';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: [
    'build/',
    'test-results/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: [...LAYERS.flat().map(toSourcePath), './App.jsx'],
            from: './src/device',
            message: 'Only index.js imports src/device.',
          },
          {
            target: ['./src', './App.jsx', './index.js'],
            from: ['./dev', './test'],
            message: 'The app imports nothing from dev/ or test/.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['src/**', 'App.jsx'],
      excludedFiles: ['src/device/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          {
            name: 'URL',
            message:
              "React Native's global URL misparses hosts. Import URL from react-native-url-polyfill.",
          },
        ],
        'no-restricted-imports': [
          'error',
          ...DEVICE_PACKAGES.map(name => ({ name, message: deviceMessage })),
          {
            name: 'react-native',
            importNames: ['NativeModules'],
            message: deviceMessage,
          },
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { node: true, browser: true } },
    { files: ['*.test.jsx'], env: { jest: true } },
  ],
};
