const { expect, test } = require('./support/detailFixtures');

const CAR_ID = 1;
const ROUTE_NAME = 'Home → Gym';

async function openDrive({ app, detail, logger }, fields = {}) {
  const drive = logger.addDrive(CAR_ID, {
    distanceKm: 12,
    energyKwh: 1.8,
    durationMin: 15,
    ...fields,
  });
  await app.launchWithServer(logger);
  await detail.openRow('Drives', ROUTE_NAME);
  return drive;
}

async function dragFinger(page, locator, { deltaX = 0, deltaY = 0 }) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + (deltaX * step) / stepCount,
          y: box.y + box.height / 2 + (deltaY * step) / stepCount,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  return box;
}

test('Acceptance check 5: Drive detail', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });

  await expect(detail.getFigure('Efficiency')).toHaveText('150 Wh/km');
  await expect(page.getByTestId('map-route')).toBeVisible();
});

test("the summary shows the drive's figures", async ({
  app,
  detail,
  logger,
}) => {
  await openDrive(
    { app, detail, logger },
    {
      speedMaxKmh: 87,
      startBattery: 64,
      endBattery: 61,
      outsideTempC: -7,
      startOdometerKm: 20000,
    },
  );

  await expect(detail.getFigure('Duration')).toHaveText('15 min');
  await expect(detail.getFigure('Energy')).toHaveText('1.8 kWh');
  await expect(detail.getFigure('Average speed')).toHaveText('48 km/h');
  await expect(detail.getFigure('Max speed')).toHaveText('87 km/h');
  await expect(detail.getFigure('Battery')).toHaveText('64→61 %');
  await expect(detail.getFigure('Outside')).toHaveText('−7 °C');
  await expect(detail.getFigure('Odometer')).toHaveText('20,012 km');
});

test('the end marker is on the last point of the route', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });

  await expect(async () => {
    const routeEnd = await page.getByTestId('map-route').evaluate(path => {
      const { x, y } = path
        .getPointAtLength(path.getTotalLength())
        .matrixTransform(path.getScreenCTM());
      return { x, y };
    });
    const pin = await page.getByTestId('map-pin-end').boundingBox();
    expect(pin.x + pin.width / 2).toBeCloseTo(routeEnd.x, 0);
    expect(pin.y + pin.height / 2).toBeCloseTo(routeEnd.y, 0);
  }).toPass({ timeout: 20000 });
});

test('a drive without points shows its summary and no map', async ({
  app,
  detail,
  logger,
}) => {
  await openDrive({ app, detail, logger }, { pointCount: 0 });

  await expect(detail.getText(/recorded no positions/)).toBeVisible();
  await expect(detail.getFigure('Distance')).toHaveText('12.0 km');
  await expect(detail.getMap()).toBeHidden();
});

test('a drive opened before stays viewable offline', async ({
  app,
  detail,
  logger,
  page,
}) => {
  const drive = await openDrive({ app, detail, logger });
  await detail.waitForCachedPoints('drives', drive);
  await app.waitForSync();

  await app.setSwitches({ isAirplaneMode: true });
  await page.goto('/');
  await detail.openRow('Drives', ROUTE_NAME);

  await expect(app.getText('Offline')).toBeVisible();
  await expect(page.getByTestId('map-route')).toBeVisible();
  await expect(detail.getChart('Speed')).toBeVisible();
});

test('a drive first opened offline loads once the network returns', async ({
  app,
  detail,
  logger,
}) => {
  logger.addDrive(CAR_ID);
  await app.launchWithServer(logger);
  await app.waitForSync();
  await app.setSwitches({ isAirplaneMode: true });
  await detail.openRow('Drives', ROUTE_NAME);
  await expect(
    detail.getText('The charts are not on this device yet'),
  ).toBeVisible();

  await app.setSwitches({ isAirplaneMode: false });

  await expect(detail.getChart('Speed')).toBeVisible();
});

test('a failed refresh keeps the cached detail on screen', async ({
  app,
  detail,
  logger,
  page,
}) => {
  const drive = await openDrive({ app, detail, logger });
  await detail.waitForCachedPoints('drives', drive);
  await app.waitForSync();

  logger.updateSettings({ fault: 'databaseDown' });
  await page.goto('/');
  await detail.openRow('Drives', ROUTE_NAME);

  await expect(
    detail.getText('The server was reached, but failed'),
  ).toBeVisible();
  await expect(detail.getChart('Speed')).toBeVisible();
});

