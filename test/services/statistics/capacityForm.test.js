import { capacitySchema } from '../../../src/services/statistics/capacityForm';

const validateCapacity = text =>
  capacitySchema.validateSync({ capacityKwh: text }).capacityKwh;

test.each([
  ['75', 75],
  ['78.1', 78.1],
  [' 78,1 ', 78.1],
  ['75 KWH', 75],
  [' ', null],
])('%p is accepted as %p', (text, expectedKwh) => {
  expect(validateCapacity(text)).toBe(expectedKwh);
});

test.each([
  ['large', 'notANumber'],
  ['7.5.1', 'notANumber'],
  ['0', 'outOfRange'],
  ['75000', 'outOfRange'],
])('%p is rejected as %s', (text, expectedMessageKey) => {
  expect(() => validateCapacity(text)).toThrow(expectedMessageKey);
});
