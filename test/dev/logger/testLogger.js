/* eslint-env jest */
const { startLogger } = require('../../../dev/logger/startLogger');

const openLoggers = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(openLoggers.splice(0).map(logger => logger.close()));
});

/** Starts a logger that closes after the test, with request shortcuts. */
async function startTestLogger(options) {
  const logger = await startLogger({ driveCount: 120, ...options });
  openLoggers.push(logger);
  const fetchPath = (path, init) => fetch(`${logger.url}/api/v1${path}`, init);
  const fetchBody = async path => (await fetchPath(path)).json();
  const fetchData = async path => (await fetchBody(path)).data;
  return { ...logger, fetchBody, fetchData, fetchPath };
}

function advanceClock(durationMs) {
  const time = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

module.exports = { advanceClock, startTestLogger };
