const path = require('path');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // A dialog, sheet or hidden tile is evaluated when it is first shown, not at launch.
      test: ['src/components', 'src/screens'].map(directory =>
        path.join(__dirname, directory),
      ),
      presets: [[PRESET, { lazyImportExportTransform: () => true }]],
    },
  ],
};
