const { inspectWithText, pressButtons } = require('./steps');

async function visitEmptyStates(fixtures) {
  const { app, startLogger, inspectScreen } = fixtures;
  await app.launchWithServer(
    await startLogger({ driveCount: 0, version: '1.21.1' }),
  );
  await app.waitForSync();
  for (const title of ['Drives', 'Charges']) {
    await app.pressButton(title);
    await inspectWithText(fixtures, /recorded yet/, `Empty ${title}`);
    await app.pressButton('Back');
  }
  await app.pressButton('Logbook');
  for (const name of ['Timeline', 'Trips', 'Tags', 'Prices']) {
    await app.getByRole('tab', name).click();
    await inspectScreen(`Empty ${name}`);
  }
  await pressButtons(app, ['Back', 'Statistics']);
  await inspectScreen('Empty Statistics');
  for (const title of ['Battery health', 'Parked drain']) {
    await app.pressButton(new RegExp(`^${title}`));
    await inspectWithText(fixtures, 'Not enough data yet', `Empty ${title}`);
    await app.pressButton('Back');
  }
}

module.exports = { visitEmptyStates };
