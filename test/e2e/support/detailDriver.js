const { expect } = require('@playwright/test');

/** Opens and reads a drive or charge detail, as a screen or in the side pane. */
function createDetailDriver(page, app) {
  const root = page.getByTestId('detail');
  const getRow = name =>
    page.getByRole('button', { name: new RegExp(`^${name}`) }).first();
  const getChart = title =>
    root.getByRole('slider', { name: new RegExp(`^${title},`) });

  return {
    getRow,
    getChart,
    /** The view that takes a chart's touches, which mounts after the chart's first frame. */
    getChartGestures: title => getChart(title).getByTestId('plot-gestures'),
    getMap: () => root.getByRole('button', { name: /^Open map/ }),
    getText: text => root.getByText(text, { exact: true }),
    /** The value above the figure's `label`. */
    getFigure: label =>
      root
        .getByTestId('figure')
        .filter({ has: page.getByText(label, { exact: true }) })
        .locator('> :first-child'),

    /** From the dashboard, opens the first row of `listName` whose title starts with `rowName`. */
    async openRow(listName, rowName) {
      await app.pressButton(listName);
      await getRow(rowName).click();
      // A mouse left where the row was would hover over a chart.
      await page.mouse.move(0, 0);
      await expect(root).toBeVisible();
    },

    /** Shows the list again. In a wide window it is already beside the detail. */
    async returnToList() {
      const backButton = root.getByRole('button', { name: 'Back' });
      if (await backButton.isVisible()) {
        await backButton.click();
      }
    },

    /** Resolves with the stored text of the points of `row`, once it is written. */
    async waitForCachedPoints(kind, row) {
      const keySuffix = `/${kind}/${row.startAt - (row.startAt % 1000)}`;
      const readText = async () =>
        Object.entries(await app.readStorage()).find(([key]) =>
          key.endsWith(keySuffix),
        )?.[1];
      await expect.poll(readText).toBeDefined();
      return readText();
    },
  };
}

module.exports = { createDetailDriver };
