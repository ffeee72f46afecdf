import { NativeModules } from 'react-native';

const { JoulebookSystem } = NativeModules;

export default {
  hasMapProvider: () => JoulebookSystem.getConstants().hasMapProvider,
  /** Milliseconds on a clock that counts during sleep and ignores clock changes. */
  getElapsedRealtime: () => JoulebookSystem.getElapsedRealtime(),
  isDeviceSecure: () => JoulebookSystem.isDeviceSecure(),
  confirmDeviceCredential: prompt =>
    JoulebookSystem.confirmDeviceCredential(prompt),
  setPrivacyScreenEnabled: isEnabled =>
    JoulebookSystem.setPrivacyScreenEnabled(isEnabled),
};
