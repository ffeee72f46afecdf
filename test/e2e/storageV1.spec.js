const dump = require('../fixtures/storage/v1.json');
const { DEFAULT_TITLES, expectTiles } = require('./support/dashboard');
const { expect, test } = require('./support/detailFixtures');
const { launchFromDump } = require('./support/storageDump');

test.beforeEach(({ app, page }) => launchFromDump({ app, page }, dump));

test('version 1 opens with both servers, their statuses and a layout', async ({
  app,
  page,
}) => {
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getButton('Car')).toContainText('Pebble');
  await expectTiles(
    page,
    DEFAULT_TITLES.filter(title => title !== 'Map'),
  );
  await app.switchServer('Cabin');
  await expect(app.getButton('Car')).toContainText('Comet');
  await expect(app.getText('33%')).toBeVisible();
});

test('version 1 opens with its settings', async ({ app }) => {
  await app.pressButton('Settings');
  await expect(app.getByRole('radio', 'mi')).toBeChecked();
  await expect(app.getByRole('radio', 'Dark')).toBeChecked();
  await expect(app.getField('Currency symbol')).toHaveValue('$');
});

test('version 1 opens with its drives, tags, notes, rules and a detail', async ({
  app,
  detail,
}) => {
  await app.pressButton('Drives');
  await expect(app.getText('6 drives shown')).toBeVisible();
  await expect(app.getButton(/^Home → Work.*Commute/)).toHaveCount(2);
  await app.pressButton(/^Work → Home.*Business Client visit/);
  await expect(detail.getChart('Speed')).toBeVisible();
});

test('version 1 opens with its trips', async ({ app }) => {
  await app.pressButton('Logbook');
  await app.getByRole('tab', 'Trips').click();
  await expect(app.getButton(/Seaside/)).toContainText('280 mi');
  await expect(app.getButton(/Long weekend/)).toContainText('304 mi');
});

test('version 1 opens with its totals, prices and statistics choices', async ({
  app,
}) => {
  await app.pressButton('Statistics');
  await expect(app.getByRole('group', 'Total cost')).toContainText(
    /\$27.*estimated \$4\.00/,
  );
  await expect(app.getByRole('radio', 'Cost')).toBeChecked();
  await expect(app.getByRole('radio', '30 d')).toBeChecked();
});
