import { estimateCost, sumEstimates } from '../../src/analytics/costEstimates';
import { buildCharge, getTimeAtHour } from './insightRows';

const flatPrices = [{ address: 'Home', pricePerKwh: 0.3, offPeak: null }];

test('the energy drawn is priced', () => {
  expect(estimateCost(flatPrices, buildCharge({ usedKwh: 11 }))).toBeCloseTo(
    3.3,
  );
});

test('the energy added is priced when the energy drawn is unknown', () => {
  expect(estimateCost(flatPrices, buildCharge({ addedKwh: 10 }))).toBeCloseTo(
    3,
  );
});

test.each([
  ['has a recorded cost', { cost: 5 }],
  ['is still running', { endAt: null }],
  ['is at an address without a price', { address: 'Work' }],
])('a charge that %s has no estimate', (_, fields) => {
  expect(estimateCost(flatPrices, buildCharge(fields))).toBeNull();
});

test('the total excludes recorded costs', () => {
  expect(
    sumEstimates(flatPrices, [buildCharge(), buildCharge({ cost: 5 })]),
  ).toEqual({ estimatedCount: 1, estimatedCost: 3 });
});

// Each charge draws 1 kWh an hour, at 1.00 in peak hours and 0.10 off-peak.
test.each([
  ['outside the window', [23, 7], [10, 12], 2],
  ['across the start of the window', [23, 7], [22, 26], 1.3],
  ['in a window that opened the day before', [23, 7], [5, 8], 1.2],
  ['across a daytime window', [11, 14], [10, 15], 2.3],
  ['across a window that ends at midnight', [22, 0], [21, 25], 2.2],
  ['across two windows', [23, 7], [12, 60], 33.6],
])(
  'energy is split by time for a charge %s',
  (_, windowHours, [startHour, endHour], expectedCost) => {
    const [startMinute, endMinute] = windowHours.map(hour => hour * 60);
    const offPeak = { pricePerKwh: 0.1, startMinute, endMinute };
    const charge = buildCharge({
      startHour,
      endAt: getTimeAtHour(endHour),
      addedKwh: endHour - startHour,
    });
    expect(
      estimateCost([{ address: 'Home', pricePerKwh: 1, offPeak }], charge),
    ).toBeCloseTo(expectedCost);
  },
);

test('a charge of zero duration takes the price at its start', () => {
  const offPeak = { pricePerKwh: 0.1, startMinute: 0, endMinute: 360 };
  const charge = buildCharge({ startHour: 1, endAt: getTimeAtHour(1) });
  expect(estimateCost([{ ...flatPrices[0], offPeak }], charge)).toBeCloseTo(1);
});
