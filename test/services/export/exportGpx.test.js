import { XMLParser } from 'fast-xml-parser';
import { buildGpx } from '../../../src/services/export/exportGpx';

const point = {
  t: Date.UTC(2026, 5, 9, 7),
  lat: 48.1,
  lon: 11.5,
  elevationM: 520,
};

async function buildTrack(points, title = 'Home → Work') {
  const text = await buildGpx({ title, points });
  return new XMLParser({ ignoreAttributes: false }).parse(text).gpx.trk;
}

test('a track point has its position, elevation and UTC time', async () => {
  expect((await buildTrack([point])).trkseg.trkpt).toEqual({
    '@_lat': '48.100000',
    '@_lon': '11.500000',
    ele: 520,
    time: '2026-06-09T07:00:00.000Z',
  });
});

test('an unknown elevation is omitted', async () => {
  expect(
    (await buildTrack([{ ...point, elevationM: null }])).trkseg.trkpt,
  ).not.toHaveProperty('ele');
});

test('every point with a position is written across chunks', async () => {
  const points = [
    ...Array(1200).fill(point),
    { ...point, lat: null, lon: null },
  ];
  expect((await buildTrack(points)).trkseg.trkpt).toHaveLength(1200);
});

test('markup in the title is escaped', async () => {
  const title = 'B&B <Zur "Post"> → 東京';
  expect((await buildTrack([point], title)).name).toBe(title);
});
