const nativeTransformer = require('@react-native/metro-babel-transformer');

const extendsBabelConfigPath = require.resolve('./babelOverrides');

module.exports = {
  ...nativeTransformer,
  transform: input =>
    nativeTransformer.transform({
      ...input,
      options: { ...input.options, extendsBabelConfigPath },
    }),
};
