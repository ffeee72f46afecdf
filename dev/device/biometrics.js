import { getSwitches } from './switches';
import { answerPrompt } from './unlockPrompts';

export default {
  isAvailable: async () =>
    getSwitches().hasPasscode && getSwitches().hasBiometrics,
  confirmIdentity: async () => answerPrompt('biometrics'),
};
