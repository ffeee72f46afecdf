import { getElapsedRealtime, leaveApp, returnToApp } from './appState';
import { getSwitches, setSwitches } from './switches';
import { answerPrompt } from './unlockPrompts';

export default {
  getElapsedRealtime: async () => getElapsedRealtime(),
  isDeviceSecure: async () => getSwitches().hasPasscode,

  /** Backgrounds the app, as Android's passcode screen does. */
  async confirmDeviceCredential() {
    await leaveApp();
    await returnToApp();
    return answerPrompt('passcode');
  },

  setPrivacyScreenEnabled: async isPrivacyScreenEnabled =>
    setSwitches({ isPrivacyScreenEnabled }),
};
