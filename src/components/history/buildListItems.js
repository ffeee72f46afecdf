import { group } from 'd3-array';
import { getDayKey } from '../../utils/calendar';

// Pages keep their identity as the list grows, so each is grouped only once.
const daysByPage = new WeakMap();

function groupPageByDay(page) {
  if (!daysByPage.has(page)) {
    const days = [...group(page.rows, row => getDayKey(row.startAt))].map(
      ([day, rows], index, { length }) => ({
        header: {
          id: day,
          dayRows:
            index === length - 1 ? [...rows, ...page.remainingDayRows] : rows,
        },
        rows,
      }),
    );
    daysByPage.set(page, days);
  }
  return daysByPage.get(page);
}

/** Flattens `pages` into rows and day headers, `{ id, dayRows }`, and lists the headers' indexes. */
export default function buildListItems(pages) {
  const items = [];
  const headerIndexes = [];
  let currentDay = null;
  for (const { header, rows } of pages.flatMap(groupPageByDay)) {
    if (header.id !== currentDay) {
      currentDay = header.id;
      headerIndexes.push(items.length);
      items.push(header);
    }
    items.push(...rows);
  }
  return { items, headerIndexes };
}
