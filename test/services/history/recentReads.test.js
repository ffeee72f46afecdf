import {
  readDays,
  readLastDrive,
  readUseSinceCharge,
} from '../../../src/services/history/recentReads';
import { getRecentDaysRange } from '../../../src/utils/calendar';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time';
import {
  NOW,
  createSyncedHistory,
  openHistory,
  setClock,
  startTestLogger,
} from './historyHarness';

const SEARCH_RANGE = getRecentDaysRange(90, NOW);
// A local day after the end of the generated history, in every time zone.
const EMPTY_DAY = getRecentDaysRange(1, NOW + DAY_MS);

async function syncAndReadEmptyDay(history) {
  setClock(EMPTY_DAY.to - MINUTE_MS);
  await history.syncRows();
  return (await readDays(history, EMPTY_DAY))[0];
}

async function countMonthReads(driveCount) {
  const { logger, device } = await createSyncedHistory({ driveCount });
  const history = await openHistory(logger, device);
  const getItem = jest.spyOn(device.storage, 'getItem');
  await readDays(history, getRecentDaysRange(7, NOW));
  await readLastDrive(history);
  await readUseSinceCharge(history, { range: SEARCH_RANGE });
  return getItem.mock.calls.length;
}

test('a day is unread before the first sync', async () => {
  const history = await openHistory(await startTestLogger());
  const [day] = await readDays(history, getRecentDaysRange(1, NOW));
  expect(day.coverage.drives).toBe('unread');
});

test('a day that began after the last sync is unread', async () => {
  const { history } = await createSyncedHistory();
  const [day] = await readDays(history, EMPTY_DAY);
  expect(day.coverage.drives).toBe('unread');
});

test('a synced day without drives is a complete 0', async () => {
  const { history } = await createSyncedHistory();
  expect(await syncAndReadEmptyDay(history)).toMatchObject({
    totals: { driveCount: 0 },
    coverage: { drives: 'complete' },
  });
});

test('a day with an unreadable drive is partial', async () => {
  const { logger, history } = await createSyncedHistory();
  logger.addDrive(1, {
    startAt: EMPTY_DAY.from + MINUTE_MS,
    isUnreadable: true,
  });
  expect((await syncAndReadEmptyDay(history)).coverage.drives).toBe('partial');
});

test('the last drive is the newest one', async () => {
  const { logger, history } = await createSyncedHistory();
  const { drive } = await readLastDrive(history);
  expect(drive.id).toBe(logger.getDrives(1).at(-1).id);
});

test('the last drive is unread before the first sync', async () => {
  const history = await openHistory(await startTestLogger());
  expect(await readLastDrive(history)).toEqual({ drive: null, isUnread: true });
});

test('use since a charge counts the later drives, across a month boundary', async () => {
  const logger = await startTestLogger({ driveCount: 0 });
  logger.addDrive(1, { startAt: Date.UTC(2026, 11, 28), distanceKm: 100 });
  logger.addCharge(1, { startAt: Date.UTC(2026, 11, 29) });
  logger.addDrive(1, { startAt: Date.UTC(2026, 11, 30), distanceKm: 10 });
  logger.addDrive(1, { startAt: Date.UTC(2027, 0, 2), distanceKm: 5 });
  const history = await openHistory(logger);
  await history.syncRows();
  const { totals } = await readUseSinceCharge(history, { range: SEARCH_RANGE });
  expect(totals.distanceKm).toBeCloseTo(15);
});

test.each([200, 20000])(
  'with %d drives, each of the three reads loads one month',
  async driveCount => {
    expect(await countMonthReads(driveCount)).toBe(3);
  },
);
