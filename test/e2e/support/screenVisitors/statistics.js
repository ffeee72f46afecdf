const { expect } = require('@playwright/test');
const { launchWithLongNames, visitDialog } = require('./steps');

const INSIGHT_TITLES = [
  'Efficiency and range',
  'Parked drain',
  'Charging',
  'Places and records',
  'Software history',
];

async function visitStatistics(fixtures) {
  const { app, inspectScreen } = fixtures;
  await launchWithLongNames(fixtures);
  await app.pressButton('Statistics');
  await expect(app.getByRole('slider', /^Efficiency trend/)).toBeVisible();
  await inspectScreen('Statistics');
  for (const title of INSIGHT_TITLES) {
    await app.pressButton(new RegExp(`^${title}`));
    await expect(app.getText('How it is worked out')).toBeVisible();
    await inspectScreen(title);
    await app.pressButton('Back');
  }
  await app.pressButton(/^Battery health/);
  await expect(app.getText('Capacity left')).toBeVisible();
  await inspectScreen('Battery health');
  await visitDialog(fixtures, 'Enter capacity when new');
}

module.exports = { visitStatistics };
