import { greatest, range } from 'd3-array';

// Isolating one row in 1,280 takes eight splits in two and one in five.
const MAX_SPLIT_COUNT = 200;
const MAX_CONSECUTIVE_EMPTY_SPLITS = 32;

// A page is `{ offset, size, rows }`, with null rows when the server failed it.

function dropPagesPastEnd(pages) {
  const lastIndex = pages.findIndex(
    ({ rows, size }) => rows !== null && rows.length < size,
  );
  return lastIndex === -1 ? pages : pages.slice(0, lastIndex + 1);
}

/**
 * The end of the list comes first, because it makes the unreadable count exact.
 * Then come the edges of each unreadable run, where readable rows are likeliest.
 */
function getSplitPriority(pages, index) {
  const nextRows = pages[index + 1]?.rows;
  if (nextRows?.length === 0) {
    return 2;
  }
  return index === 0 || pages[index - 1].rows || nextRows ? 1 : 0;
}

function selectPageToSplit(pages) {
  const candidates = pages
    .map((page, index) => ({
      ...page,
      index,
      priority: getSplitPriority(pages, index),
    }))
    .filter(({ rows, size }) => rows === null && size > 1);
  return greatest(
    candidates,
    (first, second) =>
      first.priority - second.priority || first.size - second.size,
  );
}

/** An offset must be a multiple of its page size, so an odd page is split into single rows. */
async function fetchParts({ offset, size }, fetchPage) {
  const partSize = size % 2 === 0 ? size / 2 : 1;
  const parts = [];
  for (const partOffset of range(offset, offset + size, partSize)) {
    parts.push(await fetchPage(partOffset, partSize));
  }
  return parts;
}

/**
 * One NULL column fails its whole page. Splits failed pages until the bad rows
 * are isolated or a split limit is reached.
 */
export default async function splitFailedPages(initialPages, fetchPage) {
  let pages = initialPages;
  let emptySplitCount = 0;

  for (let splitCount = 0; splitCount < MAX_SPLIT_COUNT; splitCount++) {
    const page = selectPageToSplit(pages);
    if (!page || emptySplitCount === MAX_CONSECUTIVE_EMPTY_SPLITS) {
      break;
    }
    const parts = await fetchParts(page, fetchPage);
    emptySplitCount = parts.some(part => part.rows?.length > 0)
      ? 0
      : emptySplitCount + 1;
    pages = dropPagesPastEnd([
      ...pages.slice(0, page.index),
      ...parts,
      ...pages.slice(page.index + 1),
    ]);
  }
  return pages;
}
