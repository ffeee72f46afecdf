import pLimit from 'p-limit';

// Per car. A thinned detail takes 20 to 250 kB.
const DETAIL_BUDGET_BYTES = 20e6;

/** Stores thinned points by row, evicting the least recently opened past the budget. */
export default function createDetailCache({
  cache,
  carId,
  budgetBytes = DETAIL_BUDGET_BYTES,
}) {
  const listName = `${carId}/details`;
  // Keyed by start time, because a re-import gives the same row a new id.
  const getEntryName = (kind, row) => `${carId}/${kind}/${row.startAt}`;
  const enqueue = pLimit(1);
  const readList = async () => (await cache.readEntry(listName)) ?? [];

  async function markOpened(name) {
    const list = await readList();
    const reorderedList = [
      ...list.filter(item => item.name === name),
      ...list.filter(item => item.name !== name),
    ];
    await cache.writeEntries({ [listName]: reorderedList });
  }

  async function writePoints(name, points) {
    const otherItems = (await readList()).filter(item => item.name !== name);
    const keptItems = [{ name, size: JSON.stringify(points).length }];
    const evictedNames = [];
    let totalSize = keptItems[0].size;
    for (const item of otherItems) {
      totalSize += item.size;
      if (totalSize <= budgetBytes) {
        keptItems.push(item);
      } else {
        evictedNames.push(item.name);
      }
    }
    await cache.removeEntries(evictedNames);
    await cache.writeEntries({ [name]: points, [listName]: keptItems });
  }

  return {
    readPoints: (kind, row) => cache.readEntry(getEntryName(kind, row)),
    markOpened: (kind, row) =>
      enqueue(() => markOpened(getEntryName(kind, row))),
    writePoints: (kind, row, points) =>
      enqueue(() => writePoints(getEntryName(kind, row), points)),
  };
}
