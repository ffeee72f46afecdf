import { getSwitches } from './switches';

function getUnlockedKey(key) {
  if (getSwitches().isKeychainLocked) {
    throw new Error('isKeychainLocked is true');
  }
  return `standIn.keychain.${key}`;
}

export default {
  readSecret: async key => localStorage.getItem(getUnlockedKey(key)),
  writeSecret: async (key, secret) =>
    localStorage.setItem(getUnlockedKey(key), secret),
  deleteSecret: async key => localStorage.removeItem(getUnlockedKey(key)),
};
