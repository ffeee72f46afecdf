const { expect, test } = require('./support/fixtures');
const { launchScenario } = require('./support/logbookScenario');

test.beforeEach(async ({ app, page, startLogger }) => {
  await launchScenario({ app, page, startLogger });
  await app.pressButton('Logbook');
});

const openTab = (app, name) => app.getByRole('tab', name).click();

async function openTrip(app) {
  await openTab(app, 'Trips');
  await app.pressButton(/Home → Coast/);
}

test('the timeline shows what a stop lost', async ({ app }) => {
  await expect(
    app.getByRole('list', 'Timeline').getByRole('listitem'),
  ).toContainText([
    /Home → Work/,
    'Parked at Work8 h 30 min · Lost 1.0% (5.0 km)',
    /Work → Home/,
    '18.0 kWh',
  ]);
});

test('the calendar opens the chosen day', async ({ app, page }) => {
  await app.pressButton(/choose another day/);
  await page.getByTestId('react-native-paper-dates-day-2026-5-13').click();
  await app.pressButton('Apply');
  await expect(app.getButton(/South Services → Coast/)).toBeVisible();
});

test('an empty day leads to the last active one', async ({ app }) => {
  await app.pressButton('Previous day');
  await app.pressButton('Previous day');
  await app.pressButton('Show the last active day');
  await expect(app.getText('South Services → Coast')).toBeVisible();
});

test('offline, a day after the last sync is missing, not empty', async ({
  app,
  page,
}) => {
  await app.setSwitches({ isAirplaneMode: true });
  await page.clock.fastForward('24:00:00');
  await page.reload();
  await app.pressButton('Logbook');
  await expect(
    app.getText('Not on this device: Since 17 Jun 2026'),
  ).toBeVisible();
});

test('a road trip is detected and totalled', async ({ app, page }) => {
  await openTrip(app);
  await expect(page.getByTestId('figure')).toContainText([
    '450 km',
    '4 h 30 min',
    '40 min',
    '81.0 kWh',
    '180 Wh/km',
    '£27.00',
  ]);
});

test('legs that failed offline load on retry', async ({ app }) => {
  await app.setSwitches({ isAirplaneMode: true });
  await openTrip(app);
  await expect(app.getText('3 legs are missing from the map')).toBeVisible();
  await app.setSwitches({ isAirplaneMode: false });
  await app.pressButton('Retry');
  await expect(app.getText(/missing from the map|Loading leg/)).toBeHidden();
});

test('a trip can be named', async ({ app }) => {
  await openTrip(app);
  await app.pressButton('Rename');
  await app.getField('Trip name').fill('Seaside');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expect(app.getButton(/Seaside/)).toContainText('450 km');
});

test('a trip can be made from dates', async ({ app, page }) => {
  await openTab(app, 'Trips');
  await app.pressButton('New trip from dates');
  await page.getByTestId('react-native-paper-dates-day-2026-5-13').click();
  await page.getByTestId('react-native-paper-dates-day-2026-5-16').click();
  await app.pressButton('Apply');
  await app.getField('Trip name').fill('Long weekend');
  await app.pressButton('Save');
  await expect(page.getByTestId('figure').first()).toContainText('490 km');
});

test('a rule tags the past drives of its route', async ({ app }) => {
  await openTab(app, 'Tags');
  await app.pressButton(/Home → Work/);
  await app.chooseOption('Commute');
  await app.pressButton('Save');
  await app.pressButton(/Commute 80\.0\skm/);
  await expect(app.getText('2 drives shown')).toBeVisible();
});

test('an off-peak estimate is totalled apart from recorded costs', async ({
  app,
}) => {
  await openTab(app, 'Prices');
  await app.pressButton(/^Home/);
  await app.getField('Price per kWh (£)').fill('0,30');
  await app.getByRole('switch', 'Off-peak hours').click();
  await app.getField('Off-peak price (£)').fill('0.10');
  await app.getField('From').fill('7 pm');
  await app.getField('Until').fill('06:00');
  await app.pressButton('Save');
  await expect(app.getByRole('group', 'Estimated')).toContainText('£4.00');
  await expect(app.getByRole('group', 'Recorded')).toContainText('£27.00');
});

test('cancelling a typed price asks first', async ({ app }) => {
  await openTab(app, 'Prices');
  await app.pressButton(/^Home/);
  await app.getField('Price per kWh (£)').fill('0.3');
  await app.pressButton('Cancel');
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getField('Price per kWh (£)')).toHaveValue('0.3');
});
