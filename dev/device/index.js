import keychain from './keychain';
import locale from './locale';
import network from './network';
import sendThroughRelay from './relayAdapter';
import storage from './storage';

/** The browser's stand-ins for src/device. */
export default {
  httpAdapter: sendThroughRelay,
  keychain,
  locale,
  maps: null,
  network,
  storage,
};
