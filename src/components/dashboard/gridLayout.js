import { least } from 'd3-array';

// The window widths, at a font scale of 1, from which there are 2, 3 and 4 columns.
const COLUMN_BREAKPOINTS = [332, 680, 980];

export function getColumnCount({ width, fontScale }) {
  const scaledWidth = width / Math.max(fontScale, 1);
  return (
    1 + COLUMN_BREAKPOINTS.filter(minWidth => scaledWidth >= minWidth).length
  );
}

/** Whether `queue` starts with two tiles that each fill the width beside the chart after them. */
function startsWithStackAndChart(queue, columnCount) {
  const chartTile = queue[2];
  return (
    chartTile?.isChart &&
    queue
      .slice(0, 2)
      .every(tile => !tile.isTall && tile.span + chartTile.span === columnCount)
  );
}

/** Removes the tiles of one row from `queue`, and widens the narrowest until the row is full. */
function takeRow(queue, columnCount) {
  const cells = [];
  let freeColumnCount = columnCount;
  while (queue.length > 0 && queue[0].span <= freeColumnCount) {
    const { type, span } = queue.shift();
    cells.push({ type, span });
    freeColumnCount -= span;
    if (startsWithStackAndChart(queue, columnCount)) {
      break;
    }
  }
  for (; cells.length > 0 && freeColumnCount > 0; freeColumnCount--) {
    least(cells, cell => cell.span).span += 1;
  }
  return cells;
}

/** Removes one row from `queue`, or a tall tile and up to two rows beside it. */
function takeSection(queue, columnCount) {
  const [firstTile, nextTile] = queue;
  const sideSpan = columnCount - firstTile.span;
  if (startsWithStackAndChart(queue, columnCount)) {
    const { span } = firstTile;
    return [
      { span, rows: [takeRow(queue, span), takeRow(queue, span)] },
      { span: sideSpan, rows: [takeRow(queue, sideSpan)] },
    ];
  }
  if (firstTile.isTall && nextTile && nextTile.span <= sideSpan) {
    const tallRow = takeRow(queue, firstTile.span);
    const sideRows = [takeRow(queue, sideSpan), takeRow(queue, sideSpan)];
    return [
      { span: firstTile.span, rows: [tallRow] },
      { span: sideSpan, rows: sideRows.filter(row => row.length > 0) },
    ];
  }
  return [{ span: columnCount, rows: [takeRow(queue, columnCount)] }];
}

/**
 * Lays out `tiles`, each `{ type, span, isTall, isChart }`, in order and without empty cells.
 * Returns sections from top to bottom. A section is an array of `{ span, rows }`
 * stacks from left to right, and a row is an array of `{ type, span }` cells.
 */
export function buildGridSections(tiles, columnCount) {
  const queue = tiles.map(tile => ({
    ...tile,
    span: Math.min(tile.span, columnCount),
  }));
  const sections = [];
  while (queue.length > 0) {
    sections.push(takeSection(queue, columnCount));
  }
  return sections;
}
