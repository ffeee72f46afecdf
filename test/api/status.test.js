import matchApproximately from '../support/matchApproximately';
import { setUpReplayServer } from '../support/recordedClient';
import { readRecording, recordingIndex, truth } from '../support/recordings';

const { serveJson, serveRecording } = setUpReplayServer();

const STATUS_NAMES = recordingIndex
  .map(entry => entry.file.match(/^mi\/(status-.*)\.json$/)?.[1])
  .filter(Boolean);

async function readStatus(fileName) {
  const status = await serveRecording(fileName).getStatus(1);
  return { ...status, fetchedAt: null, lastSeenAt: null, serverUnits: null };
}

function readEditedStatus(fileName, editData) {
  const body = readRecording(fileName);
  editData(body.data);
  return serveJson(body).getStatus(1);
}

describe.each(STATUS_NAMES)('%s', name => {
  test('has the published values', async () => {
    const published = truth.statuses[name].lastPublished;
    expect(await readStatus(`km/${name}.json`)).toMatchObject({
      state: published.state,
      batteryLevel: published.battery_level,
      ratedRangeKm: published.rated_battery_range_km,
      odometerKm: published.odometer,
      lat: published.latitude,
      lon: published.longitude,
      insideTempC: published.inside_temp,
      outsideTempC: published.outside_temp,
      locked: published.locked ?? null,
      sentry: published.sentry_mode ?? null,
    });
  });

  test('is the same from a miles server, apart from the cut speed', async () => {
    const expectedStatus = await readStatus(`km/${name}.json`);
    expectedStatus.speedKmh &&=
      Math.trunc(expectedStatus.speedKmh / 1.609344) * 1.609344;
    expect(await readStatus(`mi/${name}.json`)).toEqual(
      matchApproximately(expectedStatus, 3),
    );
  });
});

test('mixed units are each converted once', async () => {
  const { ratedRangeKm, outsideTempC, tyres } = await readStatus(
    'km/status-charging-dc.json',
  );
  expect(await readStatus('scenarios/status-mixed-units.json')).toMatchObject(
    matchApproximately({ ratedRangeKm, outsideTempC, tyres }),
  );
});

test('an all-zero status is unknown, not empty, unlocked and at sea', async () => {
  expect(await readStatus('km/status-unavailable-car-2.json')).toMatchObject({
    state: 'offline',
    stateSince: null,
    batteryLevel: null,
    ratedRangeKm: null,
    lat: null,
    geofence: null,
    locked: null,
    chargingState: null,
    outsideTempC: null,
    odometerKm: null,
    openings: null,
  });
});

test('a car never seen awake has no tyre pressures', async () => {
  const { tyres } = await readStatus('km/status-asleep-never-seen-awake.json');
  expect(tyres.map(tyre => tyre.pressureBar)).toEqual([null, null, null, null]);
});

test.each(['status-online-after-drive', 'status-offline-mid-drive'])(
  '%s drops the leftover speed and route',
  async name => {
    expect(await readStatus(`km/${name}.json`)).toMatchObject({
      speedKmh: null,
      activeRoute: null,
    });
  },
);

test('an unrecognised state is offline', async () => {
  const status = await readEditedStatus('km/status-online.json', data => {
    data.status.state = 'hovering';
  });
  expect(status.state).toBe('offline');
});

test('a miles server before 1.18.0 sends its speed in km/h', async () => {
  const status = await readEditedStatus('mi/status-driving.json', data => {
    delete data.units.unit_of_pressure;
    data.status.driving_details.speed = 100;
  });
  expect(status.speedKmh).toBe(100);
});

test('an empty car name and model are absent', async () => {
  const { cars } = await serveRecording('km/cars.json').getCars();
  expect(cars).toMatchObject([
    { id: 1, name: 'Pebble', model: 'Y', efficiencyKwhPerKm: 0.16 },
    { id: 2, name: null, model: null, efficiencyKwhPerKm: null },
  ]);
});

test('battery health is the same from both unit sets', async () => {
  const expectedHealth = await serveRecording(
    'km/battery-health.json',
  ).getBatteryHealth(1);
  expect(
    await serveRecording('mi/battery-health.json').getBatteryHealth(1),
  ).toEqual(matchApproximately(expectedHealth));
});

test('an empty geofence is absent', async () => {
  const status = await readEditedStatus('km/status-online.json', data => {
    data.status.car_geodata.geofence = '';
  });
  expect(status.geofence).toBeNull();
});
