// react-native-linear-gradient calls requireNativeComponent on load, which blanks
// the page. Lazy imports defer that call until a gradient is drawn, and none is.
module.exports = {
  overrides: [
    {
      test: /react-native-linear-gradient/,
      presets: [
        [
          'module:@react-native/babel-preset',
          { lazyImportExportTransform: () => true },
        ],
      ],
    },
  ],
};
