const { expect } = require('@playwright/test');
const { LONG_SERVER_NAME, inspectWithText, visitDialog } = require('./steps');

async function visitServers(fixtures) {
  const { app, page, startLogger, inspectScreen } = fixtures;
  const logger = await startLogger({ auth: 'accessProxy', driveCount: 0 });
  await page.goto('/');
  await expect(app.getButton('Add server')).toBeVisible();
  await inspectScreen('Welcome');
  await app.pressButton('Add server');
  await app.pressButton('Save');
  await inspectScreen('Server form with errors');
  await app.chooseOption('Hosted service');
  await inspectScreen('Hosted server form');
  await app.chooseOption('Self-hosted');
  await app.fillServerForm(logger, { name: LONG_SERVER_NAME });
  logger.updateSettings({ fault: 'unauthorized' });
  await app.pressButton('Test connection');
  await inspectWithText(fixtures, /HTTP 401/, 'Failed connection test');
  logger.updateSettings({ fault: null });
  await app.pressButton('Test connection');
  await expect(app.getText('1 car found')).toBeVisible();
  await inspectScreen('Server form');
  await visitDialog(fixtures, 'Back', 'Discard');
  await app.pressButton('Save');
  await app.addServer(await startLogger({ carNames: [] }));
  await inspectWithText(fixtures, 'No cars on this server', 'No cars');
  await app.pressButton('Switch server');
  await app.getButton('Manage servers').hover();
  await inspectScreen('Server switcher');
  await app.pressButton('Manage servers');
  await inspectScreen('Servers');
  await visitDialog(fixtures, `Delete ${LONG_SERVER_NAME}`, 'Delete server');
  await app.pressButton('Edit Garage');
  await inspectWithText(fixtures, 'Delete server', 'Saved server form');
}

module.exports = { visitServers };
