import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getSwitches } from './switches';

const storage = createAsyncStorage('joulebook');

export default {
  getAllKeys: () => storage.getAllKeys(),
  getItem: key => storage.getItem(key),
  getMany: keys => storage.getMany(keys),
  removeMany: keys => storage.removeMany(keys),
  async setMany(entries) {
    if (getSwitches().isDiskFull) {
      throw new Error('isDiskFull is true');
    }
    await storage.setMany(entries);
  },
};
