import AppError from '../../utils/AppError';

/** Resolves with `{ row, points }`. Rejects when a re-import has given `row.id` to another row. */
export default async function fetchRowDetail({
  client,
  car,
  kind,
  row,
  signal,
}) {
  const detail = await client.getDetail(kind, car, row.id, { signal });
  if (detail.row.startAt !== row.startAt) {
    throw new AppError('rowReplaced');
  }
  return detail;
}
