const {
  DEFAULT_TITLES,
  editLayout,
  getTile,
  showAllTiles,
} = require('../dashboard');
const { inspectWithText, launchWithLongNames } = require('./steps');

async function visitDashboard(fixtures) {
  const { app, inspectScreen } = fixtures;
  const logger = await launchWithLongNames(fixtures);
  await inspectScreen('Dashboard');
  await app.pressButton('Car');
  await inspectScreen('Car picker');
  await app.pressButton('Car');
  await getTile(app, 'Map').click();
  await inspectScreen('Map');
  await app.pressButton('Back');
  logger.setCarState(1, 'driving');
  await app.pressButton('Refresh');
  await showAllTiles(app);
  await inspectScreen('All tiles');
  await app.pressButton('Edit');
  await inspectScreen('Dashboard editor');
}

async function visitCarStates(fixtures) {
  const { app, startLogger } = fixtures;
  const logger = await startLogger({ driveCount: 20 });
  logger.setStatus(1, {
    batteryLevel: 8,
    locked: false,
    trunkOpen: true,
    driverFrontDoorOpen: true,
    updateAvailable: true,
    updateVersion: '2027.8.2',
    tyreWarnings: { rl: true },
  });
  await app.launchWithServer(logger);
  await showAllTiles(app);
  await inspectWithText(fixtures, /^Check pressure/, 'Tile warnings');
  logger.setCarState(1, 'asleep');
  await app.pressButton('Refresh');
  await inspectWithText(fixtures, 'Asleep', 'Asleep car');
  await editLayout(app, [
    'Reset',
    ...DEFAULT_TITLES.map(title => `Hide ${title}`),
  ]);
  await inspectWithText(fixtures, 'All tiles are hidden', 'No tiles');
}

module.exports = { visitDashboard, visitCarStates };
