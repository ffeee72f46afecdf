import matchApproximately from '../support/matchApproximately';
import { RECORDED_CAR, setUpReplayServer } from '../support/recordedClient';
import { recordingIndex, truth } from '../support/recordings';

const { serveRecording } = setUpReplayServer();

const truncateToSeconds = text => Math.floor(Date.parse(text) / 1000) * 1000;
const readList = (kind, fileName) =>
  serveRecording(fileName).getRows(kind, RECORDED_CAR, {});
const readDetail = (kind, fileName) =>
  serveRecording(fileName).getDetail(kind, RECORDED_CAR, 1);
const listRecordings = pattern =>
  recordingIndex.map(entry => entry.file).filter(file => pattern.test(file));

async function readAllPages(kind, units) {
  const rows = [];
  for (const page of ['1', '2', '3-last', '4-past-end']) {
    rows.push(...(await readList(kind, `${units}/${kind}-page-${page}.json`)));
  }
  return rows.sort((first, second) => first.id - second.id);
}

describe.each(['km', 'mi'])('lists from a %s server', units => {
  const finishedDrives = truth.drives.filter(drive => drive.end_date);
  const finishedCharges = truth.charges.filter(charge => charge.end_date);

  test('drives equal the stored values in SI units', async () => {
    const expectedDrives = finishedDrives.map(drive => ({
      id: drive.id,
      startAt: truncateToSeconds(drive.start_date),
      endAt: truncateToSeconds(drive.end_date),
      startAddress: drive.start_address || null,
      endAddress: drive.end_address || null,
      distanceKm: drive.distance_km,
      durationMin: drive.duration_min,
      startBattery: drive.start_battery_level,
      endBattery: drive.end_battery_level,
      startOdometerKm: drive.start_km,
      endOdometerKm: drive.end_km,
      outsideTempC: drive.outside_temp_c,
      energyKwh: drive.net_energy_kwh,
      efficiencyWhKm: drive.distance_km < 0.5 ? null : drive.wh_per_km,
    }));
    expect(await readAllPages('drives', units)).toMatchObject(
      matchApproximately(expectedDrives),
    );
  });

  test('top speeds are at most one cut mph below the stored ones', async () => {
    const drives = await readAllPages('drives', units);
    const errors = drives.map(
      (drive, index) => finishedDrives[index].speed_max_kmh - drive.speedMaxKmh,
    );
    expect(errors.filter(error => error < 0 || error > 1.61)).toEqual([]);
  });

  test('charges equal the stored values in SI units', async () => {
    const expectedCharges = finishedCharges.map(charge => ({
      id: charge.id,
      startAt: truncateToSeconds(charge.start_date),
      address: charge.address,
      addedKwh: charge.energy_added_kwh,
      usedKwh: Math.max(charge.energy_used_kwh, charge.energy_added_kwh),
      cost: charge.cost || null,
      endRangeKm: charge.end_rated_range_km,
      odometerKm: charge.odometer_km,
      outsideTempC: charge.outside_temp_c,
      type: charge.kind ?? 'AC',
    }));
    expect(await readAllPages('charges', units)).toMatchObject(
      matchApproximately(expectedCharges),
    );
  });
});

test.each(listRecordings(/^(km|mi)\/drive-/))(
  '%s has the stored points',
  async fileName => {
    const { row, points } = await readDetail('drives', fileName);
    const expectedPoints = (truth.drivePoints[row.id]?.rows ?? []).map(
      ([, date, lat, lon, , powerKw, , elevationM, batteryLevel]) => ({
        t: truncateToSeconds(date),
        lat,
        lon,
        powerKw,
        elevationM,
        batteryLevel,
      }),
    );
    expect(points).toMatchObject(expectedPoints);
  },
);

test.each(listRecordings(/^(km|mi)\/charge-(?!current)/))(
  '%s has the stored samples and type',
  async fileName => {
    const { row, points } = await readDetail('charges', fileName);
    const expectedPoints = truth.chargeSamples[row.id].rows.map(
      ([, date, batteryLevel, , powerKw]) => ({
        t: truncateToSeconds(date),
        batteryLevel,
        powerKw,
      }),
    );
    expect(points).toEqual(expectedPoints);
    expect(row.type).toBe(fileName.includes('-dc') ? 'DC' : 'AC');
  },
);

test.each(['v1.18.3', 'v1.21.1'])(
  'server %s gives the same drives as the newest',
  async version => {
    const expectedDrives = (
      await readList('drives', 'km/drives-page-1.json')
    ).slice(0, 5);
    expect(await readList('drives', `older/${version}-drives.json`)).toEqual(
      matchApproximately(expectedDrives),
    );
  },
);

test('drive energy is unknown until the logger has learned an efficiency', async () => {
  const client = serveRecording('scenarios/drives-efficiency-unknown.json');
  const drives = await client.getRows(
    'drives',
    { id: 1, efficiencyKwhPerKm: null },
    {},
  );
  expect(drives.map(drive => drive.energyKwh)).toEqual([
    null,
    null,
    null,
    null,
    null,
  ]);
});

describe('the current charge', () => {
  const readCurrentCharge = fileName =>
    serveRecording(fileName).getCurrentCharge(1);

  beforeAll(() =>
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T19:30:00Z')),
  );
  afterAll(() => jest.restoreAllMocks());

  test('lists its samples oldest first', async () => {
    const { detail } = await readCurrentCharge(
      'km/charge-current-running-ac.json',
    );
    const { rows } = truth.currentCharges['charge-current-running-ac'].samples;
    expect(detail.points.map(point => point.t)).toEqual(
      rows.map(([, date]) => truncateToSeconds(date)),
    );
  });

  test('is DC by its flag, although the server reports one phase', async () => {
    const { detail } = await readCurrentCharge(
      'mi/charge-current-running-dc.json',
    );
    expect(detail.row).toMatchObject({ type: 'DC', endAt: null });
  });

  test('takes its duration from its start when the database is not on UTC', async () => {
    const { detail } = await readCurrentCharge(
      'scenarios/charge-current-database-not-utc.json',
    );
    expect(detail.row.durationMin).toBe(
      Math.round((Date.now() - detail.row.startAt) / 60000),
    );
  });

  test.each([
    'km/charge-current-just-ended.json',
    'km/charge-current-none-running.json',
    'km/car-2-charges-current.json',
    'scenarios/charge-current-open-but-silent.json',
    'scenarios/charge-current-open-without-samples.json',
  ])('is absent in %s', async fileName => {
    expect(await readCurrentCharge(fileName)).toEqual({
      isSupported: true,
      detail: null,
    });
  });

  test('is unsupported before server 1.24.0', async () => {
    expect(
      await readCurrentCharge('older/v1.21.1-charge-current.json'),
    ).toEqual({ isSupported: false, detail: null });
  });
});
