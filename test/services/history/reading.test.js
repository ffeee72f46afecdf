import { createRowMatcher } from '../../../src/analytics/rowFilter';
import createDetailCache from '../../../src/services/history/detailCache';
import readPage from '../../../src/services/history/readPage';
import readRows from '../../../src/services/history/readRows';
import { createCache } from '../../../src/services/storage/cache';
import { getDayKey } from '../../../src/utils/calendar';
import { createTestDevice } from '../../support/testDevice';
import {
  buildPeriod,
  createSyncedHistory,
  getIds,
  listDriveRequests,
  listReadable,
  openHistory,
  startTestLogger,
} from './historyHarness';

async function readAllPages(history, filter = {}) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(
      await readPage(history, {
        kind: 'drives',
        range: filter.range,
        isMatch: createRowMatcher(filter),
        cursor,
      }),
    );
  } while (pages.at(-1).nextCursor);
  return pages;
}

async function findCachedRow(history, kind, id) {
  // Background writes are queued ahead of this sync's own.
  await history.syncRows();
  return (await readRows(history))[kind].find(row => row.id === id);
}

describe('pages', () => {
  test('have 50 rows each', async () => {
    const { history } = await createSyncedHistory({ driveCount: 220 });
    expect((await readAllPages(history)).map(page => page.rows.length)).toEqual(
      [50, 50, 50, 50, 20],
    );
  });

  test.each(['1.25.0', '1.18.3'])(
    'continue past the cached drives on server %s',
    async version => {
      const { logger, history } = await createSyncedHistory({
        driveCount: 6500,
        version,
      });
      const rows = (await readAllPages(history)).flatMap(page => page.rows);
      expect(getIds(rows)).toEqual(getIds(listReadable(logger.getDrives(1))));
      expect(listDriveRequests(logger)).toHaveLength(2);
    },
  );

  test('carry the rest of their last day', async () => {
    const { logger, history } = await createSyncedHistory({ density: 'dense' });
    const [{ rows, remainingDayRows }] = await readAllPages(history);
    const isOnLastDay = row =>
      getDayKey(row.startAt) === getDayKey(rows.at(-1).startAt);
    expect(getIds([...rows.filter(isOnLastDay), ...remainingDayRows])).toEqual(
      getIds(listReadable(logger.getDrives(1)).filter(isOnLastDay)),
    );
  });

  test('come from the server before any sync', async () => {
    const history = await openHistory(await startTestLogger());
    expect(
      (await readAllPages(history)).flatMap(page => page.rows),
    ).toHaveLength(300);
  });

  test('match a place whatever its case and spacing', async () => {
    const { logger, history } = await createSyncedHistory();
    const drive = logger.addDrive(1, { endAddress: 'Zürich Hauptbahnhof' });
    await history.syncRows();
    const [page] = await readAllPages(history, { place: '  ZURICH  haupt' });
    expect(getIds(page.rows)).toEqual([drive.id]);
  });
});

test('offline, a read names the dates of the evicted drives', async () => {
  const { logger, history } = await createSyncedHistory({ driveCount: 6000 });
  logger.updateSettings({ fault: 'connectionReset' });
  const { drives, missingRanges } = await readRows(history);
  const getMonthStart = row =>
    Date.parse(new Date(row.startAt).toISOString().slice(0, 7));
  expect(missingRanges).toEqual([
    {
      from: getMonthStart(logger.getDrives(1)[0]),
      to: getMonthStart(drives.at(-1)),
    },
  ]);
});

describe('details', () => {
  test.each(['drives', 'charges'])(
    'the points of %s are refused when the id now belongs to another row',
    async kind => {
      const { history } = await createSyncedHistory();
      const [row, otherRow] = (await readRows(history))[kind];
      await expect(
        history.readPoints(kind, { ...row, id: otherRow.id }),
      ).rejects.toMatchObject({ kind: 'rowReplaced' });
    },
  );

  test('refreshing a row stores its new address', async () => {
    const { logger, history } = await createSyncedHistory();
    const row = (await readRows(history)).drives.at(-1);
    logger.updateDrive(1, row.id, { endAddress: 'Renamed' });
    await history.refreshRow('drives', row);
    expect((await findCachedRow(history, 'drives', row.id)).endAddress).toBe(
      'Renamed',
    );
  });

  test('a charge between 12 and 22 kW is settled from its samples once', async () => {
    const { logger, history } = await createSyncedHistory();
    const { id } = logger.addCharge(1, {
      ...buildPeriod('2027-01-19T01:00:00Z', '2027-01-19T02:00:00Z'),
      addedKwh: 14,
      type: 'DC',
    });
    await history.syncRows();
    await history.syncRows({ isFullRead: true });
    expect((await findCachedRow(history, 'charges', id)).type).toBe('DC');
    expect(
      logger.requests.filter(request => request.url.endsWith(`/charges/${id}`)),
    ).toHaveLength(1);
  });

  test("a failed write of a charge's type counts as a failed sync", async () => {
    const { logger, device, history } = await createSyncedHistory();
    const { id } = logger.addCharge(1, {
      ...buildPeriod('2027-01-19T01:00:00Z', '2027-01-19T02:00:00Z'),
      addedKwh: 14,
    });
    device.storage.beforeWrite = () => {
      if (logger.requests.some(({ url }) => url.endsWith(`/charges/${id}`))) {
        throw new Error('disk full');
      }
    };
    await history.syncRows();
    expect(history.state.getState().failedSyncCount).toBe(1);
  });

  test('the least recently opened one is evicted past the budget', async () => {
    const points = [{ t: 1 }];
    const cache = createCache(createTestDevice().storage, 'server-1');
    const details = createDetailCache({
      cache,
      carId: 1,
      budgetBytes: 2 * JSON.stringify(points).length,
    });
    const rows = [{ startAt: 1 }, { startAt: 2 }, { startAt: 3 }];
    await details.writePoints('drives', rows[0], points);
    await details.writePoints('drives', rows[1], points);
    await details.markOpened('drives', rows[0]);
    await details.writePoints('drives', rows[2], points);
    expect(
      await Promise.all(rows.map(row => details.readPoints('drives', row))),
    ).toEqual([points, null, points]);
  });
});
