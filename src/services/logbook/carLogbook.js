import { isSameRange } from '../../analytics/roadTrips';
import { isSameRoute } from '../../analytics/tags';

/** The owner's entries for one car. */
export const createCarLogbook = () => ({
  // Keyed by a drive's `startAt`, because a re-import on the server changes its id.
  tags: {},
  notes: {},
  tripNames: {},
  // `{ startAddress, endAddress, tag }`. findPlaceUpdates adds `anchorAt` to rules and prices.
  rules: [],
  // `{ from, to, name }`
  customTrips: [],
  // `{ address, pricePerKwh, offPeak }`; `offPeak` is null or `{ pricePerKwh, startMinute, endMinute }`.
  prices: [],
});

/** For each list of a logbook, tests whether two items have the same identity. */
export const LIST_MATCHERS = {
  rules: isSameRoute,
  customTrips: isSameRange,
  prices: (first, second) => first.address === second.address,
};

export function countEntries(logbook) {
  return Object.values(logbook).reduce(
    (count, collection) => count + Object.keys(collection).length,
    0,
  );
}

function mergeNote(currentNote = '', restoredNote) {
  if (currentNote.includes(restoredNote)) {
    return currentNote;
  }
  return restoredNote.includes(currentNote)
    ? restoredNote
    : `${currentNote}\n${restoredNote}`;
}

/** Adds `restored` to `current`. Two notes on one drive are joined; in any other conflict `current` is kept. */
export function mergeLogbooks(current, restored) {
  const merged = {
    tags: { ...restored.tags, ...current.tags },
    notes: { ...current.notes },
    tripNames: { ...restored.tripNames, ...current.tripNames },
  };
  for (const [startAt, note] of Object.entries(restored.notes)) {
    merged.notes[startAt] = mergeNote(current.notes[startAt], note);
  }
  for (const [listName, isSameItem] of Object.entries(LIST_MATCHERS)) {
    const addedItems = restored[listName].filter(
      item =>
        !current[listName].some(currentItem => isSameItem(currentItem, item)),
    );
    merged[listName] = [...current[listName], ...addedItems];
  }
  return merged;
}
