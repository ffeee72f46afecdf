const { readRecording, recordingIndex } = require('../../support/recordings');
const { startTestLogger } = require('./testLogger');

/** Maps each field's path to its type, or to null if it is null throughout. */
function collectTypes(value, path = '', types = {}) {
  if (Array.isArray(value)) {
    value.forEach(item => collectTypes(item, `${path}[]`, types));
  } else if (value === null) {
    types[path] ??= null;
  } else if (typeof value === 'object') {
    Object.entries(value).forEach(([key, item]) =>
      collectTypes(item, `${path}.${key}`, types),
    );
  } else {
    types[path] = typeof value;
  }
  return types;
}

const readRecordedTypes = file => collectTypes(readRecording(`${file}.json`));

const OLDER_SHAPES = ['1.21.1', '1.18.3'].flatMap(version =>
  Object.entries({
    drives: 'drives',
    drive: 'drives/119',
    charges: 'charges',
    charge: 'charges/1',
    status: 'status',
  }).map(([name, path]) => [
    `older/v${version}-${name}`,
    `/cars/1/${path}`,
    version,
  ]),
);

const CURRENT_SHAPES = Object.entries({
  cars: '/cars',
  'car-1': '/cars/1',
  'drives-page-1': '/cars/1/drives',
  'drive-12km-1.8kwh': '/cars/1/drives/119',
  'charges-page-1': '/cars/1/charges',
  'charge-dc': '/cars/1/charges/1',
  'battery-health': '/cars/1/battery-health',
  updates: '/cars/1/updates',
  globalsettings: '/globalsettings',
}).map(([name, path]) => [`km/${name}`, path, '1.25.0']);

test.each([...CURRENT_SHAPES, ...OLDER_SHAPES])(
  'has the fields and types of %s',
  async (file, path, version) => {
    const logger = await startTestLogger({ version });
    expect(collectTypes(await logger.fetchBody(path))).toEqual(
      readRecordedTypes(file),
    );
  },
);

test.each([
  ['status-online', 'online', 'status', 'AC'],
  ['status-asleep', 'asleep', 'status', 'AC'],
  ['status-driving-with-route', 'driving', 'status', 'AC'],
  ['status-charging-dc', 'charging', 'status', 'DC'],
  ['status-charge-complete', 'complete', 'status', 'AC'],
  ['charge-current-running-ac', 'charging', 'charges/current', 'AC'],
  ['charge-current-running-dc', 'charging', 'charges/current', 'DC'],
])(
  'has the live fields and types of %s',
  async (name, state, path, chargeType) => {
    const logger = await startTestLogger();
    logger.setCarState(1, state, { chargeType });
    expect(collectTypes(await logger.fetchBody(`/cars/1/${path}`))).toEqual(
      readRecordedTypes(`km/${name}`),
    );
  },
);

const EXACT_REPLIES = [
  [/^errors\/(bad-date|car-id|no-stat|not-found|show-|unknown-|drive-)/, {}],
  [/^http\/(healthz|options|patch|ping|post|put|readyz\.|root|v1-root\.)/, {}],
  [/^filters\/drives-show-/, {}],
  [/^km\/(charge-current-none|drives-page-4)/, {}],
  [/^km\/car-2-/, { carNames: ['Pebble', ''], driveCount: 0 }],
  [/^errors\/database-down/, { fault: 'databaseDown' }],
  [/^errors\/.*broker-down/, { fault: 'brokerDown' }],
  [/^nulls\/globalsettings/, { teslaMateUrl: null }],
  [/^scenarios\/cars-none/, { carNames: [] }],
  [/^older\/v1.18.3-(battery|charge-current|ping)/, { version: '1.18.3' }],
  [/^older\/v1.21.1-(battery|charge-current|ping)/, { version: '1.21.1' }],
];

function replayRequest(logger, recording) {
  const [method, path] = recording.request.split(' ');
  return fetch(logger.url + path, { method, redirect: 'manual' });
}

describe.each(EXACT_REPLIES)('recordings matching %s', (pattern, options) => {
  test.each(recordingIndex.filter(({ file }) => pattern.test(file)))(
    'answers exactly as $file',
    async recording => {
      const response = await replayRequest(
        await startTestLogger(options),
        recording,
      );
      expect(response.status).toBe(recording.status);
      expect(response.headers.get('API-Version')).toBe(
        recording.headers['Api-Version'] ?? null,
      );
      expect(await response.json()).toEqual(readRecording(recording.file));
    },
  );
});

test.each(recordingIndex.filter(({ status }) => status === 301))(
  'redirects as $file',
  async recording => {
    const response = await replayRequest(await startTestLogger(), recording);
    expect(response.status).toBe(301);
    expect(response.headers.get('Location')).toBe(recording.headers.Location);
  },
);

test.each([
  ['km', 'Europe/Berlin'],
  ['mi', 'America/Los_Angeles'],
])(
  'writes an unset time as the %s recordings do in %s',
  async (directory, timeZone) => {
    const getUnsetTime = ({ data }) =>
      data.status.charging_details.scheduled_charging_start_time;
    const logger = await startTestLogger({ timeZone });
    expect(getUnsetTime(await logger.fetchBody('/cars/1/status'))).toBe(
      getUnsetTime(readRecording(`${directory}/status-online.json`)),
    );
  },
);
