import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const getService = key => `app.joulebook.${key}`;

export default {
  async readSecret(key) {
    const item = await getGenericPassword({ service: getService(key) });
    return item ? item.password : null;
  },

  async writeSecret(key, secret) {
    // Readable by the background refresh, and excluded from backups.
    const result = await setGenericPassword(key, secret, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for key=${key}`);
    }
  },

  deleteSecret: key => resetGenericPassword({ service: getService(key) }),
};
