const { countRequests } = require('./support/requestCounts');
const { expect, sumField, test } = require('./support/statisticsFixtures');

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const HEALTH_URL_PATTERN = /battery-health/;
const HEADLINES_BY_INSIGHT = {
  'Battery health': 'Capacity left',
  'Efficiency and range': 'Best efficiency',
  'Parked drain': 'Battery lost a day while parked',
  Charging: 'Cost per 100\u00a0km',
  'Places and records': 'Places visited',
  'Software history': 'Latest version',
};

const openInsight = (app, title) => app.pressButton(new RegExp(`^${title}`));

async function assertEveryInsightHasFigures(app) {
  for (const [title, headline] of Object.entries(HEADLINES_BY_INSIGHT)) {
    await openInsight(app, title);
    await expect(app.getByRole('group', headline)).toContainText(
      new RegExp(`${headline}.?\\d`),
    );
    await expect(app.getText(/^Covers .+ 2026\.$/)).toBeVisible();
    await app.pressButton('Back');
  }
}

test('every insight keeps its headline and dates after an offline relaunch', async ({
  app,
  page,
  openStatistics,
}) => {
  await openStatistics();
  await assertEveryInsightHasFigures(app);
  await app.setSwitches({ isAirplaneMode: true });
  await page.reload();
  await app.pressButton('Statistics');
  await expect(app.getText('Offline')).toBeVisible();
  await assertEveryInsightHasFigures(app);
});

test('with too little data, every insight says what it needs', async ({
  app,
  page,
  openStatistics,
}) => {
  await openStatistics({ driveCount: 0 });
  for (const title of Object.keys(HEADLINES_BY_INSIGHT)) {
    await openInsight(app, title);
    await expect(app.getText(/ needs /)).toBeVisible();
    await expect(page.getByRole('group')).toHaveCount(0);
    await app.pressButton('Back');
  }
});

test.describe('Battery health', () => {
  test('is requested again by Refresh, but not by a relaunch', async ({
    app,
    page,
    openStatistics,
  }) => {
    const logger = await openStatistics();
    await openInsight(app, 'Battery health');
    await expect
      .poll(async () => Object.keys(await app.readStorage()).join())
      .toContain('batteryHealth');
    await page.reload();
    await app.pressButton('Statistics');
    await openInsight(app, 'Battery health');
    await expect(page.getByRole('slider')).toBeVisible();
    expect(countRequests(logger, HEALTH_URL_PATTERN)).toBe(1);

    await app.pressButton('Refresh');
    await expect.poll(() => countRequests(logger, HEALTH_URL_PATTERN)).toBe(2);
  });

  test('is relative to an entered capacity when new', async ({
    app,
    openStatistics,
  }) => {
    const logger = await openStatistics();
    const response = await fetch(`${logger.url}/api/v1/cars/1/battery-health`);
    const capacityKwh = (await response.json()).data.battery_health
      .current_capacity;
    await openInsight(app, 'Battery health');
    await app.pressButton('Enter capacity when new');
    await app.getField('Capacity in kWh').fill('82,5');
    await app.pressButton('Save');
    await expect(app.getByRole('group', 'Capacity left')).toContainText(
      `${((capacityKwh / 82.5) * 100).toFixed(1)} %`,
    );
  });

  test('keeps its range chart on a server without the route', async ({
    app,
    page,
    openStatistics,
  }) => {
    await openStatistics({ version: '1.18.3' });
    await openInsight(app, 'Battery health');
    await expect(
      app.getText('This server does not report battery health'),
    ).toBeVisible();
    await expect(
      page.getByRole('slider', { name: /^Range at 100%/ }),
    ).toBeVisible();
  });
});

test('speed bands are round in miles', async ({ app, openStatistics }) => {
  await openStatistics({ lengthUnit: 'mi' });
  await openInsight(app, 'Efficiency and range');
  await app.chooseOption('Speed');
  await expect(app.getText('20 to 30 mph')).toBeVisible();
});

