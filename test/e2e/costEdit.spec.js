const { COST_WRITE_TOKEN } = require('../../dev/testLogins');
const { expect, test } = require('./support/detailFixtures');

const CAR_ID = 1;
const COST_LABEL = 'Total cost in EUR';

const getStoredCharge = logger => logger.getCharges(CAR_ID)[0];

async function enterToken(app, token = COST_WRITE_TOKEN) {
  await app.pressButton('Edit cost');
  await app.getField('Write token').fill(token);
  await app.pressButton('Save');
}

async function saveCost(app, text) {
  await app.getField(COST_LABEL).fill(text);
  await app.pressButton('Save');
}

test.beforeEach(async ({ app, detail, logger }) => {
  logger.updateSettings({ costWrite: true });
  logger.addCharge(CAR_ID, { addedKwh: 40, cost: 12 });
  await app.launchWithServer(logger);
  await detail.openRow('Charges', 'Home');
});

test('a cost typed with a comma reaches the server, the detail and the list', async ({
  app,
  detail,
  logger,
}) => {
  await enterToken(app);

  await saveCost(app, '12,50');

  await expect(detail.getFigure('Cost')).toHaveText('£12.50');
  expect(getStoredCharge(logger).cost).toBe(12.5);
  await detail.returnToList();
  await expect(detail.getRow('Home')).toContainText('£12.50');
  await expect(app.getText('40.0 kWh · £12.50')).toBeVisible();
});

test('the token is asked for only once', async ({ app, detail, page }) => {
  await enterToken(app);
  await expect(app.getField(COST_LABEL)).toBeVisible();

  await page.goto('/');
  await detail.openRow('Charges', 'Home');
  await app.pressButton('Edit cost');

  await expect(app.getField(COST_LABEL)).toHaveValue('12.00');
});

test('a wrong token is refused without the credentials prompt', async ({
  app,
}) => {
  await enterToken(app, 'x'.repeat(32));

  await expect(app.getText('The server refused the write token')).toBeVisible();
  await expect(app.getButton('Edit credentials')).toBeHidden();
});

test('a cost changed elsewhere is shown before it is replaced', async ({
  app,
  detail,
  logger,
}) => {
  await enterToken(app);
  await expect(app.getField(COST_LABEL)).toBeVisible();
  logger.updateCharge(CAR_ID, getStoredCharge(logger).id, { cost: 9 });

  await saveCost(app, '14');
  await expect(app.getText(/It is now £9.00/)).toBeVisible();
  expect(getStoredCharge(logger).cost).toBe(9);

  await app.pressButton('Save');
  await expect(detail.getFigure('Cost')).toHaveText('£14.00');
});

test('a failed write keeps the typed cost', async ({ app, logger }) => {
  await enterToken(app);
  await expect(app.getField(COST_LABEL)).toBeVisible();
  logger.updateSettings({ fault: 'databaseDown' });

  await saveCost(app, '14');

  await expect(
    app.getText(/refused the cost request \(HTTP 503\)/),
  ).toBeVisible();
  await expect(app.getField(COST_LABEL)).toHaveValue('14');
});

test('a typed cost survives a declined discard', async ({ app }) => {
  await enterToken(app);
  await app.getField(COST_LABEL).fill('14');

  await app.pressButton('Cancel');
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await app.pressButton('Cancel');

  await expect(app.getField(COST_LABEL)).toHaveValue('14');
});

test('editing is disabled offline', async ({ app }) => {
  await expect(app.getButton('Edit cost')).toBeEnabled();

  await app.setSwitches({ isAirplaneMode: true });

  await expect(app.getButton('Edit cost')).toBeDisabled();
});
