import {
  findParkedStops,
  summarizeParkedDrain,
} from '../../src/analytics/parkedDrain';
import { buildCharge, buildDrive, getTimeAtHour } from './insightRows';

const findStops = rows =>
  findParkedStops({
    drives: [],
    charges: [],
    gaps: [],
    missingRanges: [],
    ...rows,
  });

// The arrival ends at hour 1 with 400 km at 80%, so 1% is 5 km.
const ARRIVAL = buildDrive({ startHour: 0 });
const buildDeparture = fields =>
  buildDrive({ startHour: 13, startRangeKm: 395, ...fields });

test('a stop loses the range between an arrival and the next departure', () => {
  expect(findStops({ drives: [buildDeparture(), ARRIVAL] })).toEqual([
    {
      from: getTimeAtHour(1),
      to: getTimeAtHour(13),
      address: 'Home',
      durationMin: 12 * 60,
      lostRangeKm: 400 - 395,
      lostPercent: (5 / 400) * 80,
    },
  ]);
});

test('a charge splits the time between two drives', () => {
  const stops = findStops({
    drives: [ARRIVAL, buildDeparture()],
    charges: [buildCharge({ startHour: 2 })],
  });
  expect(stops).toMatchObject([
    { from: getTimeAtHour(3), to: getTimeAtHour(13) },
  ]);
});

test.each([
  ['lasts exactly 6 hours', { startHour: 7 }],
  ['moves the odometer by 1 km', { startOdometerKm: 1001 }],
  ['has an unknown odometer', { startOdometerKm: null }],
  ['gains range', { startRangeKm: 401 }],
  ['has an unknown range', { startRangeKm: null }],
  ['ends with a cold battery', { startUsableBattery: 79 }],
])('a stop that %s is excluded', (_, fields) => {
  expect(findStops({ drives: [ARRIVAL, buildDeparture(fields)] })).toEqual([]);
});

test.each([
  ['moves the odometer by 0.9 km', { startOdometerKm: 1000.9 }],
  ['loses no range', { startRangeKm: 400 }],
  ['has an unknown usable level', { startUsableBattery: null }],
])('a stop that %s is included', (_, fields) => {
  const drives = [ARRIVAL, buildDeparture(fields)];
  expect(findStops({ drives })).toHaveLength(1);
});

test('only the stop that spans an unreadable row is excluded', () => {
  const stops = findStops({
    drives: [0, 12, 24, 36].map(startHour => buildDrive({ startHour })),
    gaps: [{ kind: 'drives', from: getTimeAtHour(12), to: getTimeAtHour(24) }],
  });
  expect(stops.map(stop => stop.from)).toEqual([1, 25].map(getTimeAtHour));
});

test('the time between charges in a month without drive rows is not a stop', () => {
  const stops = findStops({
    charges: [0, 24].map(startHour => buildCharge({ startHour })),
    missingRanges: [{ to: getTimeAtHour(100) }],
  });
  expect(stops).toEqual([]);
});

describe('the summary', () => {
  const stops = findStops({
    drives: [
      ARRIVAL,
      buildDrive({ startHour: 13, startRangeKm: 390 }), // 12 h, 10 km, 2%
      buildDrive({ startHour: 86, startRangeKm: 378 }), // 72 h, 22 km, 4.4%
      buildDrive({ startHour: 99, startRangeKm: 400 }), // 12 h, no loss
    ],
  });

  test('weights stops by their duration', () => {
    expect(summarizeParkedDrain(stops, 0.15)).toMatchObject({
      // 96 hours are 4 days.
      percentPerDay: expect.closeTo((2 + 4.4) / 4),
      rangeKmPerDay: (10 + 22) / 4,
      watts: expect.closeTo(((10 + 22) * 150) / 96),
    });
  });

  test('ranks the stops that lost range by their rate', () => {
    expect(summarizeParkedDrain(stops, 0.15).worstStops).toMatchObject([
      { percentPerDay: 2 / 0.5 },
      { percentPerDay: expect.closeTo(4.4 / 3) },
    ]);
  });

  test('has no watts while the rated consumption is unknown', () => {
    expect(summarizeParkedDrain(stops, null).watts).toBeNull();
  });

  test('needs three stops', () => {
    expect(summarizeParkedDrain(stops.slice(1), 0.15)).toBeNull();
  });
});
