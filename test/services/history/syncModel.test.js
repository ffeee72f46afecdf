import fc from 'fast-check';
import createRuntime from '../../../src/services/createRuntime';
import readRows from '../../../src/services/history/readRows';
import { deleteServer } from '../../../src/services/servers/serverRegistry';
import { listCacheKeys } from '../../../src/services/storage/cache';
import { putServer } from '../../../src/store/slices/serversSlice';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time';
import { buildServer, createTestDevice } from '../../support/testDevice';
import {
  getIds,
  getLifetime,
  getUnreadable,
  listReadable,
  setClock,
  startTestLogger,
  sumStoredRows,
} from './historyHarness';

const SEED_COUNT = Number(process.env.SYNC_MODEL_SEEDS ?? 36);

function buildPastPeriod(number) {
  const startAt = Date.now() - (60 + (number % 1500000)) * MINUTE_MS;
  return { startAt, endAt: startAt + 30 * MINUTE_MS };
}

const pickId = (rows, number) => rows[number % rows.length].id;

const SERVER_CHANGES = {
  addDrive: (logger, number) => logger.addDrive(1, buildPastPeriod(number)),
  addCharge: (logger, number) => logger.addCharge(1, buildPastPeriod(number)),
  editDrive: (logger, number) =>
    logger.updateDrive(1, pickId(logger.getDrives(1), number), {
      endAddress: `Address ${number}`,
    }),
  editCharge: (logger, number) =>
    logger.updateCharge(1, pickId(logger.getCharges(1), number), {
      cost: number % 90,
    }),
  removeDrive: (logger, number) =>
    logger.removeDrive(1, pickId(logger.getDrives(1), number)),
  removeCharge: (logger, number) =>
    logger.removeCharge(1, pickId(logger.getCharges(1), number)),
  corruptDrive: (logger, number) =>
    logger.updateDrive(1, pickId(logger.getDrives(1), number), {
      isUnreadable: true,
    }),
  corruptCharge: (logger, number) =>
    logger.updateCharge(1, pickId(logger.getCharges(1), number), {
      isUnreadable: true,
    }),
  advanceClock: (logger, number) =>
    setClock(Date.now() + (number % 45) * DAY_MS),
};

/** Each runs in place of one request's handler. */
const FAULTS = {
  dropConnection: ({ request }) => request.socket.destroy(),
  truncateBody: ({ response }) =>
    response.end('{"data":{"drives":[{"drive_id":1,'),
  reorderResponse: ({ next }) => setTimeout(next, 30),
  stallUntilAppCloses: ({ runtime }) => setTimeout(runtime.close, 30),
  stopDatabase({ logger, next }) {
    logger.updateSettings({ fault: 'databaseDown' });
    next();
  },
  killAtNextWrite({ runtime, next }) {
    runtime.device.storage.beforeWrite = () => {
      runtime.close();
      throw new Error('process killed');
    };
    next();
  },
  switchServer({ runtime, logger, next }) {
    runtime.store.dispatch(
      putServer(buildServer(logger.url, { id: 'server-2' })),
    );
    next();
  },
  async deleteServer({ runtime, next }) {
    next();
    await deleteServer(runtime, 'server-1');
  },
};

const scenarioArbitrary = fc.record({
  options: fc.record({
    seed: fc.nat(1000),
    driveCount: fc.constantFrom(300, 300, 2000, 2000, 5400),
    version: fc.constantFrom('1.25.0', '1.25.0', '1.21.1', '1.18.3'),
    lengthUnit: fc.constantFrom('km', 'mi'),
  }),
  launches: fc.array(
    fc.record({
      changes: fc.array(
        fc.tuple(
          fc.constantFrom(...Object.keys(SERVER_CHANGES)),
          fc.nat(),
          fc.nat(6),
        ),
        { maxLength: 4 },
      ),
      fault: fc.constantFrom(...Object.keys(FAULTS)),
      faultRequestIndex: fc.nat(10),
      isFullRead: fc.boolean(),
    }),
    { minLength: 2, maxLength: 4 },
  ),
});

