const { expect } = require('@playwright/test');
const { COST_WRITE_TOKEN } = require('../../../../dev/testLogins');
const { createDetailDriver } = require('../detailDriver');
const {
  LONG_PLACE_NAME,
  inspectWithText,
  launchWithLongNames,
  visitDialog,
} = require('./steps');

async function visitDrives(fixtures) {
  const { app, page, inspectScreen } = fixtures;
  const detail = createDetailDriver(page, app);
  await launchWithLongNames(fixtures);
  await app.pressButton('Drives');
  await expect(detail.getRow(LONG_PLACE_NAME)).toBeVisible();
  await inspectScreen('Drives');
  await detail.getRow(LONG_PLACE_NAME).click();
  await expect(detail.getChart('Speed')).toBeVisible();
  await inspectScreen('Drive');
  await visitDialog(fixtures, 'Add note');
  await detail.getMap().click();
  await inspectScreen('Route map');
  await app.getButton('Back').last().click();
  await app.setSwitches({ isAirplaneMode: true });
  await visitDialog(fixtures, 'Export GPX');
  await app.setSwitches({ isAirplaneMode: false });
  await detail.returnToList();
  await app.pressButton('Search places');
  await app.getField('Place').fill('Atlantis');
  await inspectWithText(fixtures, 'No drives match', 'No match');
  await app.getField('Place').clear();
  await app.pressButton('Tag drives');
  await app.getByRole('checkbox', /→/).first().click();
  await inspectScreen('Drive selection');
  await app.pressButton('All dates');
  await inspectScreen('Dates dialog');
  await app.pressButton('Choose from a calendar');
  await expect(app.getButton('Apply')).toBeVisible();
  await inspectScreen('Calendar dialog');
}

async function visitCharges(fixtures) {
  const { app, page, inspectScreen } = fixtures;
  const detail = createDetailDriver(page, app);
  const logger = await launchWithLongNames(fixtures);
  await app.pressButton('Charges');
  await expect(app.getButton(/In progress/)).toBeVisible();
  await inspectScreen('Charges');
  await app.pressButton(/In progress/);
  await inspectScreen('Running charge');
  await detail.returnToList();
  await app.pressButton(/123\.45/);
  await expect(app.getButton('Compare')).toBeVisible();
  await inspectScreen('Charge');
  await visitDialog(fixtures, 'Compare');
  await app.pressButton('Compare');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /kWh/ })
    .first()
    .click();
  await inspectWithText(fixtures, 'This charge', 'Curve comparison');
  await app.pressButton('Edit cost');
  await app.getField('Write token').fill(COST_WRITE_TOKEN);
  await inspectScreen('Write token dialog');
  await app.pressButton('Save');
  await expect(app.getField('Total cost in EUR')).toBeVisible();
  await inspectScreen('Cost dialog');
  const charge = logger.getCharges(1).find(({ cost }) => cost === 123.45);
  logger.updateCharge(1, charge.id, { cost: 9 });
  await app.getField('Total cost in EUR').fill('14');
  await app.pressButton('Save');
  await inspectWithText(fixtures, /^It is now/, 'Cost conflict dialog');
}

module.exports = { visitDrives, visitCharges };
