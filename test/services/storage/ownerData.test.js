import {
  quarantineOwnerData,
  readOwnerData,
  writeOwnerData,
} from '../../../src/services/storage/ownerData';
import { createTestDevice } from '../../support/testDevice';

const LARGE_DATA = { logbook: { note: '路🚗'.repeat(700000) } };

async function createLargeStorage() {
  const { storage } = createTestDevice();
  await writeOwnerData(storage, LARGE_DATA);
  return storage;
}

test('a 5 MB entry is read back unchanged', async () => {
  const storage = await createLargeStorage();
  expect(await readOwnerData(storage, ['logbook'])).toEqual(LARGE_DATA);
});

test('no stored row reaches 1 MB', async () => {
  const { items } = await createLargeStorage();
  const byteCounts = [...items.values()].map(text => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(1e6);
});

test('no stored row ends inside a surrogate pair', async () => {
  const { items } = await createLargeStorage();
  expect([...items.values()].every(text => text.isWellFormed())).toBe(true);
});

test('a shorter value replaces every chunk of a longer one', async () => {
  const storage = await createLargeStorage();
  await writeOwnerData(storage, { logbook: {} });
  expect(await readOwnerData(storage, ['logbook'])).toEqual({ logbook: {} });
});

test('a missing chunk is reported as damage', async () => {
  const storage = await createLargeStorage();
  storage.items.delete('owner/logbook/2');
  await expect(readOwnerData(storage, ['logbook'])).rejects.toMatchObject({
    kind: 'ownerDataDamaged',
  });
});

test('quarantine moves every chunk, also those after a missing one', async () => {
  const storage = await createLargeStorage();
  storage.items.delete('owner/logbook/2');
  await quarantineOwnerData(storage, ['logbook']);
  expect(
    [...storage.items.keys()].filter(key => key.startsWith('owner/')),
  ).toEqual([]);
});
