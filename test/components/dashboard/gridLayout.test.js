import { sum } from 'd3-array';
import fc from 'fast-check';
import {
  buildGridSections,
  getColumnCount,
} from '../../../src/components/dashboard/gridLayout';

const tilesArbitrary = fc
  .array(
    fc.record({
      span: fc.constantFrom(1, 2),
      isTall: fc.boolean(),
      isChart: fc.boolean(),
    }),
    {
      maxLength: 16,
      size: 'max',
    },
  )
  .map(tiles => tiles.map((tile, index) => ({ ...tile, type: index })));

const listCells = sections =>
  sections.flat().flatMap(stack => stack.rows.flat());
const sumSpans = items => sum(items, item => item.span);

function checkGrids(assertGrid) {
  const property = fc.property(
    tilesArbitrary,
    fc.integer({ min: 1, max: 4 }),
    (tiles, columnCount) => {
      assertGrid({
        tiles,
        columnCount,
        sections: buildGridSections(tiles, columnCount),
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('every section and row is full', () => {
  checkGrids(({ sections, columnCount }) => {
    sections.forEach(stacks => expect(sumSpans(stacks)).toBe(columnCount));
    for (const { span, rows } of sections.flat()) {
      expect(new Set(rows.map(sumSpans))).toEqual(new Set([span]));
    }
  });
});

test('every tile appears once, in the given order', () => {
  checkGrids(({ tiles, sections }) => {
    expect(listCells(sections).map(cell => cell.type)).toEqual(
      tiles.map(tile => tile.type),
    );
  });
});

test('no tile is narrower than its span, unless the grid is', () => {
  checkGrids(({ tiles, sections, columnCount }) => {
    for (const { type, span } of listCells(sections)) {
      expect(span).toBeGreaterThanOrEqual(
        Math.min(tiles[type].span, columnCount),
      );
    }
  });
});

test('a tall tile has two rows beside it', () => {
  const tiles = [
    { type: 'map', span: 2, isTall: true },
    ...['a', 'b', 'c'].map(type => ({ type, span: 1 })),
  ];
  expect(buildGridSections(tiles, 4)).toEqual([
    [
      { span: 2, rows: [[{ type: 'map', span: 2 }]] },
      {
        span: 2,
        rows: [
          [
            { type: 'a', span: 1 },
            { type: 'b', span: 1 },
          ],
          [{ type: 'c', span: 2 }],
        ],
      },
    ],
  ]);
});

test('the two tiles before a chart are stacked beside it', () => {
  const tiles = [
    ...['a', 'b', 'c', 'd'].map(type => ({ type, span: 1 })),
    { type: 'week', span: 2, isTall: true, isChart: true },
  ];
  expect(buildGridSections(tiles, 3).at(-1)).toEqual([
    { span: 1, rows: [[{ type: 'c', span: 1 }], [{ type: 'd', span: 1 }]] },
    { span: 2, rows: [[{ type: 'week', span: 2 }]] },
  ]);
});

test.each([
  [320, 1, 1],
  [360, 1, 2],
  [390, 0.8, 2],
  [768, 1, 3],
  [1280, 1, 4],
  [390, 1.5, 1],
  [1280, 2, 2],
])(
  'width %d at font scale %d has %d columns',
  (width, fontScale, expectedCount) => {
    expect(getColumnCount({ width, fontScale })).toBe(expectedCount);
  },
);
