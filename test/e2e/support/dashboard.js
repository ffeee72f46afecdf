const { expect } = require('@playwright/test');

const DEFAULT_TITLES = [
  'Battery',
  'Charging',
  'Climate',
  'Map',
  'Lock and odometer',
  'Today',
  'Consumption',
];
const HIDDEN_TITLES = [
  'Since last charge',
  'Last 7 days',
  'Active route',
  'Tyres',
  'Doors and windows',
  'Software',
];

const getTile = (app, title) => app.getByRole('group', title);

/** Waits until the dashboard shows exactly `expectedTitles`, in that order. */
function expectTiles(page, expectedTitles) {
  const readTitles = () =>
    page
      .getByTestId('tile')
      .filter({ visible: true })
      .evaluateAll(tiles => tiles.map(tile => tile.ariaLabel));
  return expect.poll(readTitles).toEqual(expectedTitles);
}

/** Opens the editor, presses each of `buttonNames` and saves. */
async function editLayout(app, buttonNames) {
  for (const name of ['Edit', ...buttonNames, 'Save']) {
    await app.pressButton(name);
  }
}

const showAllTiles = app =>
  editLayout(
    app,
    HIDDEN_TITLES.map(title => `Show ${title}`),
  );

module.exports = {
  DEFAULT_TITLES,
  editLayout,
  expectTiles,
  getTile,
  showAllTiles,
};
