const fs = require('fs');
const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const MAPPERS_DIRECTORY = path.join(__dirname, 'src/api/mappers');

// An inline require is a function call on every use, and the mappers use their
// imports for each field of each row.
const blockList = Object.fromEntries(
  fs
    .readdirSync(MAPPERS_DIRECTORY)
    .map(fileName => [path.join(MAPPERS_DIRECTORY, fileName), true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: { blockList } },
    }),
  },
});
