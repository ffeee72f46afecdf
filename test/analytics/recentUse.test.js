import { omitUnconfirmedZero } from '../../src/analytics/recentUse';

test.each([
  [0, 'complete', 0],
  [0, 'partial', null],
  [0, 'unread', null],
  [12, 'partial', 12],
])('a total of %d with %s coverage is %p', (value, coverage, expectedValue) => {
  expect(omitUnconfirmedZero(value, coverage)).toBe(expectedValue);
});
