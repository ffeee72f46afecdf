import { range } from 'd3-array';
import { thinChargePoints } from '../../src/analytics/thinning';
import buildTimeSeries from '../../src/analytics/timeSeries';
import { MINUTE_MS } from '../../src/utils/time';

test('readings keep their own times when half the points lack one', () => {
  const points = [
    { t: 0, elevationM: null },
    { t: 1000, elevationM: 100 },
    { t: 2000, elevationM: null },
    { t: 9000, elevationM: 104 },
  ];
  expect(buildTimeSeries(points, 'elevationM')).toEqual([
    { x: 1000, y: 100 },
    { x: 9000, y: 104 },
  ]);
});

test('a long stretch without readings becomes a gap', () => {
  const points = [0, 1, 2, 20, 21].map(minute => ({
    t: minute * MINUTE_MS,
    powerKw: minute,
  }));
  expect(buildTimeSeries(points, 'powerKw').map(point => point.y)).toEqual([
    0,
    1,
    2,
    null,
    20,
    21,
  ]);
});

test('thinning opens no gaps', () => {
  const points = range(5000).map(index => ({
    t: index * MINUTE_MS,
    powerKw: (index * 37) % 101,
    batteryLevel: 50,
  }));
  const series = buildTimeSeries(thinChargePoints(points), 'powerKw');
  expect(series.filter(point => point.y === null)).toEqual([]);
});
