import AppError from '../../src/utils/AppError';
import { mutateJson } from '../support/mutateJson';
import { RECORDED_CAR, setUpReplayServer } from '../support/recordedClient';
import {
  readRecording,
  readRecordingText,
  recordingIndex,
} from '../support/recordings';

const { serveJson, serveRecording } = setUpReplayServer();

const CALLS_BY_PATH = [
  [/\/status$/, client => client.getStatus(1)],
  [/\/charges\/current$/, client => client.getCurrentCharge(1)],
  [/\/drives\/\d+$/, client => client.getDetail('drives', RECORDED_CAR, 1)],
  [/\/charges\/\d+$/, client => client.getDetail('charges', RECORDED_CAR, 1)],
  [/\/drives/, client => client.getRows('drives', RECORDED_CAR, {})],
  [/\/charges/, client => client.getRows('charges', RECORDED_CAR, {})],
  [/\/battery-health$/, client => client.getBatteryHealth(1)],
  [/\/updates/, client => client.getUpdates(1, {})],
  [/\/globalsettings$/, client => client.getTeslaMateUrl()],
  [/./, client => client.getCars()],
];

const TEXT_FIELDS =
  /address|name|model|state$|geofence|version|type|unit$|position|destination|openings|^result$/i;

/** Lists the paths in `value` that hold undefined, NaN or text in a numeric field. */
function findInvalidPaths(value, path = 'result') {
  if (value && typeof value === 'object') {
    return Object.entries(value).flatMap(([key, item]) =>
      findInvalidPaths(item, `${path}.${key}`),
    );
  }
  const isValid =
    value === null ||
    typeof value === 'boolean' ||
    Number.isFinite(value) ||
    (typeof value === 'string' && TEXT_FIELDS.test(path));
  return isValid ? [] : [path];
}

/** An AppError is a valid outcome; any other exception fails the test. */
async function findProblems(client, request) {
  const [, callClient] = CALLS_BY_PATH.find(([pattern]) =>
    pattern.test(request),
  );
  try {
    return findInvalidPaths(await callClient(client));
  } catch (error) {
    return error instanceof AppError ? [] : [error.stack];
  }
}

test.each(recordingIndex)(
  '$file gives a valid model or an AppError',
  async ({ file, request }) => {
    expect(await findProblems(serveRecording(file), request)).toEqual([]);
  },
);

test.each(
  recordingIndex
    .filter(({ file }) => readRecordingText(file).startsWith('{"data"'))
    .map((entry, seed) => ({ ...entry, seed })),
)(
  '$file with a missing, null or mistyped field gives a valid model or an AppError',
  async ({ file, request, seed }) => {
    for (const { path, body } of mutateJson(readRecording(file), {
      count: 15,
      seed,
    })) {
      expect({
        path,
        problems: await findProblems(serveJson(body), request),
      }).toEqual({ path, problems: [] });
    }
  },
);
