import { createCache } from '../../../src/services/storage/cache';
import createWriteQueue from '../../../src/services/storage/writeQueue';
import { createTestDevice, failWrites } from '../../support/testDevice';

let storage;
let cache;
let onError;
let writeQueue;

beforeEach(() => {
  storage = createTestDevice().storage;
  cache = createCache(storage, 'server-1');
  onError = jest.fn();
  writeQueue = createWriteQueue({ cache, onError });
});

test('a read returns the newest queued data before it is written', async () => {
  writeQueue.addBatch({ month: [1] });
  writeQueue.addBatch({ month: [2] });

  expect(await writeQueue.readEntry('month')).toEqual([2]);
  expect(await cache.readEntry('month')).toBeNull();
});

test('an entry that is removed and added again stays in storage', async () => {
  writeQueue.addBatch({ month: [1] });
  writeQueue.addBatch({ month: null });
  writeQueue.addBatch({ month: [2] });
  await writeQueue.flushBatches();

  expect(await cache.readEntry('month')).toEqual([2]);
});

test('a failed write is reported and rejects the flush', async () => {
  failWrites(storage);
  writeQueue.addBatch({ month: [1] });

  const expectedError = expect.objectContaining({ kind: 'storageWrite' });
  await expect(writeQueue.flushBatches()).rejects.toEqual(expectedError);
  expect(onError).toHaveBeenCalledWith(expectedError);
});

test('a failed batch is written before the next one', async () => {
  failWrites(storage);
  writeQueue.addBatch({ month: [1], index: [1] });
  await expect(writeQueue.flushBatches()).rejects.toThrow();

  storage.beforeWrite = () => {};
  writeQueue.addBatch({ index: [2] });
  await writeQueue.flushBatches();

  expect(await cache.readEntry('month')).toEqual([1]);
  expect(await cache.readEntry('index')).toEqual([2]);
});

test('null removes an entry from storage', async () => {
  writeQueue.addBatch({ month: [1] });
  writeQueue.addBatch({ month: null });
  await writeQueue.flushBatches();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('batches that wait behind a failed write are merged into one', async () => {
  failWrites(storage);
  [1, 2, 3].forEach(value => writeQueue.addBatch({ month: [value] }));
  await expect(writeQueue.flushBatches()).rejects.toThrow();

  storage.beforeWrite = jest.fn();
  await writeQueue.flushBatches();

  expect(storage.beforeWrite).toHaveBeenCalledTimes(1);
  expect(await cache.readEntry('month')).toEqual([3]);
});
