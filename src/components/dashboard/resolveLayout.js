/**
 * Returns `{ type, visible }` for every tile of `tileTable`. Saved tiles keep their
 * order, removed types are dropped, and new types follow with their default visibility.
 */
export default function resolveLayout(tileTable, savedTiles = []) {
  const knownTiles = savedTiles.filter(({ type }) => type in tileTable);
  const addedTiles = Object.keys(tileTable)
    .filter(type => !knownTiles.some(tile => tile.type === type))
    .map(type => ({ type, visible: !tileTable[type].isHiddenByDefault }));
  return [...knownTiles, ...addedTiles];
}
