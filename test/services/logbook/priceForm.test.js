import {
  buildPrice,
  buildPriceFormValues,
  priceSchema,
} from '../../../src/services/logbook/priceForm';
import { parseTimeOfDay } from '../../../src/utils/timeOfDay';

const values = {
  price: ' 0,30 ',
  hasOffPeak: true,
  offPeakPrice: '.075',
  offPeakStart: '11:30 PM',
  offPeakEnd: '5',
};
const price = {
  address: 'Home',
  pricePerKwh: 0.3,
  offPeak: { pricePerKwh: 0.075, startMinute: 1410, endMinute: 300 },
};

test('typed values become a price', () => {
  expect(buildPrice('Home', priceSchema.validateSync(values))).toEqual(price);
});

test('a price is unchanged by a round trip through the form', () => {
  expect(buildPrice('Home', buildPriceFormValues(price))).toEqual(price);
});

test('off-peak fields are ignored while hasOffPeak is false', () => {
  expect(
    priceSchema.isValidSync({ ...values, hasOffPeak: false, offPeakEnd: '' }),
  ).toBe(true);
});

test.each([
  [{ price: '' }, 'format'],
  [{ price: '-1' }, 'range'],
  [{ offPeakPrice: 'cheap' }, 'format'],
  [{ offPeakStart: '25:00' }, 'time'],
  [{ offPeakEnd: '23:30' }, 'emptyWindow'],
])('%j is rejected with the message %s', (changes, messageName) => {
  expect(() => priceSchema.validateSync({ ...values, ...changes })).toThrow(
    `validation.${messageName}`,
  );
});

test.each([
  ['730', 450],
  ['130', 90],
  ['23.15', 1395],
  ['22h', 1320],
  ['12 am', 0],
  ['12pm', 720],
  ['24:00', 0],
  ['24:01', null],
  ['13pm', null],
  ['7:60', null],
  ['', null],
])('parseTimeOfDay(%j) is %j', (text, expectedMinute) => {
  expect(parseTimeOfDay(text)).toBe(expectedMinute);
});
