const axios = require('axios');
const {
  createControlsRouter,
} = require('../../../dev/controls/createControlsRouter');
const {
  startControlledLogger,
} = require('../../../dev/controls/startControlledLogger');
const { startPreview } = require('../../../dev/preview/startPreview');

const http = axios.create({
  headers: { Connection: 'close' },
  proxy: false,
  validateStatus: null,
});

let logger;
let preview;

const sendCommand = (command, parameters, origin = preview.url) =>
  http.post(`${preview.url}/controls/api/${command}`, parameters, {
    headers: { origin },
  });

const readLogger = async path =>
  (await http.get(`${logger.url}/api/v1/${path}`)).data;

beforeEach(async () => {
  logger = await startControlledLogger({ port: 0, driveCount: 50 });
  preview = await startPreview({
    port: 0,
    middlewares: [createControlsRouter(logger)],
  });
});

afterEach(async () => {
  preview.server.close();
  await logger.close();
});

test('setCarState changes the status that the logger serves', async () => {
  await sendCommand('setCarState', { carId: 1, state: 'driving' });
  expect((await readLogger('cars/1/status')).data.status.state).toBe('driving');
});

test('setSize serves the new cars at the same address', async () => {
  await sendCommand('setSize', { carCount: 2 });
  expect((await readLogger('cars')).data.cars).toHaveLength(2);
});

test('setSize keeps the settings', async () => {
  await sendCommand('setSettings', { lengthUnit: 'mi' });
  const { data } = await sendCommand('setSize', { driveCount: 0 });
  expect(data.settings.lengthUnit).toBe('mi');
});

test('setUnreadableRows makes the first page of drives fail', async () => {
  await sendCommand('setUnreadableRows', { carId: 1, hasUnreadableRows: true });
  expect(await readLogger('cars/1/drives')).toHaveProperty('error');
});

test('an invalid value is refused with its name', async () => {
  expect(await sendCommand('setSize', { carCount: 9 })).toMatchObject({
    status: 400,
    data: { error: expect.stringContaining('carCount 9') },
  });
});

test.each(['https://other.example', null])(
  'the origin %s is refused',
  async origin => {
    expect((await sendCommand('getState', {}, origin)).status).toBe(403);
  },
);
