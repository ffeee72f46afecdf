import { isMissingRowError, isQueryError } from '../../api/errorKinds';

// Per month, so that an unreadable import does not cost a request for each row.
const MAX_CHECKED_ROW_COUNT = 20;

/**
 * Returns `rows` without those that the server no longer has. In a list, a deleted
 * row and its unreadable neighbour look alike; the detail route tells them apart.
 */
export default async function dropDeletedRows({ client, car, kind, rows }) {
  const deletedRows = new Set();
  for (const row of rows.slice(0, MAX_CHECKED_ROW_COUNT)) {
    try {
      await client.getDetail(kind, car, row.id);
    } catch (error) {
      if (!isQueryError(error)) {
        throw error;
      }
      if (isMissingRowError(error)) {
        deletedRows.add(row);
      }
    }
  }
  return rows.filter(row => !deletedRows.has(row));
}
