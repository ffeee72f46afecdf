import {
  calculateAddedRange,
  buildChargeCurve,
} from '../../src/analytics/chargeProfile';

test('the curve has the peak power of each battery level that drew power', () => {
  const points = [
    [20, 40],
    [20, 180],
    [21, 175],
    [null, 170],
    [22, 0],
  ].map(([batteryLevel, powerKw]) => ({ batteryLevel, powerKw }));
  expect(buildChargeCurve(points)).toEqual([
    { x: 20, y: 180 },
    { x: 21, y: 175 },
  ]);
});

test.each([
  [100, 350, 250],
  [null, 350, null],
])(
  'the range added from %j to %j km is %j',
  (startRangeKm, endRangeKm, expected) => {
    expect(calculateAddedRange({ startRangeKm, endRangeKm })).toBe(expected);
  },
);
