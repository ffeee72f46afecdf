import Papa from 'papaparse';
import buildCsv from '../../../src/services/export/buildCsv';

const columns = [
  { type: 'text', header: 'Place', getValue: row => row.address },
  {
    type: 'number',
    header: 'Energy',
    fractionDigits: 2,
    getValue: row => row.energyKwh,
  },
];
const defaultRow = { address: 'Home', energyKwh: -1.8 };

const buildOneRowCsv = (fields, languageTag = 'en-GB') =>
  buildCsv({ columns, rows: [{ ...defaultRow, ...fields }], languageTag });
const readCells = async fields =>
  Papa.parse(await buildOneRowCsv(fields), { delimiter: ',' }).data[1];

test.each([
  ['en-GB', '\uFEFF"Place",Energy\r\n"Home",-1.8\r\n'],
  ['de-DE', '\uFEFF"Place";Energy\r\n"Home";-1,8\r\n'],
  ['de-CH', '\uFEFF"Place";Energy\r\n"Home";-1.8\r\n'],
])(
  'a negative figure stays a number in %s',
  async (languageTag, expectedText) => {
    expect(await buildOneRowCsv({}, languageTag)).toBe(expectedText);
  },
);

test.each([
  'Café "Zur Post", Köln; 2',
  '東京駅 🚗',
  'شارع النيل',
  'Two\nlines',
])('the text %j is preserved', async address => {
  expect((await readCells({ address }))[0]).toBe(address);
});

test.each([
  '=1+1',
  '+49 Street',
  '-Depot',
  '@home',
  '=1+1\nsecond line',
  '-5',
  '-1,8',
  '-1+2',
  '-5\n=1',
  '\t=1',
])('the text %j is escaped', async address => {
  expect((await readCells({ address }))[0]).toBe(`'${address}`);
});

test('an unknown value is an empty cell', async () => {
  expect(await readCells({ address: null, energyKwh: null })).toEqual(['', '']);
});

test('a time is written in the local zone', async () => {
  const text = await buildCsv({
    columns: [{ type: 'time', header: 'Start', getValue: row => row.startAt }],
    rows: [{ startAt: new Date(2026, 5, 9, 7, 5, 3).getTime() }],
    languageTag: 'en-US',
  });
  expect(text).toContain('\r\n2026-06-09 07:05:03\r\n');
});

test('a timer can cancel the export between chunks', async () => {
  const controller = new AbortController();
  const promise = buildCsv({
    columns,
    rows: Array(2000).fill(defaultRow),
    languageTag: 'en-GB',
    signal: controller.signal,
    onProgress: fraction =>
      fraction >= 0.5 && setTimeout(() => controller.abort(), 0),
  });
  await expect(promise).rejects.toMatchObject({ kind: 'cancelled' });
});
