import { getUtcMonth } from '../../../src/services/history/monthWindows';
import readRows from '../../../src/services/history/readRows';
import {
  createSyncedHistory,
  getLifetime,
  getUnreadable,
  listDriveRequests,
  openHistory,
  startTestLogger,
  sumStoredRows,
} from './historyHarness';

const UNREADABLE = { isUnreadable: true };

async function syncWithUnreadableDrives(selectDrives, options) {
  const logger = await startTestLogger({ driveCount: 3000, ...options });
  const unreadableDrives = selectDrives(logger.getDrives(1));
  unreadableDrives.forEach(drive =>
    logger.updateDrive(1, drive.id, UNREADABLE),
  );
  const history = await openHistory(logger);
  await history.syncRows();
  return { logger, history, expectedCount: unreadableDrives.length };
}

const findFirstOfJanuary = drives =>
  drives.findIndex(drive => drive.startAt >= Date.UTC(2027, 0));

describe.each(['1.25.0', '1.18.3'])(
  'on server %s, the rest is read and the count is exact',
  version => {
    test.each([
      ['the newest drive', drives => drives.slice(-1)],
      ['the oldest drive', drives => drives.slice(0, 1)],
      [
        'scattered drives',
        drives => drives.filter((drive, index) => index % 400 === 7),
      ],
      [
        'a drive in the overlap of two windows',
        drives => [drives[findFirstOfJanuary(drives)]],
      ],
      [
        'a run across two windows',
        drives =>
          drives.slice(
            findFirstOfJanuary(drives) - 3,
            findFirstOfJanuary(drives) + 4,
          ),
      ],
      ['a whole import', drives => drives.slice(0, 1500)],
    ])('with %s unreadable', async (name, selectDrives) => {
      const { logger, history, expectedCount } = await syncWithUnreadableDrives(
        selectDrives,
        { version },
      );
      expect(getLifetime(history)).toMatchObject(sumStoredRows(logger));
      expect(getUnreadable(history)).toEqual({
        drives: expectedCount,
        charges: 0,
      });
    });
  },
);

test('an unreadable import takes a bounded number of requests', async () => {
  const { logger } = await syncWithUnreadableDrives(drives =>
    drives.slice(0, 2500),
  );
  // Isolating each of the rows would take about 5,000 requests.
  expect(listDriveRequests(logger).length).toBeLessThan(700);
});

test('one unreadable charge does not hide the others', async () => {
  const logger = await startTestLogger();
  logger.updateCharge(1, logger.getCharges(1)[3].id, UNREADABLE);
  const history = await openHistory(logger);
  await history.syncRows();
  expect(getLifetime(history)).toMatchObject(sumStoredRows(logger));
  expect(getUnreadable(history)).toEqual({ drives: 0, charges: 1 });
});

test.each([300, 6000])(
  'a counted drive stays counted when it becomes unreadable among %d',
  async driveCount => {
    const { logger, history } = await createSyncedHistory({ driveCount });
    logger.updateDrive(1, logger.getDrives(1)[10].id, UNREADABLE);
    await history.syncRows({ isFullRead: true });
    expect(getLifetime(history).driveCount).toBe(driveCount);
  },
);

test('a repaired drive is no longer reported after a full read', async () => {
  const { logger, history } = await syncWithUnreadableDrives(drives => [
    drives[10],
  ]);
  logger.updateDrive(1, logger.getDrives(1)[10].id, { isUnreadable: false });
  await history.syncRows({ isFullRead: true });
  expect(getUnreadable(history).drives).toBe(0);
});

test('a read reports only the gaps in its range', async () => {
  const { logger, history } = await syncWithUnreadableDrives(drives => [
    drives[10],
    drives[2000],
  ]);
  const { gaps } = await readRows(history, {
    range: { from: logger.getDrives(1)[1000].startAt },
  });
  expect(gaps).toMatchObject([{ kind: 'drives', rowCount: 1 }]);
});

test('a database that stops during the split is an error, not more unreadable rows', async () => {
  const { logger, history } = await createSyncedHistory();
  logger.updateDrive(1, logger.getDrives(1).at(-3).id, UNREADABLE);
  logger.setInterceptor((request, response, next) => {
    if (request.url.includes('show=80')) {
      logger.updateSettings({ fault: 'databaseDown' });
    }
    next();
  });
  await history.syncRows();
  expect(history.state.getState().error.kind).toBe('serverError');
  expect(getUnreadable(history).drives).toBe(0);
});

