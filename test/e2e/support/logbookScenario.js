const { readFile } = require('fs/promises');

const getTimestamp = (day, time) =>
  Date.parse(`2026-06-${day}T${time}:00+02:00`);
const NOW = getTimestamp(17, '21:00');

/** Logs a road trip on 13 June, a commute on the 16th, and two drives and a charge on the 17th. */
function addScenarioRows(logger) {
  let odometerKm = 10000;
  function addDrive(day, time, [startAddress, endAddress], fields) {
    const startAt = getTimestamp(day, time);
    logger.addDrive(1, {
      startAt,
      startAddress,
      endAddress,
      startOdometerKm: odometerKm,
      ...fields,
    });
    odometerKm += fields.distanceKm;
  }
  const addCharge = (day, time, fields) =>
    logger.addCharge(1, {
      startAt: getTimestamp(day, time),
      odometerKm,
      ...fields,
    });
  const leg = { distanceKm: 150, durationMin: 90, energyKwh: 27 };
  const dcCharge = { type: 'DC', durationMin: 20, addedKwh: 30 };
  const commute = { distanceKm: 40, durationMin: 30 };

  addDrive(13, '08:00', ['Home', 'North Services'], leg);
  addCharge(13, '09:35', { ...dcCharge, address: 'North Services', cost: 15 });
  addDrive(13, '10:00', ['North Services', 'South Services'], leg);
  addCharge(13, '11:35', { ...dcCharge, address: 'South Services', cost: 12 });
  addDrive(13, '12:00', ['South Services', 'Coast'], leg);
  addDrive(16, '08:00', ['Home', 'Work'], { ...commute, energyKwh: 7 });
  addDrive(17, '08:00', ['Home', 'Work'], {
    ...commute,
    energyKwh: 6,
    endRangeKm: 400,
    endBattery: 80,
  });
  addDrive(17, '17:00', ['Work', 'Home'], {
    ...commute,
    energyKwh: 6,
    startRangeKm: 395,
  });
  addCharge(17, '18:00', {
    address: 'Home',
    durationMin: 120,
    addedKwh: 18,
    usedKwh: 20,
    cost: null,
  });
}

async function launchScenario({ app, page, startLogger }) {
  const logger = await startLogger({ driveCount: 0, now: NOW });
  addScenarioRows(logger);
  await page.clock.install({ time: NOW });
  await app.launchWithServer(logger);
  await app.waitForSync();
  return logger;
}

/** Presses `buttonName` and resolves with the `{ name, text }` of the shared file. */
async function readSharedFile({ app, page }, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

module.exports = { launchScenario, readSharedFile };
