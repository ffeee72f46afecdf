import { range } from 'd3-array';
import fetchUpdates from '../../../src/services/statistics/fetchUpdates';

/** `listIds(offset, pageSize)` returns the ids of one page. */
const createClient = listIds => ({
  getUpdates: jest.fn(async (carId, { page, pageSize }) =>
    listIds((page - 1) * pageSize, pageSize).map(id => ({ id })),
  ),
});

test.each([0, 100, 101])('all of %i updates are read', async updateCount => {
  const client = createClient((offset, pageSize) =>
    range(updateCount).slice(offset, offset + pageSize),
  );
  expect(await fetchUpdates(client, 1)).toHaveLength(updateCount);
});

test('an update repeated on the next page is listed once', async () => {
  const client = createClient(offset =>
    offset === 0 ? range(100) : [99, 100],
  );
  expect(await fetchUpdates(client, 1)).toHaveLength(101);
});

test.each([
  ['ignores the page number', (offset, pageSize) => range(pageSize), 2],
  ['never ends', (offset, pageSize) => range(offset, offset + pageSize), 20],
])('a list that %s is rejected', async (_, listIds, expectedRequestCount) => {
  const client = createClient(listIds);
  await expect(fetchUpdates(client, 1)).rejects.toMatchObject({
    kind: 'endlessPaging',
  });
  expect(client.getUpdates).toHaveBeenCalledTimes(expectedRequestCount);
});
