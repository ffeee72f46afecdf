import {
  buildEfficiencyBands,
  estimateUsableCapacity,
} from '../../src/analytics/efficiencyBands';
import { KM_PER_MILE, convertCelsiusToFahrenheit } from '../../src/utils/units';
import { buildCharge, buildDrive } from './insightRows';

const IMPERIAL_UNITS = { tempUnit: 'F', distanceUnit: 'mi' };
// Each drive takes one hour, so its distance is also its average speed.
const DRIVES = [
  buildDrive({ outsideTempC: -1, distanceKm: 10, energyKwh: 3.8 }),
  buildDrive({ outsideTempC: -5, distanceKm: 90, energyKwh: 16.2 }),
  buildDrive({ outsideTempC: 20, distanceKm: 60, energyKwh: 9 }),
];

function buildBands(drives, options) {
  return buildEfficiencyBands(drives, {
    factor: 'temperature',
    units: { tempUnit: 'C', distanceUnit: 'km' },
    capacityKwh: 75,
    ...options,
  });
}

test('the efficiency of a band is weighted by distance', () => {
  expect(buildBands(DRIVES).bands).toMatchObject([
    { from: -5, to: 0, efficiencyWhKm: (3800 + 16200) / (10 + 90) },
    { from: 20, to: 25, efficiencyWhKm: 9000 / 60 },
  ]);
});

test('the range of a band is the capacity divided by its efficiency', () => {
  const { best, worst } = buildBands(DRIVES);
  expect([best.rangeKm, worst.rangeKm]).toEqual([75000 / 150, 75000 / 200]);
});

test('an unknown capacity gives no range', () => {
  expect(buildBands(DRIVES, { capacityKwh: null }).best.rangeKm).toBeNull();
});

test('a band that gained energy has no range', () => {
  const downhillDrive = buildDrive({ outsideTempC: 30, energyKwh: -1 });
  expect(buildBands([...DRIVES, downhillDrive]).best.rangeKm).toBeNull();
});

test('a band under 50 km is omitted', () => {
  expect(buildBands(DRIVES, { factor: 'speed' }).bands).toMatchObject([
    { from: 60, to: 80 },
    { from: 80, to: 100 },
  ]);
});

test('Fahrenheit bands start at multiples of 10 °F', () => {
  const { bands } = buildBands(DRIVES, { units: IMPERIAL_UNITS });
  // -5 °C = 23 °F and 20 °C = 68 °F
  expect(bands.map(band => convertCelsiusToFahrenheit(band.from))).toEqual([
    expect.closeTo(20),
    expect.closeTo(60),
  ]);
});

test('speed bands in miles start at multiples of 10 mph', () => {
  const { bands } = buildBands(DRIVES, {
    factor: 'speed',
    units: IMPERIAL_UNITS,
  });
  // 60 km/h = 37 mph and 90 km/h = 56 mph
  expect(bands.map(band => band.from / KM_PER_MILE)).toEqual([
    expect.closeTo(30),
    expect.closeTo(50),
  ]);
});

test.each([{ outsideTempC: null }, { energyKwh: null }])(
  'a drive with %j is excluded',
  fields => {
    expect(buildBands([...DRIVES, buildDrive(fields)])).toEqual(
      buildBands(DRIVES),
    );
  },
);

test('one band is too little to compare', () => {
  expect(buildBands(DRIVES.slice(0, 2))).toBeNull();
});

test('the usable capacity is the range at 100% times the rated consumption', () => {
  const charges = Array(5).fill(buildCharge());
  // 400 km / 80% × 0.15 kWh/km
  expect(estimateUsableCapacity(charges, 0.15)).toBe(75);
});
