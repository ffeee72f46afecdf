import { findTripName, listRoadTrips } from '../../src/analytics/roadTrips';
import { buildCharge, buildDrive, getTimeAtHour } from './insightRows';

function buildTripRows({ lastLeg, charge } = {}) {
  return {
    drives: [
      buildDrive({
        startHour: 4,
        distanceKm: 100,
        endAddress: 'Coast',
        ...lastLeg,
      }),
      buildDrive({ startHour: 0, distanceKm: 200, startAddress: 'Home' }),
    ],
    charges: [buildCharge({ startHour: 1, type: 'DC', cost: 20, ...charge })],
  };
}

test('300 km with a DC charge and a two-hour break is one trip', () => {
  expect(listRoadTrips(buildTripRows(), [])).toMatchObject([
    {
      startAddress: 'Home',
      endAddress: 'Coast',
      totals: {
        distanceKm: 300,
        driveMin: 120,
        chargeMin: 60,
        driveKwh: 16,
        cost: 20,
      },
    },
  ]);
});

test.each([
  ['under 300 km', { lastLeg: { distanceKm: 99.9 } }],
  [
    'without a DC charge',
    { charge: { type: 'AC' }, lastLeg: { startHour: 2 } },
  ],
  ['with a break over two hours', { lastLeg: { startHour: 4.1 } }],
])('a chain %s is not a trip', (_, overrides) => {
  expect(listRoadTrips(buildTripRows(overrides), [])).toEqual([]);
});

test('an AC charge during a break counts towards the cost', () => {
  const rows = buildTripRows();
  rows.charges.push(buildCharge({ startHour: 2.5, cost: 3 }));
  expect(listRoadTrips(rows, [])[0].totals.cost).toBe(23);
});

test('a custom trip holds the rows that start in its range', () => {
  const customTrip = {
    from: getTimeAtHour(4),
    to: getTimeAtHour(24),
    name: 'Coast',
  };
  expect(listRoadTrips(buildTripRows(), [customTrip])[0]).toMatchObject({
    isCustom: true,
    totals: { distanceKm: 100, chargeCount: 0 },
  });
});

test('a name survives the import of an earlier leg', () => {
  const rows = buildTripRows();
  rows.drives.push(buildDrive({ startHour: -2 }));
  const tripNames = { [getTimeAtHour(0)]: 'Summer' };
  expect(findTripName({ tripNames }, listRoadTrips(rows, [])[0])).toBe(
    'Summer',
  );
});
