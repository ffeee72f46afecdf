import {
  MAX_TRACE_POINTS,
  appendTracePoint,
} from '../../src/analytics/consumptionTrace';
import { HOUR_MS, SECOND_MS } from '../../src/utils/time';

const MOVING_STATUS = { powerKw: 15, speedKmh: 100 };

test('a point is power over speed', () => {
  expect(appendTracePoint([], MOVING_STATUS, 0)).toEqual([{ x: 0, y: 150 }]);
});

test('a stationary car adds no point', () => {
  expect(appendTracePoint([], { powerKw: 2, speedKmh: 0 }, 0)).toEqual([]);
});

test('old points expire', () => {
  expect(appendTracePoint([{ x: 0, y: 200 }], MOVING_STATUS, HOUR_MS)).toEqual([
    { x: HOUR_MS, y: 150 },
  ]);
});

test('the trace stays bounded over hours of polls', () => {
  let points = [];
  for (let now = 0; now < 3 * HOUR_MS; now += SECOND_MS) {
    points = appendTracePoint(points, MOVING_STATUS, now);
  }
  expect(points).toHaveLength(MAX_TRACE_POINTS);
});
