const { expect } = require('@playwright/test');

const NOW = Date.UTC(2026, 5, 15, 19);
const LONG_CAR_NAME = 'Millennium Falcon Long Range Dual Motor';
const LONG_SERVER_NAME = 'Raspberry Pi in the upstairs cupboard';
const LONG_PLACE_NAME =
  'Supercharger Hermsdorfer Kreuz, Rodaer Straße 72, Schleifreisen';

/** Launches with 600 drives, long names and a running charge. */
async function launchWithLongNames({ app, page, startLogger }) {
  const logger = await startLogger({
    now: NOW,
    driveCount: 600,
    carNames: [LONG_CAR_NAME, 'Comet'],
    costWrite: true,
  });
  logger.addDrive(1, {
    startAddress: LONG_PLACE_NAME,
    distanceKm: 212,
    durationMin: 135,
  });
  logger.addCharge(1, {
    address: LONG_PLACE_NAME,
    type: 'DC',
    durationMin: 25,
    addedKwh: 40,
    cost: 123.45,
  });
  logger.setCarState(1, 'charging');
  await page.clock.install({ time: NOW });
  await app.launchWithServer(logger, { name: LONG_SERVER_NAME });
  await app.waitForSync();
  return logger;
}

async function visitDialog({ app, page, inspectScreen }, buttonName, name) {
  await app.getButton(buttonName).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectScreen(`${name ?? buttonName} dialog`);
  await app.pressButton('Cancel');
}

async function pressButtons(app, names) {
  for (const name of names) {
    await app.pressButton(name);
  }
}

/** Inspects the screen as `name` once it shows `text`. */
async function inspectWithText({ app, inspectScreen }, text, name) {
  await expect(app.getText(text).first()).toBeVisible();
  await inspectScreen(name);
}

module.exports = {
  LONG_PLACE_NAME,
  LONG_SERVER_NAME,
  inspectWithText,
  launchWithLongNames,
  pressButtons,
  visitDialog,
};
