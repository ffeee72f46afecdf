const { expect, test } = require('./support/detailFixtures');

const CAR_ID = 1;

async function openCharge({ app, detail, logger }, fields = {}) {
  const charge = logger.addCharge(CAR_ID, {
    addedKwh: 40,
    usedKwh: 44,
    cost: 12,
    ...fields,
  });
  await app.launchWithServer(logger);
  await detail.openRow('Charges', 'Home');
  return charge;
}

async function openRunningCharge({ app, detail, logger, page }) {
  await page.clock.install();
  logger.setCarState(CAR_ID, 'charging', { chargeType: 'DC' });
  await app.launchWithServer(logger);
  await detail.openRow('Charges', '.*In progress');
  await expect(detail.getText('In progress')).toBeVisible();
}

async function openCostPage({ app, page }) {
  const [costPage] = await Promise.all([
    page.context().waitForEvent('page'),
    app.getByRole('link', 'Edit in TeslaMate').click(),
  ]);
  return costPage;
}

test('Acceptance check 7: Charging cost', async ({ app, detail, logger }) => {
  await openCharge({ app, detail, logger });

  await expect(detail.getFigure('Per kWh added')).toHaveText('£0.30');
  await expect(detail.getFigure('Per kWh drawn')).toHaveText('£0.27');
});

test('a charge shows how long and where it ran', async ({
  app,
  detail,
  logger,
}) => {
  logger.addCharge(CAR_ID, { address: 'Lakeside', durationMin: 95 });
  await app.launchWithServer(logger);

  await detail.openRow('Charges', 'Lakeside');

  await expect(detail.getFigure('Duration')).toHaveText('1 h 35 min');
  await expect(app.getByRole('heading', 'Lakeside')).toBeVisible();
  await expect(detail.getMap().getByTestId('map-pin-charge')).toBeVisible();
});

test('a read-only server links to the cost page of TeslaMate', async ({
  app,
  detail,
  logger,
  page,
}) => {
  logger.updateSettings({ teslaMateUrl: `${logger.url}/teslamate/` });
  const charge = await openCharge({ app, detail, logger });

  const costPage = await openCostPage({ app, page });

  await expect(costPage).toHaveURL(
    `${logger.url}/teslamate/charge-cost/${charge.id}`,
  );
  await expect(app.getButton('Edit cost')).toBeHidden();
});

test("the owner's TeslaMate address replaces the reported one", async ({
  app,
  detail,
  logger,
  page,
}) => {
  logger.updateSettings({ teslaMateUrl: logger.url });
  const charge = await openCharge({ app, detail, logger });
  await (await openCostPage({ app, page })).close();

  await app.pressButton('Wrong address?');
  await app
    .getField('TeslaMate address (optional)')
    .fill(` ${new URL(logger.url).host}/teslamate/ `);
  await app.pressButton('Save');
  await detail.openRow('Charges', 'Home');

  await expect(await openCostPage({ app, page })).toHaveURL(
    `${logger.url}/teslamate/charge-cost/${charge.id}`,
  );
});

test('"Wrong address?" focuses the TeslaMate address', async ({
  app,
  detail,
  logger,
  page,
}) => {
  logger.updateSettings({ teslaMateUrl: logger.url });
  await openCharge({ app, detail, logger });
  await (await openCostPage({ app, page })).close();

  await app.pressButton('Wrong address?');

  await expect(app.getField('TeslaMate address (optional)')).toBeFocused();
});

test('opening a slow DC charge corrects its type in the list', async ({
  app,
  detail,
  logger,
}) => {
  logger.addCharge(CAR_ID, { type: 'DC', addedKwh: 5, durationMin: 40 });
  await app.launchWithServer(logger);
  await app.pressButton('Charges');
  await expect(detail.getRow('Home')).toContainText('AC');

  await detail.getRow('Home').click();

  await expect(detail.getChart('Charging curve')).toBeVisible();
  await detail.returnToList();
  await expect(detail.getRow('Home')).toContainText('DC');
});

test('opening a charge shows a cost that changed on the server', async ({
  app,
  detail,
  logger,
}) => {
  const charge = logger.addCharge(CAR_ID, { cost: 12 });
  await app.launchWithServer(logger);
  await app.waitForSync();
  logger.updateCharge(CAR_ID, charge.id, { cost: 15 });

  await detail.openRow('Charges', 'Home');

  await expect(detail.getFigure('Cost')).toHaveText('£15.00');
});

test('a charge opened before stays viewable offline', async ({
  app,
  detail,
  logger,
  page,
}) => {
  const charge = await openCharge({ app, detail, logger });
  await detail.waitForCachedPoints('charges', charge);
  await app.waitForSync();

  await app.setSwitches({ isAirplaneMode: true });
  await page.goto('/');
  await detail.openRow('Charges', 'Home');

  await expect(detail.getChart('Power')).toBeVisible();
  await expect(detail.getFigure('Cost')).toHaveText('£12.00');
});

test('a running charge turns into its finished row', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openRunningCharge({ app, detail, logger, page });

  logger.setCarState(CAR_ID, 'complete');
  await page.clock.fastForward(10000);

  await expect(detail.getFigure('Drawn')).toBeVisible();
  await expect(detail.getText('In progress')).toBeHidden();
});

test('a running charge refreshes live', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openRunningCharge({ app, detail, logger, page });
  const initialText = await detail.getFigure('Added').innerText();

  await expect
    .poll(
      async () => {
        await page.clock.fastForward(10000);
        return detail.getFigure('Added').innerText();
      },
      { intervals: [1000] },
    )
    .not.toBe(initialText);
});
