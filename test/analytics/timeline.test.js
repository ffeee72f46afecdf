import {
  buildBatterySeries,
  buildTimeline,
  selectEventsInRange,
} from '../../src/analytics/timeline';
import { buildCharge, buildDrive, getTimeAtHour } from './insightRows';

const dayRange = { from: getTimeAtHour(0), to: getTimeAtHour(24) };
const buildRows = fields => ({
  drives: [],
  charges: [],
  gaps: [],
  missingRanges: [],
  ...fields,
});
const getKinds = events => events.map(event => event.kind);

function findStopBefore(nextDriveFields, rowFields) {
  const drives = [
    buildDrive({ startHour: 5, ...nextDriveFields }),
    buildDrive(),
  ];
  return buildTimeline(buildRows({ drives, ...rowFields })).find(
    event => event.kind === 'stop',
  );
}

test('drives, charges and stops are in chronological order', () => {
  const rows = buildRows({
    drives: [buildDrive({ startHour: 17 }), buildDrive({ startHour: 8 })],
    charges: [buildCharge({ startHour: 18 })],
  });
  expect(getKinds(buildTimeline(rows))).toEqual([
    'drive',
    'stop',
    'drive',
    'charge',
  ]);
});

test('a stop reports the range and battery it lost', () => {
  expect(findStopBefore({ startRangeKm: 395 })).toMatchObject({
    address: 'Home',
    durationMin: 240,
    lostRangeKm: 5,
    lostPercent: 1,
  });
});

test.each([
  ['the odometer changed', { startOdometerKm: 1020 }],
  ['a range is unknown', { startRangeKm: null }],
])('the loss is unknown when %s', (_, fields) => {
  expect(findStopBefore(fields).lostPercent).toBeNull();
});

test('an interval with an unreadable row is not a stop', () => {
  const gaps = [{ from: getTimeAtHour(0), to: getTimeAtHour(5) }];
  expect(findStopBefore({}, { gaps })).toBeUndefined();
});

test('a day includes the stop that began the evening before', () => {
  const drives = [buildDrive({ startHour: 8 }), buildDrive({ startHour: -6 })];
  const events = selectEventsInRange(
    buildTimeline(buildRows({ drives })),
    dayRange,
  );
  expect(getKinds(events)).toEqual(['stop', 'drive']);
});

test('the battery level is interpolated at midnight', () => {
  const charges = [
    buildCharge({
      startHour: -1,
      endAt: getTimeAtHour(3),
      startBattery: 40,
      endBattery: 80,
    }),
  ];
  expect(buildBatterySeries(buildRows({ charges }), dayRange)).toEqual([
    { x: getTimeAtHour(0), y: 50 },
    { x: getTimeAtHour(3), y: 80 },
  ]);
});
