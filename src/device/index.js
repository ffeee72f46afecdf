// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import extensions from './extensions';
import keychain from './keychain';
import locale from './locale';
import maps from './maps';
import network from './network';

/** The phone's services, handed to App as its `device` prop. */
export default {
  extensions,
  httpAdapter: 'xhr',
  keychain,
  locale,
  maps,
  network,
  storage: createAsyncStorage('joulebook'),
};
