import { group } from 'd3-array';
import { listMonths } from './historyIndex';
import { ROW_KINDS } from './rowOrder';

const IDENTITY_FIELDS = ['id', 'address', 'startAddress', 'endAddress'];

const hasOtherIdentity = (first, second) =>
  IDENTITY_FIELDS.some(field => first[field] !== second[field]);

/**
 * Resolves with true when a cached row of `window` has another id or address in
 * `rowsByKind`. A re-import or a renamed place then affects older months too.
 */
export default async function hasRewrittenRows(store, window, rowsByKind) {
  const months = listMonths(store.getIndex(), window);
  const entries = await Promise.all(months.map(store.readMonth));
  return ROW_KINDS.some(kind => {
    const cachedRows = entries.flatMap(entry => entry?.[kind].rows ?? []);
    const cachedRowsByStart = group(cachedRows, row => row.startAt);
    return rowsByKind[kind].some(row =>
      cachedRowsByStart
        .get(row.startAt)
        ?.every(cachedRow => hasOtherIdentity(cachedRow, row)),
    );
  });
}
