import { costSchema, formatAmount } from '../../src/services/costForm';

test.each([
  ['12,50', '12.50'],
  ['12.5', '12.50'],
  ['0', '0.00'],
  ['999999,99', '999999.99'],
])('sends %j as %j', (cost, expected) => {
  expect(formatAmount(costSchema.validateSync({ cost }).cost)).toBe(expected);
});

test.each([
  ['', 'format'],
  ['twelve', 'format'],
  ['1,200', 'decimals'],
  ['-1', 'range'],
  ['1000000', 'range'],
])('rejects %j for its %s', (cost, rule) => {
  expect(() => costSchema.validateSync({ cost })).toThrow(
    `details.cost.validation.${rule}`,
  );
});
