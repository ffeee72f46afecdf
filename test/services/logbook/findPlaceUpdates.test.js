import findPlaceUpdates from '../../../src/services/logbook/findPlaceUpdates';
import { deleteCache } from '../../../src/services/storage/cache';
import loadStore from '../../../src/store/loadStore';
import {
  applyPlaceUpdates,
  savePrice,
  saveRule,
  selectCarLogbook,
} from '../../../src/store/slices/logbookSlice';
import { DAY_MS } from '../../../src/utils/time';
import { createTestDevice } from '../../support/testDevice';
import { NOW, openHistory, startTestLogger } from '../history/historyHarness';

const CAR = { serverId: 'server-1', carId: 1 };
const ROUTE = { startAddress: 'Home', endAddress: 'Work' };

let logger;
let device;
let store;

const getLogbook = () =>
  selectCarLogbook(store.getState(), CAR.serverId, CAR.carId);

async function syncAndUpdatePlaces() {
  const history = await openHistory(logger, device);
  await history.syncRows();
  const updates = await findPlaceUpdates(history, getLogbook());
  store.dispatch(applyPlaceUpdates({ ...CAR, updates }));
}

const renameDestinations = drives =>
  drives.forEach(({ id }) =>
    logger.updateDrive(1, id, { endAddress: 'Office' }),
  );

beforeEach(async () => {
  logger = await startTestLogger({ driveCount: 0 });
  device = createTestDevice();
  ({ store } = await loadStore(device.storage));
  for (const startAt of [NOW - 90 * DAY_MS, NOW - 2 * DAY_MS]) {
    logger.addDrive(1, { startAt, ...ROUTE });
    logger.addCharge(1, { startAt: startAt + DAY_MS, address: 'Home' });
  }
  store.dispatch(saveRule({ ...CAR, route: ROUTE, tag: 'commute' }));
  store.dispatch(
    savePrice({
      ...CAR,
      price: { address: 'Home', pricePerKwh: 0.3, offPeak: null },
    }),
  );
  await syncAndUpdatePlaces();
});

test('a rule follows a renamed place', async () => {
  renameDestinations(logger.getDrives(1));
  await syncAndUpdatePlaces();
  expect(getLogbook().rules).toMatchObject([
    { endAddress: 'Office', tag: 'commute' },
  ]);
});

test('a price follows a place that was renamed while the cache was empty', async () => {
  await deleteCache(device.storage);
  logger
    .getCharges(1)
    .forEach(({ id }) => logger.updateCharge(1, id, { address: 'Barn' }));
  await syncAndUpdatePlaces();
  expect(getLogbook().prices).toMatchObject([
    { address: 'Barn', pricePerKwh: 0.3 },
  ]);
});

test('a rule does not follow an edit of one of its drives', async () => {
  renameDestinations(logger.getDrives(1).slice(-1));
  await syncAndUpdatePlaces();
  expect(getLogbook().rules).toMatchObject([ROUTE]);
});

test('a rename does not replace the rule of the new address', async () => {
  const route = { ...ROUTE, endAddress: 'Office' };
  store.dispatch(saveRule({ ...CAR, route, tag: 'business' }));
  renameDestinations(logger.getDrives(1));
  await syncAndUpdatePlaces();
  expect(getLogbook().rules).toMatchObject([
    { ...route, tag: 'business' },
    { ...ROUTE, tag: 'commute' },
  ]);
});
