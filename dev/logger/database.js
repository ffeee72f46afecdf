const { createLiveCar } = require('./car/liveCar');
const { createTable } = require('./car/table');
const { generateHistory } = require('./history/generateHistory');
const { getOutsideTempC } = require('./history/physics');
const { createRandom } = require('./history/random');
const { DRIVES_PER_DAY } = require('./history/schedule');
const { assertOneOf } = require('./settings');

/** Holds every car and row. Its clock starts at `options.now` and runs on. */
function createDatabase(options) {
  const { seed, carNames, now, density } = options;
  assertOneOf('density', density, Object.keys(DRIVES_PER_DAY));
  const clockOffsetMs = now - Date.now();
  const getTime = () => Date.now() + clockOffsetMs;
  const drives = createTable('drive');
  const charges = createTable('charge');
  const updates = createTable('update');

  const cars = carNames.map((name, index) => {
    const id = index + 1;
    const history = generateHistory(options, createRandom(seed, id));
    drives.loadRows(id, history.drives);
    charges.loadRows(id, history.charges);
    updates.loadRows(id, history.updates);
    const car = {
      id,
      name,
      createdAt: history.createdAt,
      fullRangeKm: history.fullRangeKm,
      rangeKm: history.rangeKm,
      odometerKm: history.odometerKm,
      address: history.drives.at(-1)?.endAddress ?? 'Home',
      lastAddedKwh: history.charges.at(-1)?.addedKwh ?? 0,
      softwareVersion: history.updates.at(-1)?.version.split(' ')[0],
      outsideTempC: getOutsideTempC(now),
      state: 'online',
      stateSince: history.drives.at(-1)?.startAt ?? now,
    };
    car.live = createLiveCar(car, { drives, charges, getTime });
    return car;
  });

  return {
    seed,
    cars,
    drives,
    charges,
    updates,
    getTime,
    findCar: carId => cars.find(car => car.id === carId),
    closeFinishedCharges: () =>
      cars.forEach(car => car.live.closeFinishedCharge()),
  };
}

module.exports = { createDatabase };
