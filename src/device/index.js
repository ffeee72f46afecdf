// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import biometrics from './biometrics';
import extensions from './extensions';
import keychain from './keychain';
import links from './links';
import getLocale from './locale';
import maps from './maps';
import network from './network';
import share from './share';
import system from './system';

/** The phone's services, handed to App as its `device` prop. */
export default {
  biometrics,
  extensions,
  httpAdapter: 'xhr',
  keychain,
  links,
  // After a language change, Android mounts App again in the same JavaScript runtime.
  get locale() {
    return getLocale();
  },
  maps,
  network,
  share,
  storage: createAsyncStorage('joulebook'),
  system,
};
