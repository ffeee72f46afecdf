import { EMPTY_EXTENSIONS, createExtensions } from './createExtensions';
import createSavedState from './createSavedState';
import { getSwitches } from './switches';

export default createExtensions(
  createSavedState('standIn.extensions', EMPTY_EXTENSIONS),
  () => getSwitches().isActivityAllowed,
);