test('the cost per 100 km is all cost over all distance', async ({
  app,
  openStatistics,
}) => {
  const logger = await openStatistics();
  const cost = sumField(logger.getCharges(1), 'cost');
  const distanceKm = sumField(logger.getDrives(1), 'distanceKm');
  await openInsight(app, 'Charging');
  await expect(app.getByRole('group', 'Cost per 100 km')).toContainText(
    ((cost / distanceKm) * 100).toFixed(2),
  );
});

test('the chosen currency symbol is the only one shown', async ({
  app,
  page,
  openStatistics,
}) => {
  await openStatistics();
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.getField('Currency symbol').fill('$');
  await app.pressButton('Back');
  await app.pressButton('Statistics');
  await app.chooseOption('Cost');
  await expect(app.getByRole('group', 'Total cost')).toContainText('$');
  await expect(
    page.getByRole('slider', { name: /^Cost by month.*\$/ }),
  ).toBeVisible();
  await expect(app.getText(/[£€]/)).toHaveCount(0);

  await openInsight(app, 'Charging');
  await expect(app.getByRole('list', 'Places by energy')).toContainText('$');
  await expect(app.getText(/[£€]/)).toHaveCount(0);
});

test.describe('Places and records', () => {
  test('the longest drive leads to its detail', async ({
    app,
    openStatistics,
  }) => {
    const logger = await openStatistics();
    const [{ startAddress, endAddress }] = logger
      .getDrives(1)
      .sort((first, second) => second.distanceKm - first.distanceKm);
    await openInsight(app, 'Places and records');
    await app.pressButton(/^Longest drive/);
    await expect(
      app.getByRole('heading', `${startAddress} → ${endAddress}`),
    ).toBeVisible();
  });

  test('a place leads to its drives', async ({ app, openStatistics }) => {
    await openStatistics();
    await openInsight(app, 'Places and records');
    await app.pressButton(/^Work \d+ visits/);
    await expect(app.getByRole('heading', 'Drives')).toBeVisible();
    await expect(app.getField('Place')).toHaveValue('Work');
  });

  test('drives beyond the cache are included on request', async ({
    app,
    openStatistics,
  }) => {
    await openStatistics({ driveCount: 5200 });
    await openInsight(app, 'Places and records');
    await app.pressButton('Include older drives');
    await expect(app.getText('In 5,200 drives')).toBeVisible();
  });
});

test.describe('Software history', () => {
  test('lists all of 101 updates', async ({ app, openStatistics }) => {
    const logger = await openStatistics();
    const updates = Array.from({ length: 101 }, (_, index) => {
      const date = new Date(Date.UTC(2026, 5) - index * WEEK_MS).toISOString();
      const id = 101 - index;
      return {
        update_id: id,
        start_date: date,
        end_date: date,
        version: `2024.${id}`,
      };
    });
    logger.setInterceptor(({ path, query: { page, show } }, response, next) =>
      path.endsWith('/updates')
        ? response.json({
            data: { updates: updates.slice((page - 1) * show, page * show) },
          })
        : next(),
    );
    await openInsight(app, 'Software history');
    await app.pressButton('Show more');
    await app.pressButton('Show more');
    await expect(
      app.getByRole('list', 'Versions').getByRole('listitem'),
    ).toHaveCount(101);
  });

  test('recovers from a server failure with Retry', async ({
    app,
    openStatistics,
  }) => {
    const logger = await openStatistics();
    logger.setInterceptor((request, response, next) =>
      request.path.endsWith('/updates')
        ? response.json({ error: 'Unable to load updates.' })
        : next(),
    );
    await openInsight(app, 'Software history');
    await expect(
      app.getText('The server was reached, but failed'),
    ).toBeVisible();
    logger.setInterceptor(null);
    await app.pressButton('Retry');
    await expect(app.getByRole('group', 'Latest version')).toBeVisible();
  });
});
