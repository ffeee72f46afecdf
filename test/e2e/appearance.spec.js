const { createDetailDriver } = require('./support/detailDriver');
const { expect, test } = require('./support/fixtures');

const DARK_TEXT_COLOR = 'rgb(237, 241, 255)';

test('the open car list follows a change of theme', async ({
  app,
  page,
  startLogger,
}) => {
  await app.launchWithServer(
    await startLogger({ carNames: ['Pebble', 'Comet'], driveCount: 0 }),
  );
  await app.pressButton('Car');
  await expect(app.getText('Comet')).toBeVisible();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.getText('Comet')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test.describe('a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('shows the button of Welcome without scrolling', async ({
    app,
    page,
  }) => {
    await page.goto('/');

    await expect(app.getButton('Add server')).toBeInViewport({ ratio: 1 });
  });

  test('shows the whole title of a drive between two addresses', async ({
    app,
    page,
    startLogger,
  }) => {
    const logger = await startLogger({ driveCount: 0 });
    logger.addDrive(1, {
      startAddress: 'Rodaer Straße 72, Schleifreisen',
      endAddress: 'Bahnhofstraße 3, Altenfeld',
    });
    await app.launchWithServer(logger);
    await createDetailDriver(page, app).openRow('Drives', 'Rodaer');

    const clippedHeight = await app
      .getByRole('heading', /^Rodaer/)
      .evaluate(title => title.scrollHeight - title.clientHeight);

    expect(clippedHeight).toBe(0);
  });
});
