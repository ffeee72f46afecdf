const { expect, test } = require('./support/fixtures');

const getLockSwitch = app => app.getByRole('switch', 'Biometric lock');

const readPrompts = page =>
  page.evaluate(() => window.standIn.unlockPrompts.getState().kinds);

const leaveAndReturn = (page, minutesAway) =>
  page.evaluate(async minutes => {
    await window.standIn.leaveApp();
    await window.standIn.returnToApp(minutes);
  }, minutesAway);

// Playwright's own visibility ignores opacity.
const isPainted = locator =>
  locator.evaluate(element =>
    element.checkVisibility({ opacityProperty: true }),
  );

async function unlockApp(app) {
  await app.setSwitches({ isUnlockCancelled: false });
  await app.pressButton('Unlock');
}

// Each test starts on Settings with the lock on, and with further prompts cancelled.
test.beforeEach(async ({ app, startLogger }) => {
  await app.launchWithServer(
    await startLogger({ carNames: ['Pebble', 'Comet'], driveCount: 20 }),
  );
  await app.pressButton('Settings');
  await getLockSwitch(app).click();
  await expect
    .poll(async () => (await app.readStorage())['owner/settings'])
    .toContain('"biometricLock":true');
  await app.setSwitches({ isUnlockCancelled: true });
});

test('a launch renders nothing of the car until a retry unlocks it', async ({
  app,
  page,
}) => {
  await page.reload();
  await expect(app.getButton('Unlock')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Pebble');

  await unlockApp(app);
  await expect(app.getText('Pebble')).toBeVisible();
});

test('leaving the app hides the screen and its open dialog', async ({
  app,
  page,
}) => {
  await app.pressButton('Clear cache');
  const dialogTitle = page.getByText('Clear the cache?');
  await expect.poll(() => isPainted(dialogTitle)).toBe(true);

  await app.leaveApp();

  expect(await dialogTitle.count()).toBe(0);
  expect(await isPainted(app.getText('Pebble'))).toBe(false);
  await expect(page.getByRole('heading')).toHaveCount(0);
});

test('the privacy screen is on while the lock is', async ({ page }) => {
  expect(await page.evaluate(() => window.standIn.getSwitches())).toMatchObject(
    { isPrivacyScreenEnabled: true },
  );
});

test('typed text survives a re-lock and cannot be edited behind it', async ({
  app,
  page,
}) => {
  await app.pressButton('Back');
  await app.pressButton('Switch server');
  await app.pressButton('Add server');
  await app.getField('Name').fill('Cabin');

  await leaveAndReturn(page, 5);
  await expect(app.getButton('Unlock')).toBeVisible();
  await page.keyboard.type('xyz');
  await unlockApp(app);

  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Cabin');
});

test('a cancelled passcode screen does not open again', async ({
  app,
  page,
}) => {
  await app.setSwitches({ hasBiometrics: false });
  await page.reload();
  await expect.poll(() => readPrompts(page)).toEqual(['passcode']);

  await unlockApp(app);
  await expect(app.getButton('Settings')).toBeVisible();
  expect(await readPrompts(page)).toEqual(['passcode', 'passcode']);
});

test('a link waits behind the lock', async ({ app, page }) => {
  const { activeId } = JSON.parse(
    (await app.readStorage())['owner/servers'],
  ).data;
  await page.goto(`/?link=joulebook://car/${activeId}/2`);
  await expect(app.getButton('Unlock')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Comet');

  await unlockApp(app);
  await expect(app.getText('Comet')).toBeVisible();
});

test('a device with no passcode cannot turn the lock back on', async ({
  app,
  page,
}) => {
  await app.setSwitches({ hasPasscode: false });
  await getLockSwitch(app).click();
  await expect(getLockSwitch(app)).not.toBeChecked();

  await getLockSwitch(app).click();
  await expect(page.getByRole('alert')).toContainText('has no passcode');
  await expect(getLockSwitch(app)).not.toBeChecked();
});
