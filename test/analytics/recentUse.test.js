import {
  getKnownCost,
  getKnownDriveEnergy,
  omitUnconfirmedZero,
} from '../../src/analytics/recentUse';
import { sumCharges, sumDrives } from '../../src/analytics/totals';

test('drives without energy have an unknown total', () => {
  const totals = sumDrives([
    { distanceKm: 10, durationMin: 9, energyKwh: null },
  ]);
  expect(getKnownDriveEnergy(totals)).toBeNull();
});

test.each([
  [[], 0],
  [[null], null],
  [[null, 12], 12],
])('charges that cost %j total %p', (costs, expectedCost) => {
  const charges = costs.map(cost => ({ cost, addedKwh: 40, durationMin: 30 }));
  expect(getKnownCost(sumCharges(charges))).toBe(expectedCost);
});

test.each([
  [0, 'complete', 0],
  [0, 'partial', null],
  [0, 'unread', null],
  [12, 'partial', 12],
])('a total of %d with %s coverage is %p', (value, coverage, expectedValue) => {
  expect(omitUnconfirmedZero(value, coverage)).toBe(expectedValue);
});