test('a drive of 58,560 points is fetched once and kept thinned', async ({
  app,
  detail,
  logger,
  page,
}) => {
  const drive = await openDrive(
    { app, detail, logger },
    { pointCount: 58560, durationMin: 240, distanceKm: 320, energyKwh: 50 },
  );

  await expect(page.getByTestId('map-route')).toBeVisible({ timeout: 60000 });
  const storedText = await detail.waitForCachedPoints('drives', drive);
  expect(storedText.length).toBeLessThan(400e3);
  expect(
    logger.requests.filter(({ url }) => url.endsWith(`/drives/${drive.id}`)),
  ).toHaveLength(1);
});

test('one finger moves the cursor on every chart and the map', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });

  await dragFinger(page, detail.getChartGestures('Speed'), { deltaX: -60 });

  await expect(page.getByTestId('map-pin-cursor')).toBeVisible();
  await expect(async () => {
    const position = await detail
      .getChart('Speed')
      .getAttribute('aria-valuenow');
    expect(Number(position)).toBeGreaterThan(0);
    for (const title of ['Power', 'Elevation', 'Battery']) {
      expect(await detail.getChart(title).getAttribute('aria-valuenow')).toBe(
        position,
      );
    }
  }).toPass();
});

for (const [target, getTarget] of [
  ['a chart', detail => detail.getChartGestures('Speed')],
  ['the map', detail => detail.getMap()],
]) {
  test(`a vertical drag on ${target} scrolls the page`, async ({
    app,
    detail,
    logger,
    page,
  }) => {
    await page.setViewportSize({ ...page.viewportSize(), height: 600 });
    await openDrive({ app, detail, logger });
    const element = getTarget(detail);

    const initialBox = await dragFinger(page, element, { deltaY: -100 });

    await expect
      .poll(async () => (await element.boundingBox()).y)
      .toBeLessThan(initialBox.y);
  });
}

test('the cursor shows only while the mouse is over a chart', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });

  await detail.getChartGestures('Speed').hover();
  await expect(page.getByTestId('map-pin-cursor')).toBeVisible();

  await page.mouse.move(0, 0, { steps: 2 });
  await expect(page.getByTestId('map-pin-cursor')).toBeHidden();
});

test('the keyboard reads values from a chart', async ({
  app,
  detail,
  logger,
}) => {
  const drive = await openDrive({ app, detail, logger });

  await detail.getChart('Battery').press('ArrowRight');

  await expect(detail.getChart('Battery')).toHaveAttribute(
    'aria-valuetext',
    new RegExp(`, ${drive.startBattery}%$`),
  );
});

test('a line follows the width of its chart', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });
  const line = page
    .getByTestId('chart-plot')
    .filter({ has: page.getByRole('slider', { name: /^Battery/ }) })
    .locator('path[stroke-linecap="round"]');
  const initialWidth = (await line.boundingBox()).width;

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: width + 200, height });

  await expect
    .poll(async () => (await line.boundingBox())?.width)
    .toBeGreaterThan(initialWidth + 90);
});

test('the map opens full screen, where it zooms', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });
  await detail.getMap().click();
  await expect(app.getButton('Zoom in')).toBeVisible();
  const route = page.getByTestId('map-route').filter({ visible: true });
  const initialWidth = (await route.boundingBox()).width;

  await app.pressButton('Zoom in');

  await expect
    .poll(async () => (await route.boundingBox()).width)
    .toBeGreaterThan(initialWidth * 1.5);
});

test('a drag pans the full-screen map', async ({
  app,
  detail,
  logger,
  page,
}) => {
  await openDrive({ app, detail, logger });
  await detail.getMap().click();
  const map = app.getByRole('img', `Map: ${ROUTE_NAME}`);
  await expect(map).toBeVisible();
  const startPin = page.getByTestId('map-pin-start').filter({ visible: true });
  const initialX = (await startPin.boundingBox()).x;

  await dragFinger(page, map, { deltaX: 120 });

  await expect
    .poll(async () => (await startPin.boundingBox()).x)
    .toBeGreaterThan(initialX + 60);
});
