const pLimit = require('p-limit');
const { CAR_STATES } = require('../logger/car/liveCar');
const { SETTING_CHOICES } = require('../logger/settings');
const { startLogger } = require('../logger/startLogger');
const { COST_WRITE_TOKEN, TEST_LOGINS } = require('../testLogins');

const CAR_NAMES = ['Pebble', 'Comet', 'Juniper'];
const MAX_DRIVE_COUNT = 50000;
// Counted from the newest row, so that the unreadable one is on the first page.
const UNREADABLE_ROW_INDEX = -3;

function assertCount(name, value, maximum) {
  if (!Number.isInteger(value) || value < 0 || value > maximum) {
    throw new Error(
      `Invalid ${name} ${value}; expected an integer from 0 to ${maximum}`,
    );
  }
}

/** Starts a stand-in logger, with the commands that the controls page sends to it. */
async function startControlledLogger({ port, driveCount, ...settings }) {
  let size = { carCount: 1, driveCount };
  let logger;

  async function launchLogger(options) {
    logger = await startLogger({
      ...options,
      driveCount: size.driveCount,
      carNames: CAR_NAMES.slice(0, size.carCount),
    });
  }

  const getMarkedRows = carId => ({
    drive: logger.getDrives(carId).at(UNREADABLE_ROW_INDEX),
    charge: logger.getCharges(carId).at(UNREADABLE_ROW_INDEX),
  });

  const getState = () => ({
    url: logger.url,
    size,
    settings: logger.getSettings(),
    choices: { ...SETTING_CHOICES, state: CAR_STATES },
    login: TEST_LOGINS[logger.getSettings().auth] ?? {},
    costWriteToken: COST_WRITE_TOKEN,
    cars: logger.getCars().map(car => ({
      ...car,
      status: logger.getStatus(car.id),
      hasUnreadableRows: getMarkedRows(car.id).drive?.isUnreadable === true,
    })),
  });

  const commands = {
    getState,
    setSettings: changes => logger.updateSettings(changes),
    setCarState: ({ carId, state, chargeType }) =>
      logger.setCarState(carId, state, { chargeType }),
    setStatus: ({ carId, ...fields }) => logger.setStatus(carId, fields),

    setUnreadableRows({ carId, hasUnreadableRows: isUnreadable }) {
      const { drive, charge } = getMarkedRows(carId);
      if (!drive || !charge) {
        throw new Error(`Car ${carId} needs at least 3 drives and 3 charges`);
      }
      logger.updateDrive(carId, drive.id, { isUnreadable });
      logger.updateCharge(carId, charge.id, { isUnreadable });
    },

    /** Generates a new history and serves it at the same address. */
    async setSize(changes) {
      const nextSize = { ...size, ...changes };
      assertCount('carCount', nextSize.carCount, CAR_NAMES.length);
      assertCount('driveCount', nextSize.driveCount, MAX_DRIVE_COUNT);
      size = nextSize;
      await logger.close();
      await launchLogger({
        ...logger.getSettings(),
        port: Number(new URL(logger.url).port),
      });
    },
  };

  await launchLogger({ port, ...settings });
  const enqueue = pLimit(1);
  return {
    url: logger.url,
    commandNames: Object.keys(commands),
    close: () => logger.close(),

    /** Resolves with the state after the command. */
    runCommand: (name, parameters) =>
      enqueue(async () => {
        await commands[name](parameters);
        return getState();
      }),
  };
}

module.exports = { startControlledLogger };
