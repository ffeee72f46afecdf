const { createDetailDriver } = require('../detailDriver');
const { launchScenario, readSharedFile } = require('../logbookScenario');
const { inspectWithText, pressButtons, visitDialog } = require('./steps');

async function visitLogbook(fixtures) {
  const { app, inspectScreen } = fixtures;
  async function visitTab(name) {
    await app.getByRole('tab', name).click();
    await inspectScreen(name);
  }
  await launchScenario(fixtures);
  await app.pressButton('Logbook');
  await visitTab('Timeline');
  await visitDialog(fixtures, /choose another day/, 'Day calendar');
  await visitTab('Tags');
  await visitDialog(fixtures, /Home → Work/, 'Rule');
  await visitTab('Prices');
  await visitDialog(fixtures, /^Home/, 'Price');
  await visitTab('Trips');
  await app.pressButton(/Home → Coast/);
  await inspectScreen('Trip');
  await app.pressButton('Rename');
  await app.getField('Trip name').fill('Seaside');
  await inspectScreen('Trip name dialog');
  for (const name of ['Save', 'Back', 'Back', 'Settings']) {
    await app.pressButton(name);
  }
  const backup = await readSharedFile(fixtures, 'Share backup');
  await app.pressButton('Restore backup');
  await app.getField('Backup text').fill(backup.text);
  await inspectScreen('Backup text dialog');
  await app.pressButton('Continue');
  await inspectScreen('Restore dialog');
}

async function visitLogbookEntries(fixtures) {
  const { app, page, inspectScreen } = fixtures;
  const detail = createDetailDriver(page, app);
  await launchScenario(fixtures);
  await detail.openRow('Drives', 'Home → Work');
  await app.chooseOption('Business');
  await app.pressButton('Add note');
  await app
    .getField('Note')
    .fill('Quarterly review with the customer, then the depot');
  await app.pressButton('Save');
  await inspectWithText(fixtures, /^Usual/, 'Annotated drive');
  await detail.returnToList();
  await inspectScreen('Annotated list');
  await pressButtons(app, ['Back', 'Logbook']);
  await app.getByRole('tab', 'Prices').click();
  await app.pressButton(/^Home/);
  await app.getField('Price per kWh (£)').fill('0.30');
  await app.getByRole('switch', 'Off-peak hours').click();
  await app.pressButton('Save');
  await inspectWithText(fixtures, /^Enter a number/, 'Off-peak dialog');
  await app.getField('Off-peak price (£)').fill('0.10');
  await app.pressButton('Save');
  await inspectWithText(fixtures, 'Your prices', 'Saved prices');
  await app.getByRole('tab', 'Trips').click();
  await app.pressButton('New trip from dates');
  await app.getField('First day').pressSequentially('14062026');
  await app.pressButton('Apply');
  await app.getField('Trip name').fill('Long weekend');
  await app.pressButton('Save');
  await inspectWithText(fixtures, 'No drives on these dates', 'Empty trip');
  await visitDialog(fixtures, 'Delete trip');
  await pressButtons(app, ['Back', 'Back']);
  await detail.openRow('Charges', 'Home');
  await inspectWithText(fixtures, /^Estimated/, 'Estimated charge');
}

module.exports = { visitLogbook, visitLogbookEntries };
