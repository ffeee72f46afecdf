const { startTestLogger } = require('./testLogger');

async function fetchDriveIds(logger, query) {
  const { drives } = await logger.fetchData(`/cars/1/drives?${query}`);
  return drives?.map(drive => drive.drive_id) ?? null;
}

async function startWithOneDrive(settings, fields) {
  const logger = await startTestLogger({ driveCount: 0, ...settings });
  logger.addDrive(1, {
    startAt: Date.parse('2026-10-25T00:55:00.250Z'),
    durationMin: 15,
    distanceKm: 12,
    energyKwh: 1.8,
    speedMaxKmh: 85,
    outsideTempC: 20,
    ...fields,
  });
  return logger;
}

async function fetchOnlyDrive(settings, fields) {
  const logger = await startWithOneDrive(settings, fields);
  return (await logger.fetchData('/cars/1/drives')).drives[0];
}

test('a new drive shifts the pages', async () => {
  const logger = await startTestLogger();
  expect(await fetchDriveIds(logger, 'show=2')).toEqual([120, 119]);
  logger.addDrive(1);
  expect(await fetchDriveIds(logger, 'show=2&page=2')).toEqual([119, 118]);
});

test('a page has 100 rows by default', async () => {
  expect(await fetchDriveIds(await startTestLogger(), '')).toHaveLength(100);
});

test.each([
  ['1.25.0', 'startDate=2026-10-25T00:55:00Z', [1]],
  ['1.25.0', 'startDate=2026-10-25T00:55:01Z', null],
  ['1.25.0', 'endDate=2026-10-25T01:10:00.999Z', null],
  ['1.25.0', 'endDate=2026-10-25T01:10:01Z', [1]],
  ['1.25.0', 'startDate=2026-10-25T01:30:00', [1]],
  ['1.25.0', 'location=g%25M', [1]],
  ['1.25.0', 'location=Work', null],
  ['1.25.0', 'minDistance=13', null],
  ['1.25.0', 'maxDistance=13', [1]],
  ['1.21.1', 'location=Work&minDistance=13', [1]],
  ['1.21.1', 'endDate=2020-01-01T00:00:00Z', null],
  ['1.18.3', 'endDate=2020-01-01T00:00:00Z', [1]],
])('version %s answers %s with %j', async (version, query, expected) => {
  expect(
    await fetchDriveIds(await startWithOneDrive({ version }), query),
  ).toEqual(expected);
});

test('times carry the offset on each side of a DST change', async () => {
  expect(await fetchOnlyDrive()).toMatchObject({
    start_date: '2026-10-25T02:55:00+02:00',
    end_date: '2026-10-25T02:10:00+01:00',
  });
});

test('imperial units cut speeds and scale consumption the wrong way', async () => {
  expect(
    await fetchOnlyDrive({ lengthUnit: 'mi', temperatureUnit: 'F' }),
  ).toMatchObject({
    odometer_details: { odometer_distance: expect.closeTo(7.456) },
    speed_max: 52,
    consumption_net: expect.closeTo(93.206),
    outside_temp_avg: 68,
  });
});

test('a downhill drive has null energy and negative consumption', async () => {
  expect(await fetchOnlyDrive({}, { energyKwh: -1.2 })).toMatchObject({
    energy_consumed_net: null,
    consumption_net: -100,
    range_rated: { range_diff: 0 },
  });
});

test('a drive without temperatures fails its page on an older server', async () => {
  const logger = await startWithOneDrive(
    { version: '1.21.1' },
    { outsideTempC: null },
  );
  expect(await logger.fetchBody('/cars/1/drives')).toEqual({
    error: 'Unable to load drives.',
  });
});

test.each([
  ['drive', 'addDrive'],
  ['charge', 'addCharge'],
])(
  'an unreadable %s fails only its page and its detail',
  async (name, method) => {
    const logger = await startTestLogger();
    const { id } = logger[method](1, { isUnreadable: true });
    const path = `/cars/1/${name}s`;
    expect(await logger.fetchBody(path)).toEqual({
      error: `Unable to load ${name}s.`,
    });
    expect(await logger.fetchBody(`${path}/${id}`)).toEqual({
      error: `Unable to load ${name}.`,
    });
    expect(
      (await logger.fetchData(`${path}?show=1&page=2`))[`${name}s`],
    ).toHaveLength(1);
  },
);

test('an update reaches a row that was already served', async () => {
  const logger = await startWithOneDrive();
  await logger.fetchData('/cars/1/drives');
  logger.updateDrive(1, 1, { energyKwh: 3.2 });
  expect((await logger.fetchData('/cars/1/drives')).drives).toMatchObject([
    { energy_consumed_net: 3.2, range_rated: { range_diff: 20 } },
  ]);
});

test('a change of units reaches a row that was already served', async () => {
  const logger = await startWithOneDrive();
  await logger.fetchData('/cars/1/drives');
  logger.updateSettings({ lengthUnit: 'mi' });
  expect((await logger.fetchData('/cars/1/drives')).drives[0].speed_max).toBe(
    52,
  );
});

test('an imported drive has a new id and sorts by its start', async () => {
  const logger = await startTestLogger({ driveCount: 2 });
  logger.addDrive(1, { startAt: Date.UTC(2015, 0, 1) });
  expect(await fetchDriveIds(logger, '')).toEqual([2, 1, 3]);
});

test('a removed drive leaves the list', async () => {
  const logger = await startTestLogger({ driveCount: 3 });
  logger.removeDrive(1, 2);
  expect(await fetchDriveIds(logger, '')).toEqual([3, 1]);
});

test('updating a missing row throws', async () => {
  const logger = await startTestLogger();
  expect(() => logger.updateCharge(1, 999, {})).toThrow(
    'no charge with id 999',
  );
});

test('ids are unique across cars', async () => {
  const logger = await startTestLogger({ carNames: ['Pebble', 'Comet'] });
  expect(
    new Set([1, 2].flatMap(logger.getDrives).map(drive => drive.id)).size,
  ).toBe(240);
});
