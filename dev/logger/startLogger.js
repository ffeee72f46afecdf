const { once } = require('events');
const http = require('http');
const {
  completeCharge,
  completeDrive,
  mergeDriveFields,
} = require('./car/rowDefaults');
const { createDatabase } = require('./database');
const { createLoggerApp, createLoginApp } = require('./http/createApps');
const { createFormat } = require('./replies/format');
const { DEFAULT_SETTINGS, mergeSettings } = require('./settings');

const LOOPBACK_HOST = '127.0.0.1';

async function startServer(app, port) {
  // No idle timeout: closing an idle socket can race with a client's reuse.
  const server = http.createServer({ keepAliveTimeout: 0 }, app);
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    async close() {
      if (server.listening) {
        server.close().closeAllConnections();
        await once(server, 'close');
      }
    },
  };
}

function createCarControls(database) {
  const { drives, charges, getTime } = database;

  function getCar(carId) {
    database.closeFinishedCharges();
    const car = database.findCar(carId);
    if (!car) {
      throw new Error(`No car has carId ${JSON.stringify(carId)}`);
    }
    return car;
  }

  return {
    getCars: () =>
      database.cars.map(({ id, name }) => ({
        id,
        name,
        state: getCar(id).state,
      })),
    setCarState: (carId, state, options) =>
      getCar(carId).live.setState(state, options),
    getStatus: carId => getCar(carId).live.getStatus(),
    setStatus: (carId, fields) => getCar(carId).live.setStatus(fields),
    getDrives: carId => drives.getRows(getCar(carId).id).slice(),
    getCharges: carId => charges.getRows(getCar(carId).id).slice(),
    getUpdates: carId => database.updates.getRows(getCar(carId).id).slice(),
    addDrive: (carId, fields = {}) =>
      drives.insertRow(carId, completeDrive(getCar(carId), fields, getTime())),
    addCharge: (carId, fields = {}) =>
      charges.insertRow(
        carId,
        completeCharge(getCar(carId), fields, getTime()),
      ),
    updateDrive: (carId, id, fields) =>
      drives.replaceRow(carId, id, row => mergeDriveFields(row, fields)),
    updateCharge: (carId, id, fields) =>
      charges.replaceRow(carId, id, row => ({ ...row, ...fields })),
    removeDrive: drives.removeRow,
    removeCharge: charges.removeRow,
  };
}

/**
 * Starts a stand-in TeslaMateApi server on loopback. Options other than the
 * named ones are settings (see settings.js), which `updateSettings` can change later.
 */
async function startLogger({
  port = 0,
  seed = 1,
  driveCount = 3000,
  carNames = ['Pebble'],
  now = Date.now(),
  density = 'normal',
  gapDays = 0,
  ...initialSettings
} = {}) {
  const database = createDatabase({
    seed,
    driveCount,
    carNames,
    now,
    density,
    gapDays,
  });
  const state = { settings: DEFAULT_SETTINGS, format: null, interceptor: null };
  const requests = [];
  const loginRequests = [];

  function updateSettings(changes) {
    const settings = mergeSettings(state.settings, changes);
    Object.assign(state, { settings, format: createFormat(settings) });
  }

  updateSettings(initialSettings);
  const loginServer = await startServer(createLoginApp(loginRequests), 0);
  const loginUrl = `${loginServer.url}/cdn-cgi/access/login`;
  const app = createLoggerApp({ database, state, requests, loginUrl });
  const server = await startServer(app, port).catch(async error => {
    await loginServer.close();
    throw error;
  });

  return {
    ...createCarControls(database),
    url: server.url,
    requests,
    loginRequests,
    updateSettings,
    getSettings: () => ({ ...state.settings }),
    setInterceptor(middleware) {
      state.interceptor = middleware;
    },
    async close() {
      await Promise.all([server.close(), loginServer.close()]);
    },
  };
}

module.exports = { startLogger };
