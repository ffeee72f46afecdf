import fc from 'fast-check';
import { startLogger } from '../../dev/logger/startLogger';
import { buildFullRangeHistory } from '../../src/analytics/batteryHealth';
import { buildChargingBreakdown } from '../../src/analytics/chargingBreakdown';
import {
  buildEfficiencyBands,
  estimateUsableCapacity,
} from '../../src/analytics/efficiencyBands';
import { fillEmptyMonths } from '../../src/analytics/monthlyTotals';
import {
  findParkedStops,
  summarizeParkedDrain,
} from '../../src/analytics/parkedDrain';
import { findDriveRecords } from '../../src/analytics/records';
import { sumCharges, sumDrives, sumTotals } from '../../src/analytics/totals';
import createLoggerClient from '../../src/api/loggerClient';
import { summarizeIndex } from '../../src/services/history/historyIndex';
import {
  buildSection,
  summarizeEntry,
} from '../../src/services/history/monthEntry';
import { buildCharge, buildDrive } from './insightRows';

const NOW = Date.UTC(2026, 5, 15);
const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 25 };

async function fetchHistory(loggerOptions) {
  const logger = await startLogger({
    driveCount: 400,
    now: NOW,
    ...loggerOptions,
  });
  try {
    const client = createLoggerClient({
      baseUrl: logger.url,
      loadAuthHeaders: async () => ({}),
    });
    const [car] = (await client.getCars()).cars;
    const page = { page: 1, pageSize: 1000 };
    const drives = await client.getRows('drives', car, page);
    return {
      car,
      // The server truncates top speeds to whole mph, and no insight reads them.
      drives: drives.map(drive => ({ ...drive, speedMaxKmh: null })),
      charges: await client.getRows('charges', car, page),
    };
  } finally {
    await logger.close();
  }
}

function buildInsights({ car, drives, charges }) {
  const buildBands = factor =>
    buildEfficiencyBands(drives, {
      factor,
      units: { tempUnit: 'C', distanceUnit: 'km' },
      capacityKwh: estimateUsableCapacity(charges, car.efficiencyKwhPerKm),
    });
  const rows = { drives, charges, gaps: [], missingRanges: [] };
  return {
    fullRange: buildFullRangeHistory(rows),
    temperatureBands: buildBands('temperature'),
    speedBands: buildBands('speed'),
    drain: summarizeParkedDrain(findParkedStops(rows), car.efficiencyKwhPerKm),
    charging: buildChargingBreakdown(charges),
    records: findDriveRecords(drives),
  };
}

/** Replaces each number in `expected` with a matcher that tolerates rounding errors. */
const allowRoundingErrors = expected =>
  JSON.parse(JSON.stringify(expected), (_, value) =>
    typeof value === 'number' ? expect.closeTo(value, 6) : value,
  );

test.each([1, 2, 3])('server units change no insight (seed %i)', async seed => {
  const expected = buildInsights(await fetchHistory({ seed }));
  const imperialHistory = await fetchHistory({
    seed,
    lengthUnit: 'mi',
    temperatureUnit: 'F',
  });
  expect(Object.values(expected)).not.toContain(null);
  expect(buildInsights(imperialHistory)).toEqual(allowRoundingErrors(expected));
});

test('row order changes no insight', async () => {
  const history = await fetchHistory({ seed: 4 });
  const expected = allowRoundingErrors(buildInsights(history));
  const shuffleRows = rows =>
    fc.shuffledSubarray(rows, { minLength: rows.length });
  fc.assert(
    fc.property(
      shuffleRows(history.drives),
      shuffleRows(history.charges),
      (drives, charges) => {
        expect(buildInsights({ ...history, drives, charges })).toEqual(
          expected,
        );
      },
    ),
    { ...PROPERTY_OPTIONS, endOnFailure: true },
  );
});

test('the monthly bars add up to the lifetime totals', () => {
  const startHour = fc.integer({ min: -20000, max: 20000 });
  const amount = fc.integer({ min: 0, max: 50000 }).map(value => value / 100);
  const driveArbitrary = fc
    .record({ startHour, distanceKm: amount, energyKwh: fc.option(amount) })
    .map(buildDrive);
  const chargeArbitrary = fc
    .record({ startHour, addedKwh: amount, cost: fc.option(amount) })
    .map(buildCharge);
  fc.assert(
    fc.property(
      fc.array(driveArbitrary),
      fc.array(chargeArbitrary),
      (drives, charges) => {
        const entry = summarizeEntry({
          drives: buildSection('drives', drives),
          charges: buildSection('charges', charges),
        });
        const { months } = summarizeIndex({ months: { 0: entry } });
        expect(sumTotals(fillEmptyMonths(months, NOW))).toEqual(
          allowRoundingErrors({ ...sumDrives(drives), ...sumCharges(charges) }),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