async function launchApp(logger, device) {
  logger.setInterceptor(null);
  logger.updateSettings({ fault: null });
  device.storage.beforeWrite = () => {};
  const runtime = await createRuntime(device);
  runtime.store.dispatch(putServer(buildServer(logger.url)));
  const { session } = runtime.sessions.state.getState();
  const { cars } = await session.client.getCars();
  return { runtime, history: session.getHistory(cars[0]) };
}

/** Syncs once while the server's rows change and one fault strikes. */
async function runFaultyLaunch(
  logger,
  device,
  { changes, fault, faultRequestIndex, isFullRead },
) {
  const { runtime, history } = await launchApp(logger, device);
  let requestCount = 0;
  let faultResult;
  logger.setInterceptor((request, response, next) => {
    const requestIndex = requestCount++;
    changes
      .filter(change => change[2] === requestIndex)
      .forEach(([name, number]) => SERVER_CHANGES[name](logger, number));
    if (requestIndex === faultRequestIndex) {
      faultResult = FAULTS[fault]({ request, response, next, logger, runtime });
    } else {
      next();
    }
  });
  await history.syncRows({ isFullRead });
  logger.setInterceptor(null);
  await faultResult;
  await runtime.close();
  return {
    wasServerDeleted:
      fault === 'deleteServer' && requestCount > faultRequestIndex,
  };
}

function repairRows(logger) {
  const isUnreadable = row => row.isUnreadable;
  logger
    .getDrives(1)
    .filter(isUnreadable)
    .forEach(({ id }) => logger.updateDrive(1, id, { isUnreadable: false }));
  logger
    .getCharges(1)
    .filter(isUnreadable)
    .forEach(({ id }) => logger.updateCharge(1, id, { isUnreadable: false }));
}

/** A row that was cached before it became unreadable is kept, so those are left out. */
async function expectReadableRowsToMatch(history, logger) {
  const cached = await readRows(history);
  for (const [kind, storedRows] of [
    ['drives', logger.getDrives(1)],
    ['charges', logger.getCharges(1)],
  ]) {
    const unreadableIds = getIds(storedRows.filter(row => row.isUnreadable));
    const describeRow = row =>
      `${row.id} ${row.endAddress || ''} ${row.cost || ''}`;
    const cachedRows = cached[kind].filter(
      row => !unreadableIds.includes(row.id),
    );
    expect(cachedRows.map(describeRow).sort()).toEqual(
      listReadable(storedRows).map(describeRow).sort(),
    );
    expect(getUnreadable(history)[kind]).toBe(unreadableIds.length);
  }
}

test.each(Array.from({ length: SEED_COUNT }, (_, seed) => seed))(
  'seed %d: one clean full read makes the cache equal the server',
  async seed => {
    const [{ options, launches }] = fc.sample(scenarioArbitrary, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    const logger = await startTestLogger(options);
    const device = createTestDevice();
    const keysAfterDeletion = [];
    for (const launch of launches) {
      const { wasServerDeleted } = await runFaultyLaunch(
        logger,
        device,
        launch,
      );
      if (wasServerDeleted) {
        keysAfterDeletion.push(...(await listCacheKeys(device.storage)));
      }
    }
    expect(keysAfterDeletion).toEqual([]);

    const { runtime, history } = await launchApp(logger, device);
    await history.syncRows({ isFullRead: true });
    await expectReadableRowsToMatch(history, logger);
    if (history.state.getState().index.gaps.length > 0) {
      repairRows(logger);
      await history.syncRows({ isFullRead: true });
    }
    await runtime.close();
    expect(getLifetime(history)).toMatchObject(sumStoredRows(logger));

    const relaunch = await launchApp(logger, device);
    await expectReadableRowsToMatch(relaunch.history, logger);
    await relaunch.runtime.close();
    expect(getLifetime(relaunch.history)).toMatchObject(sumStoredRows(logger));
  },
);
