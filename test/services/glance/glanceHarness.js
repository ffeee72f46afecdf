import {
  EMPTY_EXTENSIONS,
  createExtensions,
} from '../../../dev/device/createExtensions';
import { mapStatus } from '../../../src/api/mappers/status';
import { getGlanceService } from '../../../src/services/glance/glanceService';
import loadStore from '../../../src/store/loadStore';
import { putServer } from '../../../src/store/slices/serversSlice';
import {
  chooseWidgetCar,
  updateSettings,
} from '../../../src/store/slices/settingsSlice';
import createObservable from '../../../src/utils/createObservable';
import { readRecording } from '../../support/recordings';
import { buildServer, createTestDevice } from '../../support/testDevice';

// Never contacted: tests that send requests pass their own logger's server.
export const SERVER = buildServer('https://garage.example');

export const buildCarChoice = (id, name) =>
  chooseWidgetCar({ serverId: SERVER.id, car: { id, name, model: 'Y' } });

/** Returns the recorded status `name` of car 1 as if fetched now, with `fields` applied. */
export function buildStatus(name, fields) {
  const { data } = readRecording(`km/status-${name}.json`);
  return { ...mapStatus(data, { carId: 1, fetchedAt: Date.now() }), ...fields };
}

/** Starts a new process: the service is new, while storage and extensions are kept. */
export async function launchApp(previousDevice) {
  const device = { ...previousDevice };
  const { store, persistence } = await loadStore(device.storage);
  const service = getGlanceService(device);
  await service.applySettings(store.getState());
  return {
    device,
    service,
    getExtensions: device.extensions.state.getState,
    reportStatus: (name, fields) =>
      service.reportStatus(SERVER.id, buildStatus(name, fields)),
    async dispatchAction(action) {
      store.dispatch(action);
      await service.applySettings(store.getState());
      await persistence.saveChanges();
    },
  };
}

/** Launches a fresh install with car 1 of `server` in the widget and the live activity on. */
export async function launchWithWidgetCar(server = SERVER) {
  const extensions = createExtensions(
    createObservable(EMPTY_EXTENSIONS),
    () => true,
  );
  const app = await launchApp(createTestDevice({ extensions }));
  await app.dispatchAction(putServer(server));
  await app.dispatchAction(buildCarChoice(1, 'Pebble'));
  await app.dispatchAction(updateSettings({ liveActivity: true }));
  return app;
}
