import Papa from 'papaparse';
import createFormatter from '../../../src/i18n/createFormatter';
import createI18n from '../../../src/i18n/createI18n';
import exportCsv from '../../../src/services/export/exportCsv';
import { createCarLogbook } from '../../../src/services/logbook/carLogbook';
import { DAY_MS } from '../../../src/utils/time';
import { createTestDevice, failWrites } from '../../support/testDevice';
import {
  NOW,
  createSyncedHistory,
  openHistory,
  startTestLogger,
} from '../history/historyHarness';

const startAt = new Date(2027, 0, 18, 3, 0).getTime();

async function runExport(
  history,
  { distanceUnit = 'km', entries, ...options } = {},
) {
  const { locale } = createTestDevice();
  const i18n = createI18n(locale.languageTags);
  const result = await exportCsv(history, {
    kind: 'drives',
    filter: {},
    logbook: { ...createCarLogbook(), ...entries },
    t: i18n.t,
    formatter: createFormatter({ settings: { distanceUnit }, locale, i18n }),
    languageTag: 'en-GB',
    onProgress() {},
    ...options,
  });
  const records = Papa.parse(result.file.text, {
    header: true,
    skipEmptyLines: true,
  }).data;
  return { ...result, records };
}

test("a filtered drive is a mileage record in the owner's units", async () => {
  const { logger, history } = await createSyncedHistory();
  logger.addDrive(1, {
    startAt,
    durationMin: 20,
    endAddress: 'Client',
    startOdometerKm: 1609.344,
    distanceKm: 16.09344,
    energyKwh: 2.5,
  });
  const { records } = await runExport(history, {
    distanceUnit: 'mi',
    filter: { tag: 'business' },
    entries: { tags: { [startAt]: 'business' }, notes: { [startAt]: 'Audit' } },
  });
  expect(records).toEqual([
    {
      Start: '2027-01-18 03:00:00',
      End: '2027-01-18 03:20:00',
      From: 'Home',
      To: 'Client',
      'Odometer at start (mi)': '1000',
      'Odometer at end (mi)': '1010',
      'Distance (mi)': '10',
      'Duration (min)': '20',
      'Energy (kWh)': '2.5',
      'Efficiency (Wh/mi)': '250',
      Tag: 'Business',
      Note: 'Audit',
    },
  ]);
});

test('an estimate has its own column', async () => {
  const { logger, history } = await createSyncedHistory();
  logger.addCharge(1, {
    startAt,
    address: 'Barn',
    addedKwh: 9,
    usedKwh: 10,
    cost: null,
  });
  const { records } = await runExport(history, {
    kind: 'charges',
    filter: { place: 'Barn' },
    entries: {
      prices: [{ address: 'Barn', pricePerKwh: 0.25, offPeak: null }],
    },
  });
  expect(records).toMatchObject([
    { 'Recorded cost (£)': '', 'Estimated cost (£)': '2.5' },
  ]);
});

test('the file includes drives beyond the 5,000 cached ones', async () => {
  const { history } = await createSyncedHistory({ driveCount: 5600 });
  const { records, isComplete } = await runExport(history);
  expect([records.length, isComplete]).toEqual([5600, true]);
});

test('a full disk does not make the export partial', async () => {
  const { device, history } = await createSyncedHistory();
  failWrites(device.storage);
  const { records, isComplete } = await runExport(history);
  expect([records.length, isComplete]).toEqual([300, true]);
});

test('evicted drives are reported missing when the server is down', async () => {
  const { logger, history } = await createSyncedHistory({ driveCount: 5600 });
  await logger.close();
  const { missingRanges, file } = await runExport(history, {
    filter: { range: { to: NOW - DAY_MS } },
  });
  expect(missingRanges).toHaveLength(1);
  expect(file.name).toMatch(/-partial\.csv$/);
});

test('the time since the last sync is reported missing when offline', async () => {
  const { history } = await createSyncedHistory();
  expect(await runExport(history, { isOffline: true })).toMatchObject({
    isComplete: false,
    missingRanges: [{ from: NOW }],
  });
});

test('the time since an interrupted first sync is reported missing when offline', async () => {
  const logger = await startTestLogger();
  const history = await openHistory(logger);
  // Only the oldest window of drives has no startDate.
  logger.setInterceptor((request, response, next) =>
    request.path.endsWith('/drives') && !request.query.startDate
      ? response.sendStatus(502)
      : next(),
  );
  await history.syncRows();
  const filter = { range: { from: NOW - DAY_MS } };
  expect(await runExport(history, { isOffline: true, filter })).toMatchObject({
    isComplete: false,
    missingRanges: [{ from: NOW }],
  });
});

test('a cached past range is complete when offline', async () => {
  const { history } = await createSyncedHistory();
  const filter = { range: { to: NOW - DAY_MS } };
  expect(
    (await runExport(history, { isOffline: true, filter })).isComplete,
  ).toBe(true);
});

test('an unreadable drive makes the export incomplete', async () => {
  const { logger, history } = await createSyncedHistory();
  logger.addDrive(1, { startAt, isUnreadable: true });
  expect(await runExport(history)).toMatchObject({
    isComplete: false,
    unreadableCount: 1,
  });
});
