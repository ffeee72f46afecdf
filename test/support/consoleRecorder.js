/* eslint-env jest */
const { format } = require('util');

const EXPECTED_MESSAGE_PATTERNS = [
  // react-native-dropdown-picker imports it.
  /^SafeAreaView has been deprecated/,
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
  /Dependencies should only be used on the web/,
  // The test renderer's scroll view has no native tag.
  /animatedRef is not initialized in useScrollOffset/,
  /^Couldn't find the scrollable node handle id/,
];

/** Returns an array that collects every unexpected console error and warning. */
function recordConsoleMessages() {
  const messages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      const message = format(...values);
      if (!EXPECTED_MESSAGE_PATTERNS.some(pattern => pattern.test(message))) {
        messages.push(message);
      }
    });
  }
  return messages;
}

module.exports = { recordConsoleMessages };
