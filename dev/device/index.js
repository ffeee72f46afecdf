import biometrics from './biometrics';
import extensions from './extensions';
import keychain from './keychain';
import links from './links';
import locale from './locale';
import network from './network';
import sendThroughRelay from './relayAdapter';
import share from './share';
import storage from './storage';
import system from './system';

/** The browser's stand-ins for src/device. */
export default {
  biometrics,
  extensions,
  httpAdapter: sendThroughRelay,
  keychain,
  links,
  locale,
  maps: null,
  network,
  share,
  storage,
  system,
};
