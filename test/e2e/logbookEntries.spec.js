const { expect, test } = require('./support/fixtures');
const { holdRequests } = require('./support/holdRequests');
const { launchScenario, readSharedFile } = require('./support/logbookScenario');

let logger;
test.beforeEach(async ({ app, page, startLogger }) => {
  logger = await launchScenario({ app, page, startLogger });
});

async function openNewestCommute(app) {
  await app.pressButton('Drives');
  await app
    .getButton(/^Home → Work/)
    .first()
    .click();
}

async function tagAllDrives(app, expectedCount) {
  await app.pressButton('Tag drives');
  await app.pressButton('Select all');
  await expect(app.getText(`${expectedCount} drives selected`)).toBeVisible();
  await app.pressButton('Business');
}

async function relaunchAfterSave({ app, page }, savedText) {
  await expect
    .poll(async () => (await app.readStorage())['owner/logbook'])
    .toContain(savedText);
  await page.reload();
}

test("a tag and note appear on the drive's row after a relaunch", async ({
  app,
  page,
}) => {
  await openNewestCommute(app);
  await app.chooseOption('Business');
  await app.pressButton('Add note');
  await app.getField('Note').fill('Client visit');
  await app.pressButton('Save');
  await relaunchAfterSave({ app, page }, 'Client visit');
  await app.pressButton('Drives');
  await expect(app.getButton(/Business Client visit/)).toBeVisible();
});

test.describe('a link that arrives while a note is typed', () => {
  test.beforeEach(async ({ app }) => {
    await openNewestCommute(app);
    await app.pressButton('Add note');
    await app.getField('Note').fill('Client visit');
    await app.openUrl(await app.readWidgetLink());
  });

  test('keeps the note when declined', async ({ app }) => {
    await app
      .getByRole('dialog', 'Discard your changes?')
      .getByRole('button', { name: 'Cancel' })
      .click();
    await expect(app.getField('Note')).toHaveValue('Client visit');
  });

  test('opens the dashboard when confirmed', async ({ app }) => {
    await app.pressButton('Discard');
    await expect(app.getButton('Switch server')).toBeVisible();
  });
});

test('a note typed in the side pane survives a narrower window', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 744 });
  await openNewestCommute(app);
  await app.pressButton('Add note');
  await app.getField('Note').fill('Client visit');
  await page.setViewportSize({ width: 744, height: 1180 });
  await app.pressButton('Save');
  await expect(app.getButton('Search places')).toBeHidden();
  await expect(app.getText('Client visit')).toBeVisible();
});

test('a row keeps its size while drives are being selected', async ({
  app,
}) => {
  await app.pressButton('Drives');
  const row = app.getButton(/→/).first();
  await row.hover();
  const { x, width } = await row.boundingBox();
  await app.pressButton('Tag drives');
  const checkbox = app.getByRole('checkbox', /→/).first();
  expect(await checkbox.boundingBox()).toMatchObject({ x, width });
});

test('Select all tags only the drives of the current filter', async ({
  app,
}) => {
  await app.pressButton('Drives');
  await app.pressButton('Search places');
  await app.getField('Place').fill('services');
  await expect(app.getText('3 drives shown')).toBeVisible();
  await tagAllDrives(app, 3);
  await app.pressButton('Close search');
  await expect(app.getText('6 drives shown')).toBeVisible();
  await expect(app.getButton(/→.*Business/)).toHaveCount(3);
});

test('a newly tagged drive leaves the "No tag" filter', async ({ app }) => {
  await app.pressButton('Drives');
  await app.getByRole('checkbox', 'No tag').click();
  await app.pressButton('Tag drives');
  await app.getByRole('checkbox', /Work → Home/).click();
  await app.pressButton('Private');
  await expect(app.getText('5 drives shown')).toBeVisible();
});

test('a rule keeps tagging its route after a place is renamed', async ({
  app,
  page,
}) => {
  await openNewestCommute(app);
  await app.pressButton('Add route rule');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: 'Commute' })
    .click();
  await app.pressButton('Save');
  logger
    .getDrives(1)
    .filter(drive => drive.endAddress === 'Work')
    .forEach(({ id }) => logger.updateDrive(1, id, { endAddress: 'Office' }));
  await relaunchAfterSave({ app, page }, 'anchorAt');
  await app.pressButton('Drives');
  await expect(app.getButton(/^Home → Office.*Commute/)).toHaveCount(2);
});

test('a long press selects a drive', async ({ app }) => {
  await app.pressButton('Drives');
  await app.getButton(/^Work → Home/).click({ delay: 1500 });
  await expect(app.getText('1 drive selected')).toBeVisible();
});

