import { thinChargePoints, thinDrivePoints } from '../../analytics/thinning';
import { SECOND_MS } from '../../utils/time';
import fetchRowDetail from './fetchRowDetail';

const THIN_POINTS = { drives: thinDrivePoints, charges: thinChargePoints };

/**
 * Reads single drives and charges. Results are returned without waiting for the
 * cache, whose failures go to `onCacheError`.
 */
export default function createDetailReader({
  client,
  getCar,
  store,
  detailCache,
  onCacheError,
}) {
  const fetchDetail = (kind, row, signal) =>
    fetchRowDetail({ client, car: getCar(), kind, row, signal });

  async function saveDetail(kind, detailRow, points) {
    await detailCache.writePoints(kind, detailRow, points);
    if (kind === 'charges') {
      await store.saveChargeType(detailRow);
    } else {
      await store.updateRow(kind, detailRow.startAt, detailRow);
    }
  }

  /** A list request for the row's own dates avoids downloading its points again. */
  async function fetchRow(kind, row, signal) {
    const { ignoresDateFilters } = await store.loadIndex();
    // Without date filters the list holds only the newest rows. A charge's detail
    // is small enough to request instead; a drive's is not.
    if (ignoresDateFilters && kind === 'charges') {
      return (await fetchDetail(kind, row, signal)).row;
    }
    // Stored times have fractions of a second, which responses cut off.
    const dateFilter = {
      startsFrom: row.startAt,
      endsBy: row.endAt + SECOND_MS,
    };
    const rows = await client.getRows(kind, getCar(), {
      ...dateFilter,
      signal,
    });
    return rows.find(({ startAt }) => startAt === row.startAt) ?? row;
  }

  return {
    /** Resolves with the thinned points of `row`, from the cache when it was opened before. */
    async readPoints(kind, row, { signal } = {}) {
      const cachedPoints = await detailCache.readPoints(kind, row);
      if (cachedPoints) {
        detailCache.markOpened(kind, row).catch(onCacheError);
        return cachedPoints;
      }
      const detail = await fetchDetail(kind, row, signal);
      const points = THIN_POINTS[kind](detail.points);
      saveDetail(kind, detail.row, points).catch(onCacheError);
      return points;
    },

    /** Resolves with the server's current version of `row` and updates the cached one. */
    async refreshRow(kind, row, { signal } = {}) {
      const freshRow = await fetchRow(kind, row, signal);
      // The fetched type is an estimate; the cached one may come from the samples.
      const changes = { ...freshRow };
      delete changes.type;
      store.updateRow(kind, row.startAt, changes).catch(onCacheError);
      return { ...row, ...changes };
    },
  };
}
