import AppError from '../../utils/AppError';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 20;

/** Resolves with every software update of `carId`, newest first. */
export default async function fetchUpdates(client, carId, { signal } = {}) {
  // Keyed by id, because offset paging repeats a row when a new one arrives.
  const updatesById = new Map();
  for (let page = 1; page <= MAX_PAGE_COUNT; page++) {
    const updates = await client.getUpdates(carId, {
      page,
      pageSize: PAGE_SIZE,
      signal,
    });
    const previousCount = updatesById.size;
    updates.forEach(update => updatesById.set(update.id, update));
    if (updates.length < PAGE_SIZE) {
      return [...updatesById.values()];
    }
    if (updatesById.size === previousCount) {
      break;
    }
  }
  throw new AppError('endlessPaging');
}
