import { LIST_MATCHERS } from './carLogbook';

const PLACE_LISTS = {
  rules: { kind: 'drives', addressFields: ['startAddress', 'endAddress'] },
  prices: { kind: 'charges', addressFields: ['address'] },
};

async function findNewestCachedRow(history, { kind, range, isMatch }) {
  const options = { range, kinds: [kind], isCacheOnly: true };
  for await (const batch of history.iterateMonths(options)) {
    const row = batch[kind].find(isMatch);
    if (row) {
      return row;
    }
  }
  return null;
}

/** Resolves with the fields of `item` to change, or null. */
async function findItemChanges(history, listName, item) {
  const { kind, addressFields } = PLACE_LISTS[listName];
  const isMatch = row => LIST_MATCHERS[listName](item, row);
  const anchorRow =
    item.anchorAt &&
    (await findNewestCachedRow(history, {
      kind,
      range: { from: item.anchorAt, to: item.anchorAt + 1 },
      isMatch: row => addressFields.every(field => row[field] !== null),
    }));
  if (anchorRow && isMatch(anchorRow)) {
    return null;
  }
  // While any row keeps the old address, a changed anchor row is an edit of that row alone.
  const matchingRow = await findNewestCachedRow(history, { kind, isMatch });
  if (matchingRow) {
    return { anchorAt: matchingRow.startAt };
  }
  return anchorRow
    ? Object.fromEntries(addressFields.map(field => [field, anchorRow[field]]))
    : null;
}

/**
 * The server gives places no id, so each rule and price records `anchorAt`, the start
 * time of one row that it matches, and takes that row's address after a rename.
 * Resolves with `{ listName, item, changes }` for each item that needs an update.
 */
export default async function findPlaceUpdates(history, logbook) {
  const updates = [];
  for (const listName of Object.keys(PLACE_LISTS)) {
    for (const item of logbook[listName]) {
      const changes = await findItemChanges(history, listName, item);
      if (changes) {
        updates.push({ listName, item, changes });
      }
    }
  }
  return updates;
}