test('a drive is compared with its route', async ({ app }) => {
  await openNewestCommute(app);
  await expect(
    app.getByRole('group', 'Compared with this route'),
  ).toContainText('−25 Wh/kmUsual 175 Wh/km');
});

test('a difference that rounds to zero has no sign', async ({ app }) => {
  const newestCommute = logger.getDrives(1).at(-2);
  logger.updateDrive(1, newestCommute.id, { energyKwh: 7.01 });
  await app.pressButton('Refresh');
  await openNewestCommute(app);
  await expect(
    app.getByRole('group', 'Compared with this route'),
  ).toContainText(/[^+]0\.0 kWhUsual/);
});

test('a DC curve can be overlaid with another', async ({ app }) => {
  await app.pressButton('Charges');
  await app.pressButton(/^South Services/);
  await app.pressButton('Compare');
  await app
    .getByRole('dialog', 'Compare with')
    .getByText('North Services')
    .click();
  await expect(app.getText('North Services · 13 Jun 2026')).toBeVisible();
});

test('an estimate is marked as one wherever it appears', async ({
  app,
  page,
}) => {
  await app.pressButton('Charges');
  await app.pressButton(/^Home/);
  await app.pressButton('Estimate from a price');
  await app.getField('Price per kWh (£)').fill('0.25');
  await app.pressButton('Save');
  await expect(app.getText('Estimated £5.00')).toBeVisible();
  await relaunchAfterSave({ app, page }, '0.25');
  await app.pressButton('Charges');
  await expect(app.getButton(/^Home/)).toContainText('est. £5.00');
  await app.pressButton('Back');
  await app.pressButton('Statistics');
  await expect(app.getByRole('group', 'Total cost')).toContainText(
    /£27.*Plus an estimated £5\.00 for 1 charge/,
  );
});

test('Export CSV shares the filtered charges', async ({ app, page }) => {
  await app.pressButton('Charges');
  await app.getByRole('checkbox', 'DC').click();
  const { text } = await readSharedFile({ app, page }, 'Export CSV');
  expect(text.trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^2026-06-13 09:35:00,.*"North Services"/),
    expect.stringMatching(/^2026-06-13 11:35:00,.*"South Services"/),
  ]);
});

test('an offline export asks before sharing', async ({ app, page }) => {
  await app.setSwitches({ isAirplaneMode: true });
  await app.pressButton('Drives');
  await app.pressButton('Export CSV');
  await expect(
    app.getText('The file holds 6 drives and may be incomplete.'),
  ).toBeVisible();
  const { name } = await readSharedFile({ app, page }, 'Share anyway');
  expect(name).toBe('joulebook-drives-2026-06-17-partial.csv');
});

test('a cancelled export shares nothing', async ({ app, page }) => {
  const fileNames = [];
  page.on('download', download => fileNames.push(download.suggestedFilename()));
  await app.pressButton('Drives');
  const resumeRequests = holdRequests(logger);
  await app.pressButton('Export CSV');
  await expect(
    app.getByRole('progressbar', 'Preparing the file'),
  ).toBeVisible();
  await app.pressButton('Cancel');
  resumeRequests();
  await readSharedFile({ app, page }, 'Export CSV');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(fileNames).toHaveLength(1);
});

test('a GPX file holds every logged point', async ({ app, page }) => {
  logger.updateDrive(1, logger.getDrives(1).at(-2).id, { pointCount: 3000 });
  await openNewestCommute(app);
  const { text } = await readSharedFile({ app, page }, 'Export GPX');
  expect(text.match(/<trkpt /g)).toHaveLength(3000);
});

test('a backup restores to the same server under a new id', async ({
  app,
  page,
}) => {
  await app.pressButton('Drives');
  await tagAllDrives(app, 6);
  await app.pressButton('Back');
  await app.pressButton('Settings');
  const { text } = await readSharedFile({ app, page }, 'Share backup');
  await page.evaluate(async () => {
    const { storage } = window.standIn.device;
    await storage.removeMany(await storage.getAllKeys());
  });

  await app.launchWithServer(logger, { name: 'New phone' });
  await app.pressButton('Settings');
  await app.pressButton('Restore backup');
  await app.getField('Backup text').fill(text);
  await app.pressButton('Continue');
  await app.pressButton('Restore');
  await app.pressButton('Back');
  await app.pressButton('Drives');
  await expect(app.getButton(/Work → Home.*Business/)).toBeVisible();
});

test('a truncated backup is rejected with its cause', async ({ app }) => {
  await app.pressButton('Settings');
  await app.pressButton('Restore backup');
  await app.getField('Backup text').fill('{"format":"joulebook-logbook","ver');
  await app.pressButton('Continue');
  await expect(
    app.getText('This backup is cut short or altered'),
  ).toBeVisible();
});
