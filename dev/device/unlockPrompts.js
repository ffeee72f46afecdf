import createObservable from '../../src/utils/createObservable';
import { getSwitches } from './switches';

/** `kinds` lists the prompts since launch, each 'biometrics' or 'passcode'. */
export const unlockPrompts = createObservable({ kinds: [] });

export function answerPrompt(kind) {
  unlockPrompts.setState({ kinds: [...unlockPrompts.getState().kinds, kind] });
  return !getSwitches().isUnlockCancelled;
}
