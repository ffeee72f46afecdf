import resolveLayout from '../../../src/components/dashboard/resolveLayout';

const TILE_TABLE = { battery: {}, map: {}, tyres: { isHiddenByDefault: true } };
const SAVED_TILES = [
  { type: 'tyres', visible: true },
  { type: 'map', visible: false },
  { type: 'battery', visible: true },
];

test('without a saved layout, the table gives order and visibility', () => {
  expect(resolveLayout(TILE_TABLE)).toEqual([
    { type: 'battery', visible: true },
    { type: 'map', visible: true },
    { type: 'tyres', visible: false },
  ]);
});

test('a saved tile that no longer exists is dropped', () => {
  const savedTiles = [{ type: 'removed', visible: true }, ...SAVED_TILES];
  expect(resolveLayout(TILE_TABLE, savedTiles)).toEqual(SAVED_TILES);
});

test('new tiles follow the saved ones with their default visibility', () => {
  const tileTable = {
    today: {},
    week: { isHiddenByDefault: true },
    ...TILE_TABLE,
  };
  expect(resolveLayout(tileTable, SAVED_TILES)).toEqual([
    ...SAVED_TILES,
    { type: 'today', visible: true },
    { type: 'week', visible: false },
  ]);
});
