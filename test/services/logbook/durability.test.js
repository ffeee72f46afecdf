import createRuntime from '../../../src/services/createRuntime';
import readRows from '../../../src/services/history/readRows';
import readFilteredRows from '../../../src/services/logbook/readFilteredRows';
import { saveServer } from '../../../src/services/servers/serverRegistry';
import { deleteCache } from '../../../src/services/storage/cache';
import loadStore from '../../../src/store/loadStore';
import {
  selectCarLogbook,
  tagDrives,
} from '../../../src/store/slices/logbookSlice';
import {
  putServer,
  selectActiveServer,
} from '../../../src/store/slices/serversSlice';
import { HOUR_MS } from '../../../src/utils/time';
import { buildServer } from '../../support/testDevice';
import {
  NOW,
  createSyncedHistory,
  getIds,
  openHistory,
} from '../history/historyHarness';

async function tagOldestDrive(loggerOptions) {
  const { logger, device, history } = await createSyncedHistory(loggerOptions);
  const { store, persistence } = await loadStore(device.storage);
  const server = buildServer(logger.url);
  const drive = (await readRows(history, { isCacheOnly: true })).drives.at(-1);
  store.dispatch(putServer(server));
  store.dispatch(
    tagDrives({
      serverId: server.id,
      carId: 1,
      drives: [drive],
      tag: 'business',
    }),
  );
  await persistence.saveChanges();
  return { logger, device, history, server, drive };
}

async function readTaggedIdsAfterRelaunch({ logger, device }) {
  const state = (await loadStore(device.storage)).store.getState();
  const history = await openHistory(logger, device);
  await history.syncRows({ isFullRead: true });
  const { rows } = await readFilteredRows(history, {
    kind: 'drives',
    filter: { tag: 'business' },
    logbook: selectCarLogbook(state, selectActiveServer(state).id, 1),
  });
  return getIds(rows);
}

test('a tag survives clearing the cache', async () => {
  const context = await tagOldestDrive();
  await deleteCache(context.device.storage);
  expect(await readTaggedIdsAfterRelaunch(context)).toEqual([context.drive.id]);
});

test('a tag survives the eviction of its drive', async () => {
  const context = await tagOldestDrive({ driveCount: 4990 });
  const { logger, history, drive } = context;
  for (let index = 1; index <= 20; index++) {
    logger.addDrive(1, { startAt: NOW - index * HOUR_MS });
  }
  await history.syncRows();
  const cachedRows = await readRows(history, { isCacheOnly: true });
  expect(getIds(cachedRows.drives)).not.toContain(drive.id);
  expect(await readTaggedIdsAfterRelaunch(context)).toEqual([drive.id]);
});

test('a tag survives a re-import that changes the id', async () => {
  const context = await tagOldestDrive();
  const { id, startAt, endAt } = context.drive;
  context.logger.removeDrive(1, id);
  const importedDrive = context.logger.addDrive(1, { startAt, endAt });
  expect(await readTaggedIdsAfterRelaunch(context)).toEqual([importedDrive.id]);
});

test("a tag survives an edit to the drive's address", async () => {
  const context = await tagOldestDrive();
  context.logger.updateDrive(1, context.drive.id, { endAddress: 'Renamed' });
  expect(await readTaggedIdsAfterRelaunch(context)).toEqual([context.drive.id]);
});

test("a tag survives an edit to the server's address", async () => {
  const context = await tagOldestDrive();
  const runtime = await createRuntime(context.device);
  const draft = {
    ...context.server,
    baseUrls: [`${context.logger.url}/moved`],
  };
  await saveServer(runtime, draft, context.server);
  await runtime.persistence.saveChanges();
  await runtime.close();
  expect(await readTaggedIdsAfterRelaunch(context)).toEqual([context.drive.id]);
});
