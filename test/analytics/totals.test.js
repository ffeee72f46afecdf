import {
  getKnownCost,
  getKnownDriveEnergy,
  sumCharges,
  sumDrives,
} from '../../src/analytics/totals';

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
