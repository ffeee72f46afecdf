import loadStore from '../../store/loadStore';
import { getGlanceService } from './glanceService';

/**
 * The Android headless task. It never rejects, because React Native reports a
 * task as finished only when it resolves.
 */
export default async function refreshGlance(device) {
  const service = getGlanceService(device);
  try {
    // Nothing is dispatched to this store, so it never writes.
    const { store } = await loadStore(device.storage);
    // Settings from the running app can be newer than the saved ones.
    if (!service.hasSettings()) {
      await service.applySettings(store.getState());
    }
    await service.refreshStatus();
  } catch (error) {
    service.state.setState({ syncError: error });
  }
}
