import createStatusReader from '../../src/services/statusReader';
import { DAY_MS, HOUR_MS } from '../../src/utils/time';
import { replayRecording } from '../support/httpServer';
import { setUpReplayServer } from '../support/recordedClient';
import { readRecording } from '../support/recordings';

const STATUS_FILE = 'km/status-charging-ac.json';
const CHARGING_SINCE = Date.parse(
  readRecording(STATUS_FILE).data.status.state_since,
);

const { serveHandler } = setUpReplayServer();

afterEach(() => jest.restoreAllMocks());

function readChargingStatus(elapsedMs, currentChargeFile) {
  jest.spyOn(Date, 'now').mockReturnValue(CHARGING_SINCE + elapsedMs);
  const client = serveHandler((request, response) =>
    replayRecording(
      request.url.endsWith('/status') ? STATUS_FILE : currentChargeFile,
    )(request, response),
  );
  return createStatusReader(client)(1);
}

test('a long charge with fresh samples is live', async () => {
  expect(
    await readChargingStatus(3 * HOUR_MS, 'km/charge-current-running-ac.json'),
  ).toMatchObject({ state: 'charging', lastSeenAt: Date.now() });
});

test('a charging state without fresh samples is dated to when it began', async () => {
  expect(
    await readChargingStatus(
      3 * HOUR_MS,
      'scenarios/charge-current-open-but-silent.json',
    ),
  ).toMatchObject({
    state: 'offline',
    chargingState: null,
    lastSeenAt: CHARGING_SINCE,
  });
});

test('a week-old charging state is stale on a server that cannot confirm it', async () => {
  expect(
    (await readChargingStatus(7 * DAY_MS, 'older/v1.21.1-charge-current.json'))
      .lastSeenAt,
  ).toBe(CHARGING_SINCE);
});

test('a failed check leaves the charge live', async () => {
  expect(
    (
      await readChargingStatus(
        3 * HOUR_MS,
        'nulls/charge-current-with-one-null-sample.json',
      )
    ).state,
  ).toBe('charging');
});
