import {
  buildFullRangeHistory,
  calculateHealthPercent,
  estimateCurrentFullRange,
} from '../../src/analytics/batteryHealth';
import { buildCharge, buildDrive } from './insightRows';

/** Builds daily charges to 80%, 1,000 km apart. */
function buildCharges(endRangesKm, fields) {
  return endRangesKm.map((endRangeKm, index) =>
    buildCharge({
      startHour: 24 * index,
      odometerKm: 1000 * (index + 1),
      endRangeKm,
      ...fields,
    }),
  );
}

const END_RANGES_KM = [400, 396, 392, 388, 384];
const buildHistory = (charges, drives = []) =>
  buildFullRangeHistory({ charges, drives });

test('range at 100% is the end range divided by the end level', () => {
  const { points } = buildHistory(buildCharges(END_RANGES_KM));
  // 400 km / 80% = 500 km and 384 km / 80% = 480 km
  expect(points[0]).toEqual({ odometerKm: 1000, fullRangeKm: 500 });
  expect(points[4]).toEqual({ odometerKm: 5000, fullRangeKm: 480 });
});

test('charges at nearby odometers give their median', () => {
  const { points } = buildHistory([
    ...buildCharges(END_RANGES_KM),
    buildCharge({ odometerKm: 1010, endRangeKm: 200 }),
    buildCharge({ odometerKm: 1020, endRangeKm: 408 }),
  ]);
  // The median of 500, 250 and 510 km.
  expect(points[0]).toEqual({ odometerKm: 1010, fullRangeKm: 500 });
});

test('a charge without an odometer takes that of the preceding drive', () => {
  const { points } = buildHistory(
    buildCharges(END_RANGES_KM, { odometerKm: null }),
    [
      buildDrive({ startHour: 50, endOdometerKm: 9000 }),
      buildDrive({ startHour: -2, endOdometerKm: 7000 }),
    ],
  );
  expect(points.map(point => point.odometerKm)).toEqual([7000, 9000]);
});

test.each([
  ['four charges', buildCharges(END_RANGES_KM.slice(1))],
  ['charges to 49%', buildCharges(END_RANGES_KM, { endBattery: 49 })],
  ['charges at one odometer', buildCharges(END_RANGES_KM, { odometerKm: 5 })],
])('%s give no range history', (_, charges) => {
  expect(buildHistory(charges)).toBeNull();
});

test('the current range comes from the ten newest charges', () => {
  const charges = buildCharges([
    ...Array(20).fill(400),
    ...Array(10).fill(360),
  ]);
  // 360 km / 80% = 450 km
  expect(estimateCurrentFullRange(charges)).toBe(450);
});

describe('health', () => {
  const health = { currentCapacityKwh: 72, healthPercent: 96 };

  test("is the server's figure by default", () => {
    expect(calculateHealthPercent(health, null)).toBe(96);
  });

  test('is relative to the entered capacity when new', () => {
    // 72 kWh / 80 kWh
    expect(calculateHealthPercent(health, 80)).toBe(90);
  });
});
