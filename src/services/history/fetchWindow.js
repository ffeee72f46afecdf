import { isQueryError } from '../../api/errorKinds';
import AppError from '../../utils/AppError';
import { isInRange } from '../../utils/calendar';
import { DAY_MS } from '../../utils/time';
import { getWindowRange } from './monthWindows';
import splitFailedPages from './pageSplitter';
import { compareRows } from './rowOrder';
import { findGaps } from './unreadableGaps';

// About 1 MB a response.
const PAGE_SIZES = { drives: 1280, charges: 2048 };
// Without date filters each request costs the whole history, so fewer are sent.
const UNFILTERED_PAGE_SIZE = 4096;
// The server filters on a drive's end, while a window owns drives by their start.
const END_DATE_MARGIN_MS = 7 * DAY_MS;
const MAX_ROW_COUNT = 250000;

function buildDateFilter(kind, range) {
  // A charge can outlast any margin, and the charges query is fast, so they get no end date.
  const hasEndDate = kind === 'drives' && range.to !== undefined;
  return {
    startsFrom: range.from,
    endsBy: hasEndDate ? range.to + END_DATE_MARGIN_MS : undefined,
  };
}

function isLastPage({ rows, size }, range) {
  return (
    rows !== null &&
    (rows.length < size || rows.at(-1).startAt < (range.from ?? 0))
  );
}

function assertPagingAdvances(pages) {
  const [previous, current] = pages.slice(-2);
  const isRepeated =
    previous.rows &&
    current?.rows &&
    previous.rows[0].id === current.rows[0].id;
  if (isRepeated || pages.at(-1).offset >= MAX_ROW_COUNT) {
    throw new AppError('endlessPaging');
  }
}

/** Offset paging repeats a row when a new one arrives between two requests. */
function collectUniqueRows(pages) {
  const rows = pages.flatMap(page => page.rows ?? []);
  return pages.length === 1
    ? rows
    : [...new Map(rows.map(row => [row.id, row])).values()];
}

/**
 * Reads every row of `kind` that starts in `window`. Resolves with
 * `{ rows, gaps, ignoresDateFilters }`, rows newest first.
 */
export default async function fetchWindow({
  client,
  car,
  kind,
  window,
  ignoresDateFilters,
  signal,
}) {
  const range = getWindowRange(window);
  const dateFilter = buildDateFilter(kind, range);
  const pageSize = ignoresDateFilters ? UNFILTERED_PAGE_SIZE : PAGE_SIZES[kind];

  function requestRows(offset, size, filter = dateFilter) {
    return client.getRows(kind, car, {
      ...filter,
      page: offset / size + 1,
      pageSize: size,
      signal,
    });
  }

  async function fetchPage(offset, size, filter) {
    try {
      return { offset, size, rows: await requestRows(offset, size, filter) };
    } catch (error) {
      if (isQueryError(error)) {
        return { offset, size, rows: null };
      }
      throw error;
    }
  }

  // A page past the end holds no bad row, so it fails only when the database does.
  const assertDatabaseIsUp = () => requestRows(MAX_ROW_COUNT, 1);

  async function isAfterRange(offset) {
    const { rows } = await fetchPage(offset, 1, {
      ...dateFilter,
      startsFrom: range.to,
    });
    return rows === null || rows.length > 0;
  }

  let pages = [];
  for (let offset = 0; ; offset += pageSize) {
    const page = await fetchPage(offset, pageSize);
    pages.push(page);
    if (isLastPage(page, range)) {
      break;
    }
    if (page.rows === null) {
      await assertDatabaseIsUp();
    }
    assertPagingAdvances(pages);
  }

  let gaps = [];
  if (pages.some(page => page.rows === null)) {
    pages = await splitFailedPages(pages, fetchPage);
    gaps = await findGaps({ kind, pages, range, isAfterRange });
    await assertDatabaseIsUp();
  }

  const rows = collectUniqueRows(pages);
  return {
    rows: rows.filter(row => isInRange(row.startAt, range)).sort(compareRows),
    gaps,
    ignoresDateFilters: rows.some(row => row.startAt < (range.from ?? 0)),
  };
}
