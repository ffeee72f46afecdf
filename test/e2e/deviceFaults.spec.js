const { expect, test } = require('./support/fixtures');

const DAMAGED_TEXT = '{"version":1,"data":{"til';

async function relaunchWithDamagedLayouts({ page, app, startLogger }) {
  await app.launchWithServer(await startLogger());
  await app.waitForSync();
  await page.evaluate(
    text => window.standIn.device.storage.setMany({ 'owner/layouts': text }),
    DAMAGED_TEXT,
  );
  await page.reload();
}

test('a save that fails on a full disk is shown and can be repeated', async ({
  page,
  app,
  startLogger,
}) => {
  await page.goto('/');
  await app.setSwitches({ isDiskFull: true });
  await app.launchWithServer(await startLogger());
  await expect(
    app.getText('Couldn’t save to this device').last(),
  ).toBeVisible();
  await expect(app.getText('60%')).toBeVisible();
  // In one task, because any queued save would succeed first and remove the button.
  await app
    .getButton('Retry')
    .last()
    .evaluate(button => {
      window.standIn.setSwitches({ isDiskFull: false });
      button.click();
    });
  await expect
    .poll(async () => (await app.readStorage())['owner/servers'])
    .toContain('Garage');
});

test('a locked keychain is explained over the cached dashboard', async ({
  page,
  app,
  startLogger,
}) => {
  await app.launchWithServer(await startLogger({ auth: 'basic' }));
  await app.waitForSync();
  await app.setSwitches({ isKeychainLocked: true });
  await page.reload();
  await expect(app.getText('The keychain is not available')).toBeVisible();
  await expect(app.getText('60%')).toBeVisible();
});

test('an emptied keychain asks for the credentials again', async ({
  page,
  app,
  startLogger,
}) => {
  await app.launchWithServer(await startLogger({ auth: 'basic' }));
  await app.waitForSync();
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(app.getText('Credentials are missing')).toBeVisible();
  await expect(app.getButton('Edit credentials')).toBeVisible();
});

test("the owner's damaged entries are reported and left as they are", async ({
  page,
  app,
  startLogger,
}) => {
  await relaunchWithDamagedLayouts({ page, app, startLogger });
  await expect(app.getText('Affected: dashboard layouts')).toBeVisible();
  expect((await app.readStorage())['owner/layouts']).toBe(DAMAGED_TEXT);
});

test('setting damaged entries aside keeps a copy and opens the rest', async ({
  page,
  app,
  startLogger,
}) => {
  await relaunchWithDamagedLayouts({ page, app, startLogger });
  await app.pressButton('Set aside and continue');
  await expect(app.getText('60%')).toBeVisible();
  expect(Object.values(await app.readStorage())).toContain(DAMAGED_TEXT);
});