test('a deleted drive beside an unreadable one is dropped', async () => {
  const { logger, history } = await createSyncedHistory();
  const [unreadableDrive, deletedDrive] = logger.getDrives(1).slice(10);
  logger.updateDrive(1, unreadableDrive.id, UNREADABLE);
  logger.removeDrive(1, deletedDrive.id);
  await history.syncRows({ isFullRead: true });
  expect(getLifetime(history).driveCount).toBe(299);
});

describe('in a month whose drives are evicted', () => {
  const DRIVE_COUNT = 6000;

  /** Returns the first two drives from `day`, `monthOffset` months after the history's first. */
  function selectEvictedDrives(logger, { day = 15, monthOffset = 1 } = {}) {
    const drives = logger.getDrives(1);
    const from = Date.UTC(
      1970,
      getUtcMonth(drives[0].startAt) + monthOffset,
      day,
    );
    return drives.filter(drive => drive.startAt >= from).slice(0, 2);
  }

  test('a drive deleted as another becomes unreadable leaves the totals', async () => {
    const { logger, history } = await createSyncedHistory({
      driveCount: DRIVE_COUNT,
    });
    const [unreadableDrive, deletedDrive] = selectEvictedDrives(logger);
    logger.updateDrive(1, unreadableDrive.id, UNREADABLE);
    logger.removeDrive(1, deletedDrive.id);
    await history.syncRows({ isFullRead: true });
    expect(getLifetime(history)).toMatchObject(sumStoredRows(logger));
  });

  test('a drive deleted beside one that was never readable leaves the totals', async () => {
    const logger = await startTestLogger({ driveCount: DRIVE_COUNT });
    const [unreadableDrive, deletedDrive] = selectEvictedDrives(logger);
    logger.updateDrive(1, unreadableDrive.id, UNREADABLE);
    const history = await openHistory(logger);
    await history.syncRows();
    logger.removeDrive(1, deletedDrive.id);
    await history.syncRows({ isFullRead: true });
    expect(getLifetime(history)).toMatchObject(sumStoredRows(logger));
  });

  test('a drive edited on another day than an unreadable one changes the totals', async () => {
    const { logger, history } = await createSyncedHistory({
      driveCount: DRIVE_COUNT,
    });
    const initialDistanceKm = getLifetime(history).distanceKm;
    const [editedDrive] = selectEvictedDrives(logger, { day: 20 });
    logger.updateDrive(1, selectEvictedDrives(logger)[0].id, UNREADABLE);
    logger.updateDrive(1, editedDrive.id, {
      distanceKm: editedDrive.distanceKm + 500,
    });
    await history.syncRows({ isFullRead: true });
    expect(getLifetime(history).distanceKm).toBeCloseTo(
      initialDistanceKm + 500,
    );
  });

  test.each([
    ['the same month', { day: 10 }],
    ['the next month', { day: 1, monthOffset: 2 }],
  ])(
    'a deletion on another day keeps an unreadable drive of %s counted',
    async (description, date) => {
      const { logger, history } = await createSyncedHistory({
        driveCount: DRIVE_COUNT,
      });
      logger.updateDrive(
        1,
        selectEvictedDrives(logger, date)[0].id,
        UNREADABLE,
      );
      logger.removeDrive(1, selectEvictedDrives(logger, { day: 20 })[0].id);
      await history.syncRows({ isFullRead: true });
      expect(getLifetime(history).driveCount).toBe(DRIVE_COUNT - 1);
    },
  );

  test('a drive that became unreadable stays counted over repeated reads', async () => {
    const { logger, history } = await createSyncedHistory({
      driveCount: DRIVE_COUNT,
    });
    logger.updateDrive(1, selectEvictedDrives(logger)[0].id, UNREADABLE);
    await history.syncRows({ isFullRead: true });
    await history.syncRows({ isFullRead: true });
    expect(getLifetime(history).driveCount).toBe(DRIVE_COUNT);
  });
});
