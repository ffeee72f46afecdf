import ReactNativeBiometrics from 'react-native-biometrics';

// The prompt offers the passcode itself, except on Android 10 and older.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export default {
  isAvailable: async () => (await biometrics.isSensorAvailable()).available,

  /** Resolves with false on cancellation, and rejects on a sensor error or lockout. */
  async confirmIdentity({ prompt, cancelLabel, passcodeLabel }) {
    const { success } = await biometrics.simplePrompt({
      promptMessage: prompt,
      cancelButtonText: cancelLabel,
      fallbackPromptMessage: passcodeLabel,
    });
    return success;
  },
};
