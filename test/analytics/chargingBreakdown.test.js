import {
  buildChargingBreakdown,
  calculateChargingCostPerKm,
} from '../../src/analytics/chargingBreakdown';
import { buildCharge, buildTotals } from './insightRows';

const CHARGES = [
  buildCharge({ addedKwh: 18, usedKwh: 20, cost: 4.5 }),
  buildCharge({ addedKwh: 7, usedKwh: 7, cost: null }),
  buildCharge({
    address: 'Motorway',
    type: 'DC',
    addedKwh: 75,
    usedKwh: 80,
    cost: 45,
  }),
];
const breakdown = buildChargingBreakdown(CHARGES);

test('AC and DC shares are of the energy added', () => {
  // (18 + 7) / 100 kWh and 75 / 100 kWh
  expect(breakdown.types).toMatchObject([
    { type: 'AC', chargeCount: 2, sharePercent: 25 },
    { type: 'DC', chargeCount: 1, sharePercent: 75 },
  ]);
});

test('places are ranked by energy added', () => {
  expect(breakdown.places).toMatchObject([
    { address: 'Motorway', addedKwh: 75 },
    { address: 'Home', addedKwh: 18 + 7 },
  ]);
});

test('a price per kWh excludes the energy of unpriced charges', () => {
  expect(breakdown.places.map(place => place.costPerKwh)).toEqual([
    45 / 75,
    4.5 / 18,
  ]);
});

test('the loss excludes charges whose draw equals the energy added', () => {
  expect(breakdown.total).toMatchObject({
    lossPercent: expect.closeTo((7 / (20 + 80)) * 100),
  });
});

test('charges without cost or draw give no price and no loss', () => {
  expect(
    buildChargingBreakdown(Array(3).fill(buildCharge())).total,
  ).toMatchObject({ costPerKwh: null, lossPercent: null });
});

test('three charges that added energy are needed', () => {
  const charges = [...CHARGES.slice(1), buildCharge({ addedKwh: 0 })];
  expect(buildChargingBreakdown(charges)).toBeNull();
});

test.each([
  [{ distanceKm: 500, cost: 25 }, 25 / 500],
  [{ distanceKm: 99, cost: 25 }, null],
  [{ distanceKm: 500, unpricedCount: 3 }, null],
])('the cost per km of three charges with %j is %p', (fields, expectedCost) => {
  const totals = buildTotals({ chargeCount: 3, ...fields });
  expect(calculateChargingCostPerKm(totals)).toBe(expectedCost);
});
