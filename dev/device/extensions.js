import { EMPTY_EXTENSIONS, createExtensions } from './createExtensions';
import createSavedState from './createSavedState';
import { getSwitches } from './switches';

const extensions = createExtensions(
  createSavedState('standIn.extensions', EMPTY_EXTENSIONS),
  () => getSwitches().isActivityAllowed,
);

export default {
  ...extensions,
  // Nothing in the preview sends the request, so its secret headers are not saved.
  enableBackgroundRefresh: ({ url }) =>
    extensions.enableBackgroundRefresh({ url }),
};
