import {
  MAX_BACKUP_LENGTH,
  buildBackupFile,
  listBackupCars,
  parseBackup,
  suggestRestoreTarget,
} from '../../../src/services/logbook/backup';
import {
  createCarLogbook,
  mergeLogbooks,
} from '../../../src/services/logbook/carLogbook';
import { buildServer } from '../../support/testDevice';

const server = buildServer('https://logger.example/private-path');
const knownCar = { server, car: { id: 1, name: 'Pebble' } };
const logbook = {
  tags: { 1000: 'business' },
  notes: { 1000: 'Client "A"\n東京' },
  tripNames: { 2000: 'Coast' },
  rules: [{ startAddress: 'Home', endAddress: 'Work', tag: 'commute' }],
  customTrips: [{ from: 1000, to: 5000, name: 'Summer' }],
  prices: [
    { address: 'Work', pricePerKwh: 0, offPeak: null },
    {
      address: 'Home',
      pricePerKwh: 0.3,
      offPeak: { pricePerKwh: 0.1, startMinute: 1380, endMinute: 0 },
    },
  ],
};

function buildBackupText() {
  const logbooks = { [server.id]: { 1: logbook } };
  return buildBackupFile(
    listBackupCars({ servers: [server], logbooks, knownCars: [knownCar] }),
  ).text;
}

describe('a backup', () => {
  test('is read back unchanged', () => {
    expect(parseBackup(`\uFEFF ${buildBackupText()}\n`)).toEqual([
      { serverName: 'Garage', carId: 1, carName: 'Pebble', logbook },
    ]);
  });

  test("omits the server's address", () => {
    expect(buildBackupText()).not.toMatch(/logger\.example|private-path/);
  });

  test.each([
    ['backupUnrecognized', () => 'hello'],
    ['backupUnrecognized', () => 'null'],
    ['backupTruncated', () => buildBackupText().slice(0, -20)],
    [
      'backupTooNew',
      () => buildBackupText().replace('"version":1', '"version":2'),
    ],
    ['backupTooLarge', () => ' '.repeat(MAX_BACKUP_LENGTH + 1)],
  ])('is rejected as %s', (kind, buildText) => {
    expect(() => parseBackup(buildText())).toThrow(kind);
  });

  test.each([
    { tags: { 1000: 'holiday' } },
    { tags: { constructor: 'business' } },
    { tags: null },
    { tags: undefined },
    { notes: { 1000: 7 } },
    { notes: ['text'] },
    { rules: [null] },
    { customTrips: [{ from: 5000, to: 1000, name: 'Reversed' }] },
    { prices: [{ address: 'Home', pricePerKwh: '0.3', offPeak: null }] },
    { prices: [{ address: 'Home', pricePerKwh: 0.3, offPeak: {} }] },
  ])('with %j is rejected as invalid', changes => {
    const backup = JSON.parse(buildBackupText());
    Object.assign(backup.cars[0].logbook, changes);
    expect(() => parseBackup(JSON.stringify(backup))).toThrow('backupInvalid');
  });
});

describe('a merge', () => {
  const mergeInto = fields =>
    mergeLogbooks({ ...createCarLogbook(), ...fields }, logbook);

  test('restores everything into an empty logbook', () => {
    expect(mergeInto({})).toEqual(logbook);
  });

  test('keeps entries that the backup lacks', () => {
    expect(mergeInto({ tags: { 3000: 'private' } }).tags).toEqual({
      1000: 'business',
      3000: 'private',
    });
  });

  test('keeps the current tag in a conflict', () => {
    expect(mergeInto({ tags: { 1000: 'private' } }).tags).toEqual({
      1000: 'private',
    });
  });

  test('joins two notes on one drive', () => {
    expect(mergeInto({ notes: { 1000: 'Toll' } }).notes[1000]).toBe(
      'Toll\nClient "A"\n東京',
    );
  });

  test('is idempotent', () => {
    const merged = mergeInto({ notes: { 1000: 'Toll' } });
    expect(mergeLogbooks(merged, logbook)).toEqual(merged);
  });
});

describe('the suggested restore target', () => {
  const backupCar = { serverName: 'Garage', carId: 1, carName: 'Pebble' };
  const buildKnownCar = (serverName, id, name) => ({
    server: { name: serverName },
    car: { id, name },
  });
  const unrelatedCar = buildKnownCar('Cabin', 1, 'Comet');

  test.each([
    ['the same car name', buildKnownCar('New', 2, 'Pebble')],
    ['the same server name and car id', buildKnownCar('Garage', 1, 'Renamed')],
  ])('has %s', (_, expectedTarget) => {
    expect(
      suggestRestoreTarget(backupCar, [unrelatedCar, expectedTarget], 1),
    ).toBe(expectedTarget);
  });

  test('is the only car when the backup also has one', () => {
    expect(suggestRestoreTarget(backupCar, [unrelatedCar], 1)).toBe(
      unrelatedCar,
    );
  });

  test('is null when the match is ambiguous', () => {
    expect(suggestRestoreTarget(backupCar, [unrelatedCar], 2)).toBeNull();
  });
});
