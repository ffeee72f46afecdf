const { expect } = require('@playwright/test');
const {
  inspectWithText,
  launchWithLongNames,
  visitDialog,
} = require('./steps');

async function visitSettings(fixtures) {
  const { app, page, inspectScreen } = fixtures;
  await launchWithLongNames(fixtures);
  await app.pressButton('Settings');
  await app.getByRole('switch', 'Biometric lock').click();
  await inspectScreen('Settings');
  await visitDialog(fixtures, 'Clear cache');
  await app.setSwitches({ isUnlockCancelled: true });
  await page.reload();
  await expect(app.getButton('Unlock')).toBeVisible();
  await inspectScreen('Lock');
}

async function visitDeviceFaults(fixtures) {
  const { app, page, startLogger } = fixtures;
  await app.launchWithServer(await startLogger({ driveCount: 20 }));
  await app.waitForSync();
  await app.pressButton('Settings');
  await app.setSwitches({
    hasPasscode: false,
    hasBiometrics: false,
    isActivityAllowed: false,
  });
  await app.getByRole('switch', 'Live activity').click();
  await app.getByRole('switch', 'Biometric lock').click();
  await inspectWithText(fixtures, /has no passcode/, 'Refused settings');
  await app.setSwitches({ isDiskFull: true });
  await app.chooseOption('mi');
  await inspectWithText(fixtures, /^Couldn’t save/, 'Unsaved data');
  await app.setSwitches({ isDiskFull: false });
  await page.reload();
  await app.waitForSync();
  await page.evaluate(() =>
    window.standIn.device.storage.setMany({ 'owner/layouts': '{' }),
  );
  await page.reload();
  await inspectWithText(fixtures, /^Affected/, 'Startup failure');
}

module.exports = { visitSettings, visitDeviceFaults };
