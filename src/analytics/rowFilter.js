import memoize from '../utils/memoize';
import { getDriveTag } from './tags';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Ignores case, accents and repeated spaces. */
function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the predicate for a list filter: `{ place, minDistanceKm, chargeType,
 * isUnpricedOnly, tag }`, every field optional. Only `tag` needs `logbook`. The
 * date range is applied by the reader.
 */
export function createRowMatcher(
  { place = '', minDistanceKm, chargeType, isUnpricedOnly, tag },
  logbook,
) {
  const query = normalizeSearchText(place);
  // Addresses repeat across thousands of rows.
  const isAddressMatch = memoize(
    address => Boolean(address) && normalizeSearchText(address).includes(query),
  );
  const isPlaceMatch = row =>
    query === '' ||
    isAddressMatch(row.address) ||
    isAddressMatch(row.startAddress) ||
    isAddressMatch(row.endAddress);

  return row =>
    isPlaceMatch(row) &&
    (!minDistanceKm || row.distanceKm > minDistanceKm) &&
    (!chargeType || row.type === chargeType) &&
    (!isUnpricedOnly || row.cost === null) &&
    (!tag || getDriveTag(logbook, row) === tag);
}
