import parseDecimal from '../../src/utils/parseDecimal';

test.each([
  ['12.50', 12.5],
  ['12,50', 12.5],
  [' 1 200,5 ', 1200.5],
  [',5', 0.5],
  ['7.', 7],
  ['−3', -3],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', 'abc', '1,234.50', '1,2,3', '1e3', '0x10', '€5'])(
  'returns null for %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
