const { expect, test } = require('./support/fixtures');

test('the keyboard selects the bar under the cursor', async ({
  app,
  page,
  startLogger,
}) => {
  await app.launchWithServer(await startLogger({ driveCount: 600 }));
  await app.waitForSync();
  await app.pressButton('Statistics');
  const chart = page.getByRole('slider', { name: /bar chart/ }).first();
  const initialText = await chart.getAttribute('aria-valuetext');
  await chart.press('ArrowLeft');
  await expect(chart).not.toHaveAttribute('aria-valuetext', initialText);
  const cursorText = await chart.getAttribute('aria-valuetext');

  await chart.press('Enter');
  // Without the cursor, the chart reads out its selected bar.
  await chart.press('Escape');

  await expect(chart).toHaveAttribute('aria-valuetext', cursorText);
});
